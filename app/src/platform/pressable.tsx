import type { ReactElement } from 'react';
import { Pressable as NativePressable, StyleSheet } from 'react-native';
import type { PressableProps } from './interfaces';

export function Pressable({ style, ...props }: PressableProps): ReactElement {
  return <NativePressable style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
