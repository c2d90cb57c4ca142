import { levelName } from '@pfra/core/training/sessions/circuits';
import type { Plan, Week } from '@pfra/core/training/sessions/plan';
import { briefOf, formatDay } from '@pfra/core/training/sessions/today';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { scalable } from '../../platform/fonts';
import type { Sessions } from '../../state/training/sessions';
import { Button, IconButton } from '../../ui/controls/button';
import { Icon } from '../../ui/controls/icon';
import { Columns, LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { useRowStyles } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { SPACE } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { PlanPanels } from './plan-panels';
import { useTick } from './use-tick';

type WeekViewProps = Sessions & { plan: Plan; current: Week };

function Board({ plan, current, today, ticks }: WeekViewProps): ReactElement {
  const styles = useStyles();
  const done = current.sessions.filter(({ id }) => ticks.has(id)).length;
  return (
    <Row wrap gap="lg" testID="sessions-board">
      <Text
        variant="display"
        tone="accentText"
        aria-label={`${done} of ${current.sessions.length} done this week`}
        role="img"
        testID="sessions-done"
      >
        {done}/{current.sessions.length}
      </Text>
      <View style={styles.words}>
        <Text variant="title" testID="sessions-today">
          {today.kind === 'due' ? `Today: ${today.title}` : today.title}
        </Text>
        <Text
          variant="small"
          tone="muted"
        >{`Week ${current.number} of ${plan.weeks.length} · ${levelName(plan.level)}`}</Text>
        {today.kind !== 'due' && (
          <Text variant="small" tone="muted">
            {today.detail}
          </Text>
        )}
      </View>
    </Row>
  );
}

export function WeekView(props: WeekViewProps): ReactElement {
  const { plan, current, today, ticks, goal } = props;
  const [styles, rows] = [useStyles(), useRowStyles()];
  const navigation = useNav();
  const tick = useTick();
  const rest = useDeferredValue(true, false);
  const [chosen, choose] = useState<number | null>(null);
  const week = plan.weeks.find(({ number }) => number === chosen) ?? current;
  const open = (id: string): void => navigation.navigate('Session', { id });
  const turn = (label: string, by: number): ReactElement => (
    <IconButton
      repeats
      label={label}
      icon={by < 0 ? ChevronLeft : ChevronRight}
      disabled={!plan.weeks[week.number - 1 + by]}
      onPress={() => choose(week.number + by)}
    />
  );
  return (
    <Screen
      wide
      title="Sessions"
      board={<Board {...props} />}
      footer={
        today.kind === 'due' && (
          <Button kind="primary" label="Open today's session" onPress={() => open(today.session.id)} />
        )
      }
    >
      <Columns>
        <>
          <Panel
            flush
            testID="week"
            title={week === current ? 'This week' : `Week ${week.number}`}
            actions={
              <Row gap="xs">
                {turn('Earlier week', -1)}
                {turn('Later week', 1)}
              </Row>
            }
          >
            {week.sessions.map((session) => {
              const { id, title, date, day } = session;
              const done = ticks.has(id);
              return (
                <View
                  key={id}
                  style={[
                    LAYOUT.row,
                    rows.ruled,
                    today.kind === 'due' && today.session.id === id && styles.due,
                  ]}
                >
                  <Touchable
                    role="checkbox"
                    aria-checked={done}
                    aria-label={`${title} done`}
                    disabled={!done && week.number > current.number}
                    style={styles.tick}
                    onPress={() => void tick.run(id, !done)}
                  >
                    <Icon
                      glyph={done ? CircleCheck : Circle}
                      tone={done ? 'accentText' : 'muted'}
                      size={28}
                    />
                  </Touchable>
                  <Touchable
                    testID={`session-${day + 1}`}
                    style={[rows.row, styles.session]}
                    onPress={() => open(id)}
                  >
                    <View style={LAYOUT.fill}>
                      <Text variant="overline" tone="muted">
                        {formatDay(date)}
                      </Text>
                      <Text variant="strong">{title}</Text>
                      <Text variant="small" tone="muted">
                        {briefOf(plan, week, session)}
                      </Text>
                    </View>
                    <Icon glyph={ChevronRight} tone="muted" size={18} />
                  </Touchable>
                </View>
              );
            })}
          </Panel>
          {tick.error && <Notice kind="error" text={tick.error} />}
        </>
        {rest && <PlanPanels plan={plan} week={current} ticks={ticks} goal={goal} />}
      </Columns>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(150) },
  due: { backgroundColor: palette.accentSoft },
  tick: { width: 56, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  session: { flex: 1, paddingLeft: 0, paddingVertical: SPACE.md },
}));
