import type { HistoryEntry } from '@pfra/core/records/history';
import type { SavedTest } from '@pfra/core/records/types';
import { useDeferredValue, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../ui/controls/tokens';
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

/** Null until its code has loaded, which starts after the first paint that `wanted` it. */
function useLongList(wanted: boolean): { List: ComponentType<LongListProps> } | null {
  const [loaded, setLoaded] = useState<{ List: ComponentType<LongListProps> } | { error: unknown } | null>(
    null,
  );
  useEffect(() => {
    if (wanted)
      import('./long-list').then(
        ({ LongList }) => setLoaded({ List: LongList }),
        (error: unknown) => setLoaded({ error }),
      );
  }, [wanted]);
  if (loaded && 'error' in loaded) throw loaded.error;
  return loaded;
}

export function TestList({ entries, header, footer }: TestListProps): ReactElement {
  const painted = useDeferredValue(true, false);
  const isLong = entries.length > SHORT;
  const long = useLongList(painted && isLong);
  if (long) return <long.List {...{ entries, header, footer }} style={styles.content} />;
  const drawn = painted && !isLong ? entries : entries.slice(0, IN_FIRST_PAINT);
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

const styles = StyleSheet.create({ content: { padding: SPACE.sm, paddingBottom: SPACE.xl } });
