import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PressableProps } from '../../platform/interfaces';
import { Pressable } from '../../platform/pressable';
import { createTapGuard } from '../../platform/second-tap';
import { TOUCH } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** Quick taps on it all count, as on Back. */
  repeats?: boolean;
  onPress(): void;
}

const counts = createTapGuard(20, 500);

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
      style={[styles.target, style, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  disabled: { opacity: 0.45 },
});
