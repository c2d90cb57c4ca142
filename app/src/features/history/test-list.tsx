import type { HistoryEntry } from '@pfra/core/records/history';
import type { SavedTest } from '@pfra/core/records/types';
import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../ui/controls/tokens';
import { lazy } from '../../ui/navigation/lazy';
import type { LongListProps } from './long-list';
import { TestRow } from './test-row';

const IN_FIRST_PAINT = 5;
/** Up to this many rows are simply drawn. A longer list needs the code that draws only what is in view. */
const SHORT = 12;

interface TestListProps {
  entries: HistoryEntry<SavedTest>[];
  header: ReactElement;
  footer: ReactElement;
}

/** The rows themselves. For a long list, only the first, until its own code has loaded. */
function ShortList({ entries, header, footer, error }: TestListProps & { error?: unknown }): ReactElement {
  const painted = useDeferredValue(true, false);
  if (error) throw error;
  const drawn = painted && entries.length <= SHORT ? entries : entries.slice(0, IN_FIRST_PAINT);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header}
      {drawn.map((entry) => (
        <TestRow key={entry.test.id} {...entry} />
      ))}
      {painted && drawn.length === entries.length && footer}
    </ScrollView>
  );
}

const LongList = lazy<LongListProps>(async () => (await import('./long-list')).LongList, ShortList);

export function TestList(props: TestListProps): ReactElement {
  return props.entries.length > SHORT ? (
    <LongList {...props} style={styles.content} />
  ) : (
    <ShortList {...props} />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACE.sm, paddingBottom: SPACE.xl } });
