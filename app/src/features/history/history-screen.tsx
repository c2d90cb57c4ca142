import { formatDate } from '@pfra/core/dates';
import { plural } from '@pfra/core/format';
import { historyOf } from '@pfra/core/records/history';
import { TEST } from '@pfra/core/records/schema';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LongList } from '../../platform/long-list';
import { useApp } from '../../state/app';
import { useDatabaseStatus, useUnreadable } from '../../state/storage/hooks';
import { FREE_TESTS, useVisibleTests, type VisibleTests } from '../../state/tests/use-tests';
import { Button, IconButton } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { Panel, Stack } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { SPACE } from '../../ui/controls/tokens';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { HiddenTests } from '../../ui/score/hidden-tests';
import { HistoryBoard } from './history-board';
import { SafeCopyRow } from './safe-copy';
import { SyncLine } from './sync-line';
import { TestRow } from './test-row';

/** Whether the tests are safe, and whether any are missing from the list. */
function Header(): ReactElement {
  const unreadable = useUnreadable(TEST);
  return (
    <Stack>
      <SyncLine />
      {unreadable > 0 && (
        <Notice
          kind="warning"
          title={`${plural(unreadable, 'saved test')} could not be read`}
          text="Nothing was erased. Importing an export, or syncing, brings back a good copy."
        />
      )}
      <SafeCopyRow />
    </Stack>
  );
}

function Footer({ all, listed, lastSaved }: VisibleTests): ReactElement | null {
  const navigation = useNav();
  if (all.length === 0)
    return (
      <EmptyState
        icon={History}
        title="No tests yet – score one on Calculate."
        text="Saved tests show here with what changed, and when the next one is due."
      >
        <Button kind="primary" label="Score a test" onPress={() => openTab(navigation, 'Calculate')} />
      </EmptyState>
    );
  if (all.length === listed.length) return null;
  return (
    <Stack style={styles.footer}>
      {lastSaved && (
        <Panel flush>
          <ListRow
            first
            icon={History}
            title={`Last saved: ${formatDate(lastSaved.date)}`}
            detail="An older test. Check, correct or delete it."
            onPress={() => navigation.navigate('SavedTest', { id: lastSaved.id })}
          />
        </Panel>
      )}
      <HiddenTests count={all.length - listed.length} shown={FREE_TESTS} />
    </Stack>
  );
}

export function HistoryScreen(): ReactElement {
  const navigation = useNav();
  const today = useApp().today();
  const tests = useVisibleTests();
  const opened = useDatabaseStatus() === 'ready';
  const listed = tests?.listed;
  const entries = useMemo(() => historyOf(listed ?? [], today), [listed, today]);
  return (
    <Screen
      list
      title="History"
      board={tests && entries.length > 0 && <HistoryBoard entries={entries} />}
      actions={
        <>
          <IconButton
            captioned
            label="Past test"
            icon={Plus}
            onPress={() => navigation.navigate('PastTest')}
          />
          <IconButton
            captioned
            label="Import"
            icon={Download}
            onPress={() => navigation.navigate('Import')}
          />
          <IconButton
            captioned
            label="Scan"
            aria-label="Scan a result"
            icon={ScanQrCode}
            onPress={() => navigation.navigate('Receive')}
          />
        </>
      }
    >
      {!tests && opened && <Loading />}
      {tests && (
        <LongList
          first={5}
          items={entries}
          keyOf={({ test }) => test.id}
          row={(entry) => <TestRow {...entry} />}
          header={<Header />}
          footer={<Footer {...tests} />}
          style={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.sm, paddingBottom: SPACE.xl },
  footer: { paddingTop: SPACE.sm },
});
