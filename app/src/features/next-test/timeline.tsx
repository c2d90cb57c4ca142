import { formatDate } from '@pfra/core/dates';
import type { Outlook } from '@pfra/core/planning/outlook';
import { milestonesOf } from '@pfra/core/planning/outlook-notes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { LAYOUT } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { SPACE } from '../../ui/controls/tokens';

/** The dates from the last test to the next, as stops on a line. */
export function Timeline({ outlook }: { outlook: Outlook }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="timeline">
      <View style={styles.line} />
      {milestonesOf(outlook).map(({ date, name, main }) => {
        const reached = date <= outlook.today;
        const tone = main ? 'accentText' : date < outlook.today ? 'muted' : 'text';
        return (
          <View key={name} style={styles.row}>
            <View style={[styles.stop, reached && styles.reached, main && styles.main]} />
            <View style={styles.words}>
              <Text variant={main ? 'label' : 'small'} tone={tone} style={LAYOUT.grow}>
                {name}
              </Text>
              <Text variant="figure" tone={tone}>
                {formatDate(date)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const STOP = 14;

const useStyles = themedStyles((palette) => ({
  line: {
    position: 'absolute',
    top: scalable(16),
    bottom: scalable(16),
    left: STOP / 2 - 1,
    width: 2,
    backgroundColor: palette.line,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: scalable(32) },
  stop: {
    width: STOP,
    height: STOP,
    borderRadius: STOP / 2,
    borderWidth: 2,
    borderColor: palette.outline,
    backgroundColor: palette.panel,
  },
  reached: { backgroundColor: palette.outline },
  main: { borderColor: palette.accentText, backgroundColor: palette.accent },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, paddingVertical: SPACE.xs },
}));
