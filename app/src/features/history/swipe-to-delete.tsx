import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { SIDEWAYS_DRAG } from '../../platform/pointer';
import { Icon } from '../../ui/controls/icon';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';

const STARTS_AT = 12;
const DELETES_AT = 110;

interface SwipeProps {
  /** The row is being dragged, so the press that began the drag is not a tap. */
  onDrag(): void;
  onDelete(): Promise<unknown>;
  children: ReactNode;
}

export function SwipeToDelete({ onDrag, onDelete, children }: SwipeProps): ReactElement {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [dragged, setDragged] = useState(false);
  const { panHandlers } = useMemo(() => {
    const settle = (): void => {
      offset.setValue(0);
      setDragged(false);
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        dx < -STARTS_AT && Math.abs(dx) > Math.abs(dy) * 2,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant() {
        setDragged(true);
        onDrag();
      },
      onPanResponderMove: (_event, { dx }) => offset.setValue(Math.min(dx, 0)),
      onPanResponderRelease: (_event, { dx }) => (dx < -DELETES_AT ? void onDelete().then(settle) : settle()),
      onPanResponderTerminate: settle,
    });
  }, [offset, onDrag, onDelete]);

  return (
    <View style={[styles.frame, SIDEWAYS_DRAG]} {...panHandlers}>
      {dragged && (
        <View style={styles.behind}>
          <Icon glyph={Trash} tone="panel" size={24} />
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX: offset }] }}>{children}</Animated.View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS, userSelect: 'none' },
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    backgroundColor: palette.bad,
  },
}));
