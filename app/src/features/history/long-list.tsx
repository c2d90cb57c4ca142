import type { HistoryEntry } from '@pfra/core/records/history';
import type { SavedTest } from '@pfra/core/records/types';
import type { ReactElement } from 'react';
import { FlatList, type StyleProp, type ViewStyle } from 'react-native';
import { TestRow } from './test-row';

export interface LongListProps {
  entries: HistoryEntry<SavedTest>[];
  header: ReactElement;
  footer: ReactElement;
  style: StyleProp<ViewStyle>;
}

const keyOf = ({ test }: HistoryEntry<SavedTest>): string => test.id;
const renderRow = ({ item }: { item: HistoryEntry<SavedTest> }): ReactElement => <TestRow {...item} />;

/** Draws only the rows near the view. */
export function LongList({ entries, header, footer, style }: LongListProps): ReactElement {
  return (
    <FlatList
      windowSize={5}
      initialNumToRender={6}
      data={entries}
      keyExtractor={keyOf}
      renderItem={renderRow}
      contentContainerStyle={style}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
