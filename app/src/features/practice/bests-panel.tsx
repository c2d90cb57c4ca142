import { formatDate } from '@pfra/core/dates';
import { formatMark, type Bests } from '@pfra/core/training/log';
import { exerciseName } from '@pfra/core/training/practice';
import { EXERCISES } from '@pfra/core/training/practice';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Panel, Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';

export const BestsPanel = memo(function BestsPanel({ bests }: { bests: Bests }): ReactElement | null {
  const styles = useStyles();
  const set = EXERCISES.flatMap((exercise) => bests[exercise] ?? []);
  if (set.length === 0) return null;
  return (
    <Panel title="Bests">
      <Row wrap style={styles.tiles}>
        {set.map((best) => (
          <View accessible key={best.exercise} testID={`best-${best.exercise}`} style={styles.tile}>
            <Text variant="overline" tone="muted">
              {exerciseName(best.exercise)}
            </Text>
            <Text variant="number">{formatMark(best)}</Text>
            <Text variant="caption" tone="muted">
              {`${best.from === 'test' ? 'Test' : 'Practice'}, ${formatDate(best.date)}`}
            </Text>
          </View>
        ))}
      </Row>
    </Panel>
  );
});

const useStyles = themedStyles((palette) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(130),
    padding: SPACE.sm,
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
}));
