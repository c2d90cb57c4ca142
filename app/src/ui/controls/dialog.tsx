import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrowserBack } from '../../platform/browser-back';
import { FormScrollView, KeyboardFrame, useKeyboardAway } from '../../platform/keyboard';
import { IconButton } from './button';
import { LAYOUT, Row } from './layout';
import { Heading } from './text';
import { themedStyles, useIsWide } from './theme';
import { RADIUS, SCRIM, SPACE } from './tokens';

interface DialogProps {
  title: string;
  onClose(): void;
  /** Something is under way that closing would not stop, so closing is not offered. */
  locked?: boolean;
  children: ReactNode;
}

/** A sheet at the foot of a phone, and a box in the middle of a wide window. It is open while it is mounted. */
export function Dialog({ title, onClose, locked, children }: DialogProps): ReactElement {
  const close = (): void => (locked ? undefined : onClose());
  useBrowserBack(close);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  useKeyboardAway();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardFrame
        spare={bottom}
        style={[styles.scrim, wide && styles.centred, { paddingTop: top + SPACE.xl }]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Pressable tabIndex={-1} style={LAYOUT.fill} onPress={close} />
        </View>
        <View style={[styles.sheet, wide && styles.box, { paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <Heading variant="title" style={LAYOUT.fill}>
              {title}
            </Heading>
            <IconButton label="Close" icon={X} disabled={locked} onPress={close} />
          </Row>
          <FormScrollView contentContainerStyle={styles.body}>{children}</FormScrollView>
        </View>
      </KeyboardFrame>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: SCRIM },
  centred: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: RADIUS * 2,
    borderTopRightRadius: RADIUS * 2,
    backgroundColor: palette.panel,
  },
  box: { borderRadius: RADIUS * 2 },
  header: { padding: SPACE.sm, paddingLeft: SPACE.lg },
  body: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
}));
