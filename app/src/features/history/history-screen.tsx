import { plural } from '@pfra/core/format';
import { TEST } from '@pfra/core/records/schema';
import type { SavedTest } from '@pfra/core/records/types';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useVisibleTests } from '../../state/tests/use-tests';
import { useDatabaseStatus, useUnreadable } from '../../state/storage/hooks';
import { Button, IconButton } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { Stack } from '../../ui/controls/layout';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { SPACE } from '../../ui/controls/tokens';
import { HiddenTests } from './hidden-tests';
import { NextTestRow } from './next-test-row';
import { SafeCopyRow } from './safe-copy';
import { SyncLine } from './sync-line';
import { TestRow } from './test-row';

const keyOf = ({ id }: SavedTest): string => id;
const renderRow = ({ item }: { item: SavedTest }): ReactElement => (
  <View style={styles.item}>
    <TestRow record={item} />
  </View>
);

export function HistoryScreen(): ReactElement {
  const navigation = useNav();
  const tests = useVisibleTests();
  const opened = useDatabaseStatus() === 'ready';
  const unreadable = useUnreadable(TEST);
  const hidden = tests ? tests.all.length - tests.visible.length : 0;
  return (
    <Screen
      list
      title="History"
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
        </>
      }
    >
      {!tests && opened && <Loading />}
      {tests && (
        <FlatList
          windowSize={5}
          initialNumToRender={6}
          data={tests.visible}
          keyExtractor={keyOf}
          renderItem={renderRow}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Stack>
              <SyncLine />
              {unreadable > 0 && (
                <Notice
                  kind="warning"
                  title={`${plural(unreadable, 'saved test')} could not be read`}
                  text="Nothing was erased. Importing an export, or syncing, brings back a good copy."
                />
              )}
              <NextTestRow />
              <SafeCopyRow />
            </Stack>
          }
          ListEmptyComponent={
            <EmptyState icon={History} title="No tests yet – score one on Calculate.">
              <Button kind="primary" label="Score a test" onPress={() => openTab(navigation, 'Calculate')} />
            </EmptyState>
          }
          ListFooterComponent={
            <View style={styles.foot}>{hidden > 0 && <HiddenTests count={hidden} />}</View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.sm },
  item: { paddingTop: SPACE.xs },
  foot: { paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
});
