import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { PanResponder, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { SIDEWAYS_DRAG } from '../../platform/pointer';
import { Icon } from '../../ui/controls/icon';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';

const STARTS_AT = 12;
const DELETES_AT = 110;

const ACTIONS = [{ name: 'delete', label: 'Delete test' }];

/** Props for the row's own control: an action for a phone's screen reader, and the Delete key for a browser. */
export const withoutSwiping = (onDelete: () => unknown): object => ({
  accessibilityActions: ACTIONS,
  onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
    nativeEvent.actionName === 'delete' && onDelete(),
  onKeyDown: ({ key }: { key?: string }) => key === 'Delete' && onDelete(),
});

interface SwipeProps {
  /** The row is being dragged, so the press that began the drag is not a tap. */
  onDrag(): void;
  onDelete(): Promise<unknown>;
  children: ReactNode;
}

/** The swipe itself deletes. It uncovers no button, so a stray tap after it finds none. */
export function SwipeToDelete({ onDrag, onDelete, children }: SwipeProps): ReactElement {
  const styles = useStyles();
  const [offset, setOffset] = useState(0);
  const { panHandlers } = useMemo(() => {
    const settle = (): void => setOffset(0);
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        dx < -STARTS_AT && Math.abs(dx) > Math.abs(dy) * 2,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: onDrag,
      onPanResponderMove: (_event, { dx }) => setOffset(Math.min(dx, 0)),
      onPanResponderRelease: (_event, { dx }) => (dx < -DELETES_AT ? void onDelete().then(settle) : settle()),
      onPanResponderTerminate: settle,
    });
  }, [onDrag, onDelete]);

  return (
    <View style={[styles.frame, offset < 0 && styles.clipped, SIDEWAYS_DRAG]} {...panHandlers}>
      {offset < 0 && (
        <View style={styles.behind}>
          <Icon glyph={Trash} tone="panel" size={24} />
        </View>
      )}
      <View style={offset < 0 && { transform: [{ translateX: offset }] }}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { marginTop: SPACE.xs, userSelect: 'none' },
  // Only while dragged, since it would also cut off the row's focus ring.
  clipped: { overflow: 'hidden', borderRadius: RADIUS },
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    backgroundColor: palette.bad,
  },
}));
