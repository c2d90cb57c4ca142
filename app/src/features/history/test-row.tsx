import { formatDate } from '@pfra/core/dates';
import { formatChange } from '@pfra/core/format';
import { changeIn } from '@pfra/core/records/compare';
import { isTaken, type HistoryEntry } from '@pfra/core/records/history';
import { resultLines } from '@pfra/core/records/result-lines';
import { failureLine } from '@pfra/core/records/summary';
import { tagName, type SavedTest } from '@pfra/core/records/types';
import { memo, useCallback, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { useApp } from '../../state/app';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { useNav } from '../../ui/navigation/routes';
import { Verdict } from '../../ui/score/verdict';
import { SwipeToDelete, withoutSwiping } from './swipe-to-delete';
import { useDelete } from './use-delete';
import { scoreText } from './words';

function labelsOf({ source, tag, prorated }: SavedTest): string[] {
  const imported = source === 'legacy';
  // A file that gives no tag has not said that the test was practice.
  return [(!imported || tag) && tagName(tag), imported && 'Imported', prorated && 'Estimate'].filter(
    (label) => typeof label === 'string',
  );
}

export const TestRow = memo(function TestRow({ test, before }: HistoryEntry<SavedTest>): ReactElement {
  const styles = useStyles();
  const navigation = useNav();
  const today = useApp().today();
  const remove = useDelete();
  const dragged = useRef(false);
  const onDrag = useCallback(() => void (dragged.current = true), []);
  const onDelete = useCallback(() => remove(test), [remove, test]);
  const failure = failureLine(test);
  const change = before ? changeIn('composite', test, before) : null;
  const results = resultLines(test, before);

  function open(): void {
    if (!dragged.current) navigation.navigate('SavedTest', { id: test.id });
    dragged.current = false;
  }

  return (
    <SwipeToDelete onDrag={onDrag} onDelete={onDelete}>
      <Touchable
        testID="history-row"
        style={styles.row}
        {...withoutSwiping(onDelete)}
        onPressIn={() => (dragged.current = false)}
        onPress={open}
      >
        <View style={styles.head}>
          <Text variant="number" style={styles.composite}>
            {scoreText(test)}
          </Text>
          <View style={styles.words}>
            <Text variant="small" tone="muted">
              <Text variant="label">{formatDate(test.date)}</Text>
              {['', ...labelsOf(test)].join(' · ')}
            </Text>
            {!isTaken(test, today) && (
              <Text variant="small" tone="accentText">
                Dated in the future: open it to correct it
              </Text>
            )}
            {failure && (
              <Text variant="small" tone="bad">
                {failure}
              </Text>
            )}
            {test.category && <Verdict category={test.category} />}
          </View>
          {change !== null && (
            <Text variant="figure" style={styles.change}>
              {formatChange(change)}
            </Text>
          )}
        </View>
        {results.length > 0 && (
          <View style={styles.results}>
            {results.map((result) => (
              <Text key={result.name} variant="caption" tone="muted" style={styles.result}>
                {`${result.name}\n`}
                <Text variant="figure">{result.value}</Text>
                {result.change && ` ${result.change}`}
              </Text>
            ))}
          </View>
        )}
        {test.note ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {test.note}
          </Text>
        ) : null}
      </Touchable>
    </SwipeToDelete>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS, backgroundColor: palette.panel },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  composite: {
    minWidth: scalable(77),
    fontSize: scalable(27),
    lineHeight: scalable(34),
    letterSpacing: -1.2,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(120) },
  change: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 4, backgroundColor: palette.well },
  results: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.xs,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  result: { flexBasis: '25%', minWidth: scalable(70), paddingRight: 2 },
}));
