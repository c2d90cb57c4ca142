import { dotted } from '@pfra/core/format';
import { EVERYONE, findMembers } from '@pfra/core/groups/find-members';
import { MAX_LANES, type HeatEvent } from '@pfra/core/groups/heat';
import { eventIn, HEAT_INFO, markOf, recordedOf } from '@pfra/core/groups/heats/events';
import { heatTitle } from '@pfra/core/groups/heats/heat-clock';
import { nextUp, type Entrant } from '@pfra/core/groups/heats/line-up';
import { describeTaps } from '@pfra/core/groups/heats/words';
import { unitOf } from '@pfra/core/groups/summary';
import { EVENT_INFO } from '@pfra/core/terms';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LongList } from '../../platform/long-list';
import { useHeatActions, useLineUp } from '../../state/heats/use-heats';
import { useTrack } from '../../state/training/use-track';
import { TrackField } from '../../ui/clock/track-field';
import { Button } from '../../ui/controls/button';
import { Segmented } from '../../ui/controls/choices';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { useRowStyles } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { useToast } from '../../ui/controls/toast';
import { SPACE } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { MemberSearch } from '../../ui/group/member-finder';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { withHeat, type HeatProps } from './with-heat';

const COUNTING = [
  { label: 'Count laps', value: false },
  { label: 'Finish only', value: true },
];

function CoursePanel({ heat }: Pick<HeatProps, 'heat'>): ReactElement {
  const actions = useHeatActions();
  const track = useTrack();
  return (
    <Panel>
      <Segmented
        label="What a tap counts"
        options={COUNTING}
        value={heat.finishOnly ?? false}
        onChange={(finishOnly) => actions.change(heat, { finishOnly })}
      />
      {track && !heat.finishOnly && (
        <>
          <TrackField {...track} />
          {HEAT_INFO.run.events.map((event) => (
            <Text key={event} variant="small" tone="muted">
              {describeTaps(event, track.metres)}
            </Text>
          ))}
        </>
      )}
    </Panel>
  );
}

interface EntrantRowProps {
  event: HeatEvent;
  member: Entrant;
  chosen: boolean;
  onPress(): void;
}

function EntrantRow({ event, member, chosen, onPress }: EntrantRowProps): ReactElement {
  const [rows, styles] = [useRowStyles(), useStyles()];
  const { name, form, heldIn } = member;
  const info = HEAT_INFO[event];
  const recorded = recordedOf(event, member);
  const detail = [
    unitOf(member),
    EVENT_INFO[form[`${info.component}Event`]].shortName,
    markOf(event, form) ?? (recorded && `Has ${recorded}`),
    heldIn && `In ${heldIn}`,
    chosen && !eventIn(event, form) && `Moves to ${info.name}`,
  ];
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      style={[rows.row, rows.ruled, chosen ? styles.chosen : styles.row]}
      onPress={onPress}
    >
      <Icon glyph={chosen ? SquareCheck : Square} tone={chosen ? 'accentText' : 'muted'} />
      <View style={LAYOUT.fill}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted">
          {dotted(...detail)}
        </Text>
      </View>
    </Touchable>
  );
}

export const LineUpScreen = withHeat(function LineUp({ group, heat, heats }) {
  const styles = useStyles();
  const navigation = useNav();
  const toast = useToast();
  const actions = useHeatActions();
  const { members, memberIds } = useLineUp(group, heat, heats);
  const [search, setSearch] = useState('');
  const { groupId, event } = heat;
  const title = `Set up ${heatTitle(heat)}`;
  const { found } = findMembers(members, { ...EVERYONE, text: search });
  const onEvent = (on: boolean): Entrant[] =>
    found.filter(({ form }) => Boolean(eventIn(event, form)) === on);
  const choose = (ids: string[]): void => actions.change(heat, { memberIds: ids });
  const done = (): void => navigation.popTo('Heats', { groupId, event });

  function toggle({ id, name, form, heldIn }: Entrant): void {
    const mark = markOf(event, form);
    if (memberIds.includes(id)) choose(memberIds.filter((other) => other !== id));
    else if (heldIn) toast({ message: `${name} is still in ${heldIn}. Finish that first.` });
    else if (mark) toast({ message: `${name} is marked “${mark}”. Change that at the station first.` });
    else if (memberIds.length < MAX_LANES) choose([...memberIds, id]);
    else toast({ message: `A heat holds ${MAX_LANES}. Take someone out to add ${name}.` });
  }
  function chooseNext(): void {
    const anyEvent = nextUp(event, found).length === 0;
    const ids = nextUp(event, found, memberIds, anyEvent);
    if (ids.length > 0) choose(ids);
    else toast({ message: 'Nobody in this list is waiting for this event.' });
  }

  if (heat.start)
    return (
      <Screen title={title}>
        <Notice text="This heat has started, so its members and track are fixed.">
          <Button label="Go to the clock" onPress={done} />
        </Notice>
      </Screen>
    );
  return (
    <Screen
      list
      title={title}
      board={
        <Text variant="number" tone="accentText" role="status" testID="chosen-count">
          {`${memberIds.length} of ${MAX_LANES} chosen`}
        </Text>
      }
      footer={
        <Row wrap>
          <Button
            label="Clear"
            style={LAYOUT.grow}
            disabled={memberIds.length === 0}
            onPress={() => choose([])}
          />
          <Button label={`Next ${MAX_LANES}`} style={LAYOUT.grow} onPress={chooseNext} />
          <Button kind="primary" label="Done" style={LAYOUT.grow} onPress={done} />
        </Row>
      }
    >
      <LongList
        items={[...onEvent(true), ...onEvent(false)]}
        keyOf={({ id }) => id}
        first={2 * MAX_LANES}
        style={styles.list}
        header={
          <Stack style={styles.header}>
            {event === 'run' && <CoursePanel heat={heat} />}
            <MemberSearch text={search} onChange={setSearch} />
            {found.length === 0 && (
              <Notice
                text={
                  members.length > 0
                    ? 'Nobody has that name, rank or flight.'
                    : 'This group has no members yet.'
                }
              />
            )}
          </Stack>
        }
        row={(member) => (
          <EntrantRow
            event={event}
            member={member}
            chosen={memberIds.includes(member.id)}
            onPress={() => toggle(member)}
          />
        )}
        footer={
          <Text variant="small" tone="muted" style={styles.list}>
            For practice: a phone is not an official timer. The clock goes on if you leave, but it beeps only
            while the app is open.
          </Text>
        }
      />
    </Screen>
  );
});

const useStyles = themedStyles((palette) => ({
  list: { padding: SPACE.sm },
  header: { paddingBottom: SPACE.sm },
  row: { backgroundColor: palette.panel },
  chosen: { backgroundColor: palette.accentSoft },
}));
