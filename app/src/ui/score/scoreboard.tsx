import { formatTenths } from '@pfra/core/format';
import type { Standards } from '@pfra/core/standards/types';
import type { Category } from '@pfra/core/terms';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Row, Stack } from '../controls/layout';
import { PointsBar } from '../controls/points-bar';
import { Text } from '../controls/text';
import { Verdict } from './verdict';

const Scale = memo(function Scale({ lines }: { lines: number[] }): ReactElement {
  return (
    <View aria-hidden style={styles.scale}>
      {lines.map((line) => (
        <Text
          key={line}
          tone="muted"
          allowFontScaling={false}
          style={[styles.mark, { left: `${line * 100}%` }]}
        >
          {Math.round(line * 1000) / 10}
        </Text>
      ))}
    </View>
  );
});

interface ScoreboardProps {
  /** It places the categories on the bar, which has no marks without one. */
  edition: Standards | undefined;
  tenths: number | null;
  category: Category | null;
  /** What failed. It is said first. */
  failure: string | null;
  /** Such as "Estimate". */
  note: string | null;
  /** It is an earlier test's figure, so it is not amber. */
  past?: boolean;
  /** A line in place of the bar. */
  foot?: string;
  /** Ids for the composite and the category begin with this. */
  idPrefix?: string;
}

/** The composite and its verdict, for a Screen's board. */
export const Scoreboard = memo(function Scoreboard({
  edition,
  tenths,
  category,
  failure,
  note,
  past,
  foot,
  idPrefix = '',
}: ScoreboardProps): ReactElement {
  const lines = useMemo(
    () => (edition ? [edition.passTenths / 1000, edition.excellentTenths / 1000] : []),
    [edition],
  );
  return (
    <Stack gap="xs">
      <Row wrap style={styles.row}>
        <Text
          variant="display"
          tone={
            category === 'Pending'
              ? 'muted'
              : category === 'Unsatisfactory'
                ? 'bad'
                : past
                  ? 'text'
                  : 'accentText'
          }
          testID={`${idPrefix}composite`}
          style={styles.composite}
        >
          {tenths === null ? '–' : formatTenths(tenths)}
        </Text>
        <View style={styles.words}>
          {failure && (
            <Text variant="label" tone="bad">
              {failure}
            </Text>
          )}
          {category && <Verdict category={category} variant="strong" testID={`${idPrefix}category`} />}
          {note && (
            <Text variant="small" tone="muted">
              {note}
            </Text>
          )}
        </View>
      </Row>
      {foot ? (
        <Text variant="label" tone="accentText" style={styles.foot}>
          {foot}
        </Text>
      ) : (
        <>
          <PointsBar share={(tenths ?? 0) / 1000} failed={category === 'Unsatisfactory'} notches={lines} />
          <Scale lines={lines} />
        </>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: { columnGap: 16, rowGap: 0 },
  composite: { minWidth: 124, textAlign: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(136) },
  foot: { marginBottom: -3 },
  scale: { height: 6 },
  mark: {
    position: 'absolute',
    width: 24,
    marginLeft: -12,
    textAlign: 'center',
    fontSize: 11,
    lineHeight: 12,
  },
});
