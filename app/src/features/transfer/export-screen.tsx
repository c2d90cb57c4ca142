import { plural } from '@pfra/core/format';
import FileJson from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useTests } from '../../state/use-tests';
import { exportAll, type ExportKind } from '../../state/transfer';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { useAction } from '../../ui/controls/use-action';
import { useProgress } from './use-progress';

export function ExportScreen(): ReactElement {
  const app = useApp();
  const tests = useTests();
  const [bar, track] = useProgress('Exporting');
  const send = useAction((kind: ExportKind) => track((onProgress) => exportAll(app, kind, onProgress)));
  return (
    <Screen title="Export">
      <Panel flush title={tests ? plural(tests.all.length, 'test') : 'Your tests'}>
        <ListRow
          icon={FileSpreadsheet}
          title="Export as CSV"
          detail="For Excel and other spreadsheets"
          onPress={() => send.run('csv')}
        />
        <ListRow
          icon={FileJson}
          title="Export as JSON"
          detail="Also holds your profile. Best for a new phone"
          onPress={() => send.run('json')}
        />
      </Panel>
      {bar}
      {send.error && <Notice kind="error" title="Not exported" text={send.error} />}
      <Notice text="Both hold every test, hidden ones too, and Import restores either one in full." />
    </Screen>
  );
}
