import { formatDate } from '@pfra/core/dates';
import { listOf, plural } from '@pfra/core/format';
import { TAG_NAMES } from '@pfra/core/records/types';
import { MAX_IMPORT_MEGABYTES, readImport, type Import } from '@pfra/core/files/import/read-import';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useApp } from '../../state/app';
import { applyImport } from '../../state/tests/transfer';
import { Button } from '../../ui/controls/button';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { useRowStyles } from '../../ui/controls/list-row';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { SheetInput, SheetProblems } from '../../ui/controls/sheet-input';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { useProgress } from './use-progress';

const PREVIEWED = 20;

/** "3 tests and 1 group". */
function describe({ tests, groups }: { tests: number; groups: number }): string {
  return listOf([
    (tests > 0 || groups === 0) && plural(tests, 'test'),
    groups > 0 && plural(groups, 'group'),
  ]);
}

const describeFound = ({ tests, others }: Import): string =>
  describe({ tests: tests.length, groups: others.filter(({ kind }) => kind === 'group').length });

function Preview(found: Import): ReactElement {
  const styles = useRowStyles();
  const { tests, problems, ignored } = found;
  const more = tests.length - PREVIEWED;
  return (
    <>
      <SheetProblems title="These rows will be left out" problems={problems} ignored={ignored} />
      <Panel flush title={`${describeFound(found)} found`}>
        {tests.slice(0, PREVIEWED).map(({ date, tag, note, composite }, index) => (
          <View key={index} testID="preview-row" style={[styles.row, styles.ruled]}>
            <View style={LAYOUT.fill}>
              <Text variant="strong">{formatDate(date, 'long')}</Text>
              {tag || note ? (
                <Text variant="small" tone="muted">
                  {[tag && TAG_NAMES[tag], note].filter(Boolean).join(' · ')}
                </Text>
              ) : null}
            </View>
            <Text variant="number">{composite?.toFixed(1) ?? '–'}</Text>
          </View>
        ))}
        {more > 0 && (
          <View style={[styles.row, styles.ruled]}>
            <Text tone="muted">And {plural(more, 'more test')}</Text>
          </View>
        )}
      </Panel>
    </>
  );
}

export function ImportScreen(): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const [found, setFound] = useState<Import | null>(null);
  const [bar, track] = useProgress('Reading');
  const add = useAction(async (chosen: Import) => {
    const added = await applyImport(app, chosen);
    toast({
      message:
        added.tests + added.groups === 0
          ? 'Nothing new: you already have these tests'
          : `${describe(added)} imported`,
    });
    openTab(navigation, 'History');
  });
  const footer = found && (
    <>
      {add.error && <Notice kind="error" title="Not imported" text={add.error} />}
      <Row wrap>
        <Button label="Start over" onPress={() => setFound(null)} />
        <Button
          kind="primary"
          label={`Import ${describeFound(found)}`}
          style={LAYOUT.grow}
          disabled={found.tests.length + found.others.length === 0}
          busy={add.busy}
          onPress={() => add.run(found)}
        />
      </Row>
    </>
  );
  return (
    <Screen title="Import" footer={footer}>
      {found && <Preview {...found} />}
      {/* Hidden, not removed, so that pasted text is still there to mend after Start over. */}
      <View style={found && { display: 'none' }}>
        <Panel>
          <Text variant="small" tone="muted">
            Bring in this app’s export, an earlier app’s, or your own spreadsheet with a Date and a Score
            column. Scores from elsewhere are kept as they are. You see a preview first.
          </Text>
          <SheetInput
            example={'Date, Score, Notes\n3/14/2025, 91.2, windy'}
            maxMegabytes={MAX_IMPORT_MEGABYTES}
            onSource={async (source) =>
              setFound(await track((onProgress) => readImport(source, { today: app.today(), onProgress })))
            }
          />
          {bar}
        </Panel>
      </View>
    </Screen>
  );
}
