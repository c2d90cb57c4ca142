import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { scalable } from '../../platform/fonts';
import { LiveText } from './live';
import { Text } from './text';
import { themedStyles } from './theme';

/** A small fact, such as "Min: 30" or "Official". It is not a control. */
export const Chip = memo(function Chip({
  label,
  value,
  slot,
  testID,
}: {
  label: string;
  value?: string;
  /** The value follows this slot of the feed. */
  slot?: string;
  testID?: string;
}): ReactElement {
  const alone = (value ?? slot) === undefined;
  return (
    <Text testID={testID} variant={alone ? 'caption' : 'hint'} tone="muted" style={useStyles().chip}>
      {alone ? label : `${label}: `}
      {slot && <LiveText inline slot={slot} variant="figure" style={styles.value} />}
      {value !== undefined && (
        <Text variant="figure" style={styles.value}>
          {value}
        </Text>
      )}
    </Text>
  );
});

const styles = StyleSheet.create({ value: { fontSize: scalable(14), lineHeight: scalable(17) } });

const useStyles = themedStyles((palette) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 4,
    backgroundColor: palette.well,
  },
}));
