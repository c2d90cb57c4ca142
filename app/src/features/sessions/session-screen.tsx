import { EVENT_INFO } from '@pfra/core/terms';
import type { Goal } from '@pfra/core/training/goal';
import { COOL_DOWN, levelName, WARM_UP } from '@pfra/core/training/sessions/circuits';
import { blocksOf, SOURCE } from '@pfra/core/training/sessions/plan';
import { formatDay } from '@pfra/core/training/sessions/today';
import type { Block, Line } from '@pfra/core/training/sessions/workout';
import Check from 'lucide-react-native/icons/check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Timer from 'lucide-react-native/icons/timer';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useApp } from '../../state/app';
import { startIntervals } from '../../state/training/intervals';
import { useSessions } from '../../state/training/sessions';
import { Button } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { SPACE } from '../../ui/controls/tokens';
import { useNav, useParams } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { useEvents } from './use-events';
import { useTick } from './use-tick';

function OwnEvents({ lines, goal }: { lines: Line[]; goal: Goal | undefined }): ReactElement | null {
  const events = useEvents(goal);
  const own = lines.filter(({ event }) => event && events?.includes(event)).map(({ name }) => name);
  return own.length === 0 ? null : (
    <Text variant="small" tone="accentText" testID="own-events">
      For your test: {own.join(', ')}
    </Text>
  );
}

function BlockPanel({
  block,
  session,
  children,
}: {
  block: Block;
  session: string;
  children: ReactElement | false;
}): ReactElement {
  const { title, brief, lines, note, timers, attempt } = block;
  const [app, navigation, styles] = [useApp(), useNav(), useStyles()];
  return (
    <Panel title={title}>
      <Text variant="strong">{brief}</Text>
      {lines.map(({ name, amount }) => (
        <View key={name} style={styles.line}>
          <Text style={LAYOUT.grow}>{name}</Text>
          <Text variant="figure">{amount}</Text>
        </View>
      ))}
      {note && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
      {(timers.length > 0 || attempt) && (
        <Row wrap>
          {timers.map(({ label, steps }) => (
            <Button
              key={label}
              label={label}
              icon={Timer}
              style={LAYOUT.grow}
              onPress={() => {
                startIntervals(app, session, steps);
                navigation.navigate('Intervals');
              }}
            />
          ))}
          {attempt && (
            <Button
              label={`Time the ${EVENT_INFO[attempt].name}`}
              icon={Timer}
              style={LAYOUT.grow}
              onPress={() => navigation.navigate('Timer', { event: attempt })}
            />
          )}
        </Row>
      )}
      {children}
    </Panel>
  );
}

function Drills({ title, brief, drills }: { title: string; brief: string; drills: string[] }): ReactElement {
  return (
    <Panel title={title}>
      <Text variant="strong">{brief}</Text>
      <Text variant="small" tone="muted">
        {drills.join(' · ')}
      </Text>
    </Panel>
  );
}

export function SessionScreen(): ReactElement {
  const { id } = useParams<'Session'>();
  const navigation = useNav();
  const sessions = useSessions();
  const tick = useTick();
  const rest = useDeferredValue(true, false);
  if (!sessions)
    return (
      <Screen title="Session">
        <Loading />
      </Screen>
    );
  const { training, ticks, goal, today } = sessions;
  const week =
    training.kind === 'active'
      ? training.plan.weeks.find((each) => each.sessions.some((one) => one.id === id))
      : undefined;
  const session = week?.sessions.find((one) => one.id === id);
  if (training.kind !== 'active' || !week || !session)
    return (
      <Screen title="Session">
        <EmptyState
          icon={CalendarX}
          title={training.kind === 'medical' ? today.title : 'This session is not in your plan'}
        >
          <Button label="Open Sessions" onPress={() => navigation.popTo('Sessions')} />
        </EmptyState>
      </Screen>
    );
  const doneOn = ticks.get(id);
  const footer = (doneOn || week.number <= training.week.number) && (
    <>
      {tick.error && <Notice kind="error" text={tick.error} />}
      {doneOn ? (
        <Row wrap>
          <View style={LAYOUT.grow}>
            <Text variant="strong" testID="session-done">
              Done on {formatDay(doneOn)}
            </Text>
          </View>
          <Button label="Mark as not done" onPress={() => void tick.run(id, false)} />
        </Row>
      ) : (
        <Button kind="primary" icon={Check} label="Mark as done" onPress={() => void tick.run(id, true)} />
      )}
    </>
  );
  return (
    <Screen
      title={session.title}
      board={
        <Text
          variant="figure"
          tone="accentText"
        >{`${formatDay(session.date)} · Week ${week.number} · ${levelName(training.plan.level)}`}</Text>
      }
      footer={footer}
    >
      <Drills title="Warm-up" {...WARM_UP} />
      {blocksOf(training.plan, week, session.day).map((block, index) => (
        <BlockPanel key={block.title} block={block} session={session.title}>
          {rest && index === 0 && <OwnEvents lines={block.lines} goal={goal} />}
        </BlockPanel>
      ))}
      <Drills title="Cool-down" {...COOL_DOWN} />
      <Text variant="caption" tone="muted">
        Figures from {SOURCE}.
      </Text>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.md,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));
