import { formatDate } from '@pfra/core/dates';
import { testDateError } from '@pfra/core/entry/test-form';
import { formatCount, plural } from '@pfra/core/format';
import { editionOfGroup, type ScoredMember } from '@pfra/core/groups/group';
import { altitudeRange } from '@pfra/core/standards/bands';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useGroup, useGroupActions, useScoredMembers } from '../../state/groups/use-groups';
import { Button, IconButton } from '../../ui/controls/button';
import { Confirm } from '../../ui/controls/confirm';
import { Dialog } from '../../ui/controls/dialog';
import { EmptyState } from '../../ui/controls/empty-state';
import { Columns, LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { PointsBar } from '../../ui/controls/points-bar';
import { Text } from '../../ui/controls/text';
import { withGroup, type GroupProps } from '../../ui/group/with-group';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { GroupFields, toStore, type GroupDetails } from './group-fields';
import { isEntered, STATIONS } from './stations';
import { UnfinishedHeats } from './unfinished-heats';

interface EditProps extends GroupProps {
  /** What was typed and not saved. It outlives the dialog, which a slip can close. */
  typed: GroupDetails | null;
  onType(details: GroupDetails | null): void;
  onClose(): void;
}

function EditDialog({ group, typed, onType, onClose }: EditProps): ReactElement {
  const groups = useGroupActions();
  const { id, name, date, altitudeGroup } = group;
  const details = typed ?? { name, date, altitudeGroup };
  function save(): void {
    groups.update(id, toStore(details, group));
    onType(null);
    onClose();
  }
  return (
    <Dialog title="Edit group" onClose={onClose}>
      <GroupFields details={details} saved={group} onChange={onType} />
      <Button kind="primary" label="Save" disabled={testDateError(details.date) !== null} onPress={save} />
    </Dialog>
  );
}

type PartProps = GroupProps & { members: ScoredMember[] };

function Board({ group, members }: PartProps): ReactElement {
  const scored = members.filter(({ score }) => score.category !== 'Pending').length;
  return (
    <Stack gap="xs">
      <Row wrap gap="lg">
        <Text variant="display" tone="accentText" testID="scored-count">
          {scored}
        </Text>
        <Stack gap="xs" style={LAYOUT.half}>
          <Text variant="strong">{`of ${plural(members.length, 'member')} scored`}</Text>
          <Text variant="small" tone="muted">
            {`${formatDate(group.date)} · ${altitudeRange(group.altitudeGroup, editionOfGroup(group))}`}
          </Text>
        </Stack>
      </Row>
      <PointsBar share={scored / Math.max(members.length, 1)} />
    </Stack>
  );
}

function AgesToAsk({ group, members }: PartProps): ReactElement | null {
  const navigation = useNav();
  const count = members.filter(({ needsAge }) => needsAge).length;
  if (count === 0) return null;
  return (
    <Notice kind="warning" title={`${plural(count, 'member')} cannot be scored without an age`}>
      <Button
        kind="link"
        label="Ask the ages"
        onPress={() => navigation.navigate('GroupAges', { groupId: group.id })}
      />
    </Notice>
  );
}

function Stations({ group, members }: PartProps): ReactElement {
  const navigation = useNav();
  return (
    <Panel flush title="Stations">
      {STATIONS.map((station) => {
        const entered = members.filter((member) => isEntered(station, member)).length;
        return (
          <ListRow
            key={station.id}
            icon={entered === members.length ? CircleCheck : CircleDashed}
            title={station.name}
            aside={`${formatCount(entered)} of ${formatCount(members.length)} entered`}
            onPress={() => navigation.navigate('Station', { groupId: group.id, station: station.id })}
          />
        );
      })}
    </Panel>
  );
}

const CLOCKS = [
  { event: 'run', label: 'Heats' },
  { event: 'hamr', label: 'HAMR' },
  { event: 'plank', label: 'Plank' },
] as const;

function Clocks({ group }: GroupProps): ReactElement {
  const navigation = useNav();
  return (
    <Panel title="Time them together">
      <Row wrap>
        {CLOCKS.map(({ event, label }) => (
          <Button
            key={event}
            icon={Timer}
            label={label}
            style={LAYOUT.grow}
            onPress={() => navigation.navigate('Heats', { groupId: group.id, event })}
          />
        ))}
      </Row>
    </Panel>
  );
}

const PLACES = [
  { route: 'GroupResults', icon: ClipboardList, title: 'Results and members' },
  { route: 'HandOver', icon: ArrowLeftRight, title: 'Two phones', aside: 'Hand over, take back' },
  { route: 'GroupSummary', icon: ChartColumn, title: 'Commander’s summary' },
  { route: 'GroupExport', icon: Printer, title: 'Print and export' },
] as const;

export const GroupScreen = withGroup(useGroup, function GroupOverview({ group }) {
  const navigation = useNav();
  const groups = useGroupActions();
  const members = useScoredMembers(group);
  const [dialog, setDialog] = useState<'edit' | 'delete' | null>(null);
  const [typed, setTyped] = useState<GroupDetails | null>(null);
  const params = { groupId: group.id };
  const close = (): void => setDialog(null);
  const add = (): void => navigation.navigate('AddMembers', params);

  return (
    <Screen
      wide
      title={group.name}
      actions={
        <>
          <IconButton captioned label="Add" aria-label="Add members" icon={UserPlus} onPress={add} />
          <IconButton captioned label="Edit" icon={Pencil} onPress={() => setDialog('edit')} />
        </>
      }
      board={<Board group={group} members={members} />}
    >
      <UnfinishedHeats group={group} />
      <AgesToAsk group={group} members={members} />
      {members.length === 0 ? (
        <EmptyState icon={UserPlus} title="Nobody is in this test yet">
          <Button kind="primary" label="Add the first members" onPress={add} />
        </EmptyState>
      ) : (
        <Columns>
          <>
            <Stations group={group} members={members} />
            <Clocks group={group} />
          </>
          <Panel flush>
            {PLACES.map(({ route, ...row }, index) => (
              <ListRow
                key={route}
                first={index === 0}
                {...row}
                onPress={() => navigation.navigate(route, params)}
              />
            ))}
          </Panel>
        </Columns>
      )}
      <Button kind="danger" icon={Trash} label="Delete group" onPress={() => setDialog('delete')} />
      {dialog === 'edit' && <EditDialog group={group} typed={typed} onType={setTyped} onClose={close} />}
      {dialog === 'delete' && (
        <Confirm
          title={`Delete ${group.name} of ${formatDate(group.date)}?`}
          text={`The results of its ${plural(members.length, 'member')} are removed from this device for good. The people stay on your roster.`}
          action="Delete"
          onConfirm={() => groups.remove(group.id).then(() => navigation.popTo('Groups'))}
          onClose={close}
        />
      )}
    </Screen>
  );
});
