import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Text } from './text';
import { themedStyles } from './theme';

/** A small fact, such as "Min: 30" or "Official". It is not a control. */
export const Chip = memo(function Chip({
  label,
  value,
  testID,
}: {
  label: string;
  value?: string;
  testID?: string;
}): ReactElement {
  const variant = value === undefined ? 'caption' : 'hint';
  return (
    <Text testID={testID} variant={variant} tone="muted" style={useStyles().chip}>
      {value === undefined ? label : `${label}: `}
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
