import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LAYOUT } from '../controls/layout';
import { Text } from '../controls/text';
import { PAGE_WIDTH, RADIUS, SLAB, SPACE, type Tone } from '../controls/tokens';

export interface Face {
  /** What is being timed now: "Lap 3 of 8". */
  above?: string;
  figure: string;
  /** The second thing to read from a distance: "4 s ahead". */
  headline?: string;
  tone?: Tone;
  line?: string;
  /** How much is done, from 0 to 1. */
  done?: number;
}

/** `elapsedMs` is negative. */
export const countInFace = (elapsedMs: number): Face => ({
  above: 'Get ready',
  figure: String(Math.ceil(-elapsedMs / 1000)),
});

export const SILENCED = 'Tap the clock to hear the beeps again.';

/** The width of a numeral, as a share of its size. */
const NUMERAL = 0.6;

/** A clock's figures, on the slab. With `full` they are as large as the window allows; `compact` leaves it to others. */
export function ClockFace({
  above,
  figure,
  headline,
  tone,
  line,
  done,
  full,
  compact,
}: Face & { full?: boolean; compact?: boolean }): ReactElement {
  const { width, height } = useWindowDimensions();
  const room = Math.min(width, PAGE_WIDTH.wide) - SPACE.lg;
  const fitted = (text: string, most: number): { fontSize: number; lineHeight: number } => {
    const fontSize = Math.floor(Math.min(room / (text.length * NUMERAL), most));
    return { fontSize, lineHeight: Math.ceil(fontSize * 1.1) };
  };
  return (
    <View role="timer" style={[styles.face, full && styles.full]}>
      {above ? (
        <Text variant="title" testID="clock-above" style={[LAYOUT.centred, full && styles.large]}>
          {above}
        </Text>
      ) : null}
      <Text
        variant="display"
        tone="accentText"
        testID="clock"
        style={[LAYOUT.centred, fitted(figure, height * (full ? 0.32 : compact ? 0.06 : 0.1))]}
      >
        {figure}
      </Text>
      {done !== undefined && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${Math.min(Math.max(done, 0), 1) * 100}%` }]} />
        </View>
      )}
      {headline ? (
        <Text
          variant={full ? 'display' : 'title'}
          tone={tone}
          testID="clock-headline"
          style={[LAYOUT.centred, full && [styles.headline, fitted(headline, height * 0.07)]]}
        >
          {headline}
        </Text>
      ) : null}
      {line ? (
        <Text variant={full ? 'title' : 'small'} tone="muted" testID="clock-line" style={LAYOUT.centred}>
          {line}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACE.xs },
  full: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
  large: { fontSize: 32, lineHeight: 38 },
  headline: { letterSpacing: -1 },
  track: { height: 14, marginHorizontal: SPACE.sm, borderRadius: RADIUS, backgroundColor: SLAB.line },
  fill: { height: 14, borderRadius: RADIUS, backgroundColor: SLAB.accent },
});
