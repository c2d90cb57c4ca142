import { describePracticeCount, listOf, plural } from '@pfra/core/format';
import { describePeople } from '@pfra/core/groups/names';
import FileJson from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useAccount, useWaitingAccounts } from '../../state/account/account';
import { WaitingNotice } from '../../ui/navigation/waiting-notice';
import { useApp } from '../../state/app';
import { useTests } from '../../state/tests/use-tests';
import { exportAll, type ExportOptions } from '../../state/tests/transfer';
import { useGroupCount } from '../../state/groups/use-groups';
import { usePeopleCount } from '../../state/groups/use-people-count';
import { usePractice } from '../../state/training/practice';
import { Checkbox } from '../../ui/controls/choices';
import { Text } from '../../ui/controls/text';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { useAction } from '../../ui/controls/use-action';
import { useProgress } from '../../ui/controls/use-progress';

export function ExportScreen(): ReactElement {
  const app = useApp();
  const tests = useTests();
  const practice = usePractice()?.length ?? 0;
  const account = useAccount();
  const waiting = useWaitingAccounts();
  const groupCount = useGroupCount();
  const people = usePeopleCount();
  const others = listOf([
    groupCount > 0 && plural(groupCount, 'group'),
    people > 0 && describePeople(people),
  ]);
  const [groups, setGroups] = useState(false);
  const [bar, track] = useProgress('Exporting');
  const send = useAction((format: ExportOptions['format']) =>
    track((onProgress) => exportAll(app, { format, groups, onProgress })),
  );
  return (
    <Screen title="Export">
      <Panel flush title={tests ? plural(tests.length, 'test') : 'Your tests'}>
        <ListRow
          icon={FileSpreadsheet}
          title="Export as CSV"
          detail="For Excel and other spreadsheets"
          onPress={() => send.run('csv')}
        />
        <ListRow
          icon={FileJson}
          title="Export as JSON"
          detail="Also holds your profile and training. Best for a new phone"
          onPress={() => send.run('json')}
        />
      </Panel>
      {practice > 0 && (
        <Panel flush title={describePracticeCount(practice)}>
          <ListRow
            icon={FileSpreadsheet}
            title="Export practice as CSV"
            detail="The log alone, for a spreadsheet"
            onPress={() => send.run('practice')}
          />
        </Panel>
      )}
      {others !== '' && (
        <Panel>
          <Checkbox
            label={`Put ${others} in the JSON too`}
            testID="export-groups"
            checked={groups}
            onChange={setGroups}
          />
          <Text variant="small" tone="muted">
            These are other people’s details and results, so keep that file to yourself.
          </Text>
        </Panel>
      )}
      {!account && (
        <WaitingNotice accounts={waiting}>
          <Text variant="small">These are not in the export. Sign in to export them.</Text>
        </WaitingNotice>
      )}
      {bar}
      {send.error && <Notice kind="error" title="Not exported" text={send.error} />}
      <Notice text="Hidden tests are exported too. Import restores any of these files in full." />
    </Screen>
  );
}
