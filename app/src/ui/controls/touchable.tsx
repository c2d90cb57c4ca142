import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressOnSpace } from '../../platform/pointer';
import { createTapGuard } from '../../platform/second-tap';
import { TOUCH } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Quick taps on it all count, as on Back. */
  repeats?: boolean;
  onPress(): void;
}

const counts = createTapGuard(20, 400);

/**
 * The base of every control: large enough for a thumb, and visibly pressed. The second half of a double tap does
 * nothing, whatever has come under the finger meanwhile.
 */
export function Touchable({
  role = 'button',
  style,
  repeats,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={(event) => (repeats || counts(event)) && onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...(role !== 'button' && pressOnSpace(onPress))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
