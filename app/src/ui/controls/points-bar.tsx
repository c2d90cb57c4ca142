import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveView } from './live';
import { themedStyles } from './theme';

interface PointsBarProps {
  /** From 0 to 1. */
  share: number;
  failed?: boolean;
  /** Shares at which to cut a notch, such as the pass line. */
  notches?: readonly number[];
}

const within = (share: number): number => Math.min(Math.max(share, 0), 1);

type Notches = Pick<PointsBarProps, 'notches'>;

/** It repeats a number that stands beside it, so screen readers skip it. */
function Track({ notches, children }: Notches & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {children}
      {notches?.map((notch) => (
        <View key={notch} style={[styles.notch, { left: `${within(notch) * 100}%` }]} />
      ))}
    </View>
  );
}

export function PointsBar({ share, failed, notches }: PointsBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Track notches={notches}>
      <View style={[styles.fill, failed && styles.failed, { transform: [{ scaleX: within(share) }] }]} />
    </Track>
  );
}

/** A bar that follows a slot of the feed. */
export function LiveBar({ slot, notches }: Notches & { slot: string }): ReactElement {
  return (
    <Track notches={notches}>
      <LiveView slot={slot} style={useStyles().fill} />
    </Track>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { position: 'relative', height: 6, borderRadius: 1, backgroundColor: palette.line },
  fill: { height: 6, transformOrigin: 'left', backgroundColor: palette.accent },
  failed: { backgroundColor: palette.bad },
  notch: { ...StyleSheet.absoluteFill, width: 3, marginLeft: -1.5, backgroundColor: palette.panel },
}));
