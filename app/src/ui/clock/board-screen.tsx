import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { OnSlab } from '../controls/theme';
import { RADIUS, SLAB, SPACE } from '../controls/tokens';
import { Screen, type ScreenProps } from '../navigation/screen';

const PINNED_FROM = 700;

/** A screen with a tall board. In a short window the board scrolls away, or it would leave no room for the rest. */
export function BoardScreen({ board, children, ...props }: ScreenProps): ReactElement {
  const pinned = useWindowDimensions().height >= PINNED_FROM;
  return (
    <Screen {...props} board={pinned && board}>
      {!pinned && (
        <OnSlab>
          <View style={styles.board}>{board}</View>
        </OnSlab>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { padding: SPACE.sm, borderRadius: RADIUS, backgroundColor: SLAB.ground },
});
