// React Native's own buttons share one responder, so a second finger would be dropped.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView, RectButton } from 'react-native-gesture-handler';
import type { TapPadProps } from './interfaces';

/** It shows on a light tile and on a dark one. */
const PRESSED = '#80808066';

export function TapPads({ children }: { children: ReactNode }): ReactElement {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

export function TapPad({ fills, style, onPress, ...face }: TapPadProps): ReactElement {
  return (
    <RectButton
      exclusive={false}
      underlayColor={PRESSED}
      activeOpacity={1}
      rippleColor={PRESSED}
      style={fills && styles.fills}
      onPress={() => onPress()}
    >
      <View accessible role="button" style={[styles.face, style]} {...face} />
    </RectButton>
  );
}

const styles = StyleSheet.create({ fills: { flex: 1 }, face: { flexGrow: 1 } });
