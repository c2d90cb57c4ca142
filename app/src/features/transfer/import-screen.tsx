import { describeTest } from '@pfra/core/files/import/describe';
import { LOG_KEYS } from '@pfra/core/files/import/own-log';
import { importedBy, type Imported, type ImportPlan } from '@pfra/core/files/import/plan-import';
import { IMPORT_LIMITS, readImport, type Import } from '@pfra/core/files/import/read-import';
import { isSettled } from '@pfra/core/files/tables/table';
import { detailsOf } from '@pfra/core/files/updates';
import { describePracticeCount, listOf, plural } from '@pfra/core/format';
import { describePeople } from '@pfra/core/groups/names';
import type { Live } from '@pfra/core/records/envelope';
import { flatten } from '@pfra/core/records/flat-test';
import { TEST } from '@pfra/core/records/schema';
import { useCallback, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { applyImport, previewImport } from '../../state/tests/transfer';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { SheetColumns, SheetDoubts } from '../../ui/sheets/sheet-columns';
import { SheetProblems, SheetRows, SheetUpdates, type RowAsRead } from '../../ui/sheets/sheet-findings';
import { SheetInput } from '../../ui/sheets/sheet-input';
import { useSheet, type SheetReader, type SheetState } from '../../ui/sheets/use-sheet';

type Found = Import & { plan: ImportPlan };

/** "3 tests and 1 group". Empty for nothing. */
const describe = ({ tests, groups, people, practice, updates, profile, training }: Imported): string =>
  listOf([
    tests > 0 && plural(tests, 'test'),
    practice > 0 && describePracticeCount(practice),
    groups > 0 && plural(groups, 'group'),
    people > 0 && describePeople(people),
    updates > 0 && plural(updates, 'change'),
    profile && 'your profile',
    training && 'your training plan',
  ]);

const testsIn = (records: Live[]): Live[] => records.filter(({ kind }) => kind === TEST.name);

function rowOf(record: Live): RowAsRead {
  const { Date: date, Score: score, Note: note, ...others } = describeTest(flatten(record));
  return { title: String(date), details: [...detailsOf(others), note], figure: String(score ?? '–') };
}

function Preview({ sheet, found }: { sheet: SheetState; found: Found }): ReactElement {
  const { reading, plan, leftOut, problems, tests } = found;
  const [added, known] = [testsIn(plan.added), testsIn(plan.known).length];
  const columns = reading && { sheet, reading, keys: LOG_KEYS };
  const empty = tests.length + leftOut.length + found.others.length === 0 && (!reading || isSettled(reading));
  return (
    <>
      {reading?.understood === false && (
        <Notice
          kind="warning"
          text="No header row with a Date and a Score was found. Choose those columns below, or add a first row that names them."
        />
      )}
      {empty && <Notice text="There are no tests here yet." />}
      {columns && <SheetDoubts {...columns} />}
      <SheetProblems title="These rows will be left out" problems={leftOut} />
      <SheetProblems title="These cells will be left out. Their tests are kept" problems={problems} />
      {known > 0 && (
        <Notice
          text={`You already have ${known === tests.length ? (known === 1 ? 'this test' : 'these tests') : `${known} of these tests`}.`}
        />
      )}
      <SheetProblems title="Check these" problems={plan.remarks} />
      <SheetUpdates sheet={sheet} updates={plan.updates} />
      <SheetRows title={plural(added.length, 'new test')} items={added} rowOf={rowOf} />
      {columns && <SheetColumns {...columns} />}
    </>
  );
}

export function ImportScreen(): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const read = useCallback<SheetReader<Found>>(
    async (source, choices, onProgress) => {
      const found = await readImport(source, { today: app.today(), choices, onProgress });
      return { ...found, plan: await previewImport(app, found) };
    },
    [app],
  );
  const sheet = useSheet(IMPORT_LIMITS, read);
  const { found, answers } = sheet;
  const add = useAction(async (chosen: Import) => {
    const done = describe(await applyImport(app, chosen, answers));
    toast({ message: done ? `${done} imported` : 'Nothing new was imported' });
    openTab(navigation, 'History');
  });
  const coming = found && describe(importedBy(found.plan, answers));
  const footer = found && found.tests.length + found.others.length > 0 && (
    <>
      {add.error && <Notice kind="error" title="Not imported" text={add.error} />}
      <Button
        kind={coming ? 'primary' : 'secondary'}
        label={coming ? `Import ${coming}` : 'Done'}
        disabled={sheet.stale}
        busy={add.busy}
        onPress={() => add.run(found)}
      />
    </>
  );
  return (
    <Screen title="Import" footer={footer}>
      <Panel>
        {!found && (
          <Text variant="small" tone="muted">
            Bring in this app’s export, an earlier app’s, or your own spreadsheet with a Date and a Score
            column. Scores from elsewhere are kept as they are. You see a preview first.
          </Text>
        )}
        <SheetInput sheet={sheet} example={'Date, Score, Notes\n3/14/2025, 91.2, windy'} />
      </Panel>
      {found && <Preview sheet={sheet} found={found} />}
    </Screen>
  );
}
