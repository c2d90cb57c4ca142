import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LAYOUT } from '../controls/layout';
import { Text } from '../controls/text';
import { themedStyles } from '../controls/theme';
import { RADIUS, SPACE } from '../controls/tokens';
import { Touchable } from '../controls/touchable';

const useKeyHeight = (): number => Math.min(Math.max(useWindowDimensions().height * 0.16, 72), 150);

interface ClockKeysProps {
  label: string;
  onPress(): void;
  /** Smaller buttons, beside the large one. */
  children?: ReactNode;
}

/** A screen's footer: one button that can be hit without looking. */
export function ClockKeys({ label, onPress, children }: ClockKeysProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.keys, { minHeight: useKeyHeight() }]}>
      {children ? <View style={styles.side}>{children}</View> : null}
      <Touchable testID="clock-key" style={styles.key} onPress={onPress}>
        <Text variant="title" tone="onAccent" allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

/** Takes the whole place of the keys once a clock has stopped, so that another tap there, however late, does nothing. */
export function ClockPlaque({ title, text }: { title: string; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" testID="clock-plaque" style={[styles.plaque, { minHeight: useKeyHeight() }]}>
      <Text variant="title" style={LAYOUT.centred}>
        {title}
      </Text>
      <Text variant="small" tone="muted" style={LAYOUT.centred}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  keys: { flexDirection: 'row', gap: SPACE.sm },
  side: { gap: SPACE.sm, minWidth: 104, maxWidth: '40%' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: palette.accent,
  },
  label: { fontSize: 40, lineHeight: 48 },
  plaque: { justifyContent: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.sm },
}));
