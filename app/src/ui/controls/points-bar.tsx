import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from './theme';

interface PointsBarProps {
  /** From 0 to 1. */
  share: number;
  failed?: boolean;
  /** Shares at which to cut a notch, such as the pass line. */
  notches?: readonly number[];
}

const within = (share: number): number => Math.min(Math.max(share, 0), 1);

/** It repeats a number that stands beside it, so screen readers skip it. */
export function PointsBar({ share, failed, notches }: PointsBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, failed && styles.failed, { transform: [{ scaleX: within(share) }] }]} />
      {notches?.map((notch) => (
        <View key={notch} style={[styles.notch, { left: `${within(notch) * 100}%` }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: 1, backgroundColor: palette.line },
  fill: { height: 6, transformOrigin: 'left', backgroundColor: palette.accent },
  failed: { backgroundColor: palette.bad },
  notch: { ...StyleSheet.absoluteFill, width: 3, marginLeft: -1.5, backgroundColor: palette.panel },
}));
