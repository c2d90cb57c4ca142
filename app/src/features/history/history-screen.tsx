import { plural } from '@pfra/core/format';
import type { TestRecord } from '@pfra/core/records/types';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useApp } from '../../state/app';
import { useVisibleTests } from '../../state/use-tests';
import { useWatched } from '../../state/watched';
import { Button, IconButton } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { Stack } from '../../ui/controls/layout';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { SPACE } from '../../ui/controls/tokens';
import { HiddenTests } from './hidden-tests';
import { NextTestRow } from './next-test-row';
import { SyncLine } from './sync-line';
import { TestRow } from './test-row';

const keyOf = ({ id }: TestRecord): string => id;
const renderRow = ({ item }: { item: TestRecord }): ReactElement => (
  <View style={styles.item}>
    <TestRow record={item} />
  </View>
);

export function HistoryScreen(): ReactElement {
  const navigation = useNav();
  const tests = useVisibleTests();
  const opened = useWatched(useApp().device.status) === 'ready';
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
              {tests.unreadable > 0 && (
                <Notice
                  kind="warning"
                  title={`${plural(tests.unreadable, 'saved test')} could not be read`}
                  text="Nothing was erased. Importing an export, or syncing, brings back a good copy."
                />
              )}
              <NextTestRow />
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
