import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { themedStyles } from './theme';
import { SPACE } from './tokens';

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
  return (
    <View testID={testID} style={useStyles().chip}>
      <Text variant={value === undefined ? 'caption' : 'small'} tone="muted">
        {value === undefined ? label : `${label}: `}
        {value !== undefined && <Text variant="figure">{value}</Text>}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: 4,
    backgroundColor: palette.well,
  },
}));
