// A browser makes no click of a touch that overlaps another, so a finger presses as it lifts.
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TapPadProps } from './interfaces';
import { Pressable } from './pressable.web';

/** A lone finger's click follows its lifting within this time. */
const CLICK_MS = 400;

export const TapPads = ({ children }: { children: ReactNode }): ReactNode => children;

export function TapPad({ fills, style, onPress, ...face }: TapPadProps): ReactElement {
  const liftedMs = useRef(-Infinity);
  return (
    <Pressable
      role="button"
      style={[fills && styles.fills, style]}
      onPointerUp={({ nativeEvent, timeStamp }) => {
        if (nativeEvent.pointerType !== 'touch') return;
        liftedMs.current = timeStamp;
        onPress();
      }}
      onPress={({ timeStamp }) => timeStamp - liftedMs.current > CLICK_MS && onPress()}
      {...face}
    />
  );
}

const styles = StyleSheet.create({ fills: { flex: 1 } });
