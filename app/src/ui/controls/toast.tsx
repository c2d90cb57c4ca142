import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Announcer } from '../../platform/announcer';
import { KeyboardRider } from '../../platform/keyboard';
import { Button } from './button';
import { LAYOUT, Row } from './layout';
import { Text } from './text';
import { OnSlab } from './theme';
import { RADIUS, SLAB, SPACE } from './tokens';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  /** Is given the function that takes the message away early. */
  until?(withdraw: () => void): void;
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Shows a short message near the foot of the screen. A new one replaces the last. */
export const useToast = (): ((toast: Toast) => void) => useContext(ToastContext);

const SHOWN_MS = { plain: 3500, withAction: 10_000 };
/** It stands clear of the tab bar, which the keyboard covers, and of a main button above either. */
const CLEAR_OF = { tabBar: 64, button: 84 };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const spare = useSafeAreaInsets().bottom + CLEAR_OF.tabBar;
  useEffect(() => {
    if (!toast) return;
    toast.until?.(() => setToast((shown) => (shown === toast ? null : shown)));
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <Announcer message={toast?.message ?? ''} />
      {toast && (
        <KeyboardRider
          role="region"
          aria-label="Message"
          spare={spare}
          style={[styles.dock, { bottom: spare + CLEAR_OF.button }]}
        >
          <OnSlab>
            <Row gap="lg" testID="toast" style={styles.toast}>
              <Text variant="small" style={[LAYOUT.grow, styles.untouchable]}>
                {toast.message}
              </Text>
              {toast.action && (
                <Button
                  kind="link"
                  label={toast.action.label}
                  onPress={() => {
                    setToast(null);
                    toast.action?.onPress();
                  }}
                />
              )}
            </Row>
          </OnSlab>
        </KeyboardRider>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    pointerEvents: 'box-none',
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: SLAB.outline,
    backgroundColor: SLAB.well,
  },
  untouchable: { pointerEvents: 'none' },
});
