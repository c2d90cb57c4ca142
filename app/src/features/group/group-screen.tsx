import { formatDate } from '@pfra/core/dates';
import { testDateError } from '@pfra/core/entry/test-form';
import { plural } from '@pfra/core/format';
import { groupCsv } from '@pfra/core/files/export/group-csv';
import { editionOfGroup } from '@pfra/core/groups/group';
import { resultsPage, targetsPage } from '@pfra/core/groups/printout';
import { altitudeRange } from '@pfra/core/standards/bands';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { sendFile } from '../../platform/files';
import { printHtml } from '../../platform/print';
import { useGroup, useGroupActions, useScoredMembers } from '../../state/groups/use-groups';
import { Button, IconButton } from '../../ui/controls/button';
import { Confirm } from '../../ui/controls/confirm';
import { Dialog } from '../../ui/controls/dialog';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { useAction } from '../../ui/controls/use-action';
import { GroupFields, toStore, type GroupDetails } from './group-fields';
import { isEntered, STATIONS } from './stations';
import { withGroup, type GroupProps } from '../../ui/group/with-group';

function EditDialog({ group, onClose }: GroupProps & { onClose(): void }): ReactElement {
  const groups = useGroupActions();
  const { id, name, date, altitudeGroup } = group;
  const [details, setDetails] = useState<GroupDetails>({ name, date, altitudeGroup });
  function save(): void {
    groups.update(id, toStore(details, group));
    onClose();
  }
  return (
    <Dialog title="Edit group" onClose={onClose}>
      <GroupFields details={details} saved={group} onChange={setDetails} />
      <Button kind="primary" label="Save" disabled={testDateError(details.date) !== null} onPress={save} />
    </Dialog>
  );
}

export const GroupScreen = withGroup(useGroup, function GroupOverview({ group }) {
  const navigation = useNav();
  const groups = useGroupActions();
  const members = useScoredMembers(group);
  const [dialog, setDialog] = useState<'edit' | 'delete' | null>(null);
  const send = useAction((work: () => Promise<void>) => work());
  const params = { groupId: group.id };
  const close = (): void => setDialog(null);
  const scored = members.filter(({ score }) => score.category !== 'Pending').length;

  return (
    <Screen
      title={group.name}
      actions={<IconButton captioned label="Edit" icon={Pencil} onPress={() => setDialog('edit')} />}
      board={
        <Text variant="small" tone="muted">
          {formatDate(group.date)} · {altitudeRange(group.altitudeGroup, editionOfGroup(group))} ·{' '}
          {plural(members.length, 'member')}
        </Text>
      }
    >
      <Panel flush>
        <ListRow
          first
          icon={UserPlus}
          title="Add members"
          onPress={() => navigation.navigate('AddMembers', params)}
        />
        {members.length > 0 && (
          <ListRow
            icon={ClipboardList}
            title="Results and members"
            detail={`${scored} of ${members.length} scored`}
            onPress={() => navigation.navigate('GroupResults', params)}
          />
        )}
      </Panel>
      {members.length > 0 && (
        <>
          <Panel flush title="Enter results">
            {STATIONS.map((station) => {
              const entered = members.filter((member) => isEntered(station, member)).length;
              return (
                <ListRow
                  key={station.id}
                  icon={entered === members.length ? CircleCheck : CircleDashed}
                  title={station.name}
                  detail={`${entered} of ${members.length} entered`}
                  onPress={() => navigation.navigate('Station', { ...params, station: station.id })}
                />
              );
            })}
            <ListRow
              icon={Timer}
              title="Run and walk heats"
              detail="Up to 12 at a time: tap each lap"
              onPress={() => navigation.navigate('Heats', { ...params, event: 'run' })}
            />
          </Panel>
          <Panel flush title="Export">
            <ListRow
              icon={FileSpreadsheet}
              title="Results as CSV"
              onPress={() =>
                send.run(() =>
                  sendFile({
                    name: `pfra-group-${group.date}.csv`,
                    mimeType: 'text/csv',
                    content: groupCsv(members),
                  }),
                )
              }
            />
            <ListRow
              icon={Printer}
              title="Print results"
              detail="Or save as PDF"
              onPress={() => send.run(() => printHtml(resultsPage(group, members)))}
            />
            <ListRow
              icon={Printer}
              title="Print a blank sheet"
              detail="With each member’s targets"
              onPress={() => send.run(() => printHtml(targetsPage(group, members)))}
            />
          </Panel>
          {send.error && <Notice kind="error" text={send.error} />}
        </>
      )}
      <Button kind="danger" icon={Trash} label="Delete group" onPress={() => setDialog('delete')} />
      {dialog === 'edit' && <EditDialog group={group} onClose={close} />}
      {dialog === 'delete' && (
        <Confirm
          title="Delete this group?"
          text="Its members and their results are removed from this device for good."
          action="Delete"
          onConfirm={() => groups.remove(group.id).then(() => navigation.popTo('Groups'))}
          onClose={close}
        />
      )}
    </Screen>
  );
});
