import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { showStored } from '../platform/first-paint';
import { KeyboardProvider } from '../platform/keyboard';
import { onLeave } from '../platform/leaving';
import { AppContext, type App } from '../state/app';
import { DraftForm } from '../state/draft/draft-form';
import { useDatabaseStatus } from '../state/storage/hooks';
import { ThemeProvider } from '../ui/controls/theme';
import { ToastProvider, useToast } from '../ui/controls/toast';
import { Navigator } from './navigator';
import { afterFirstScreen } from './warm-up';

/** How long the first screen waits for the profile and the draft. A stuck store must not block scoring. */
const STORE_WAIT_MS = 1500;

/** Without a first guess, nothing is drawn until a browser's safe area has been measured. */
const UNMEASURED = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

interface RootProps {
  app: App;
  /** The first screen is on the page already, so it does not wait for storage. */
  drawn?: boolean;
}

function Screens({ app, drawn }: RootProps): ReactElement | null {
  const toast = useToast();
  const opening = useDatabaseStatus() === 'opening';
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    if (!opening) return;
    const timer = setTimeout(() => setWaited(true), STORE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [opening]);
  useEffect(() => onLeave(app.database.leave), [app]);
  const waiting = opening && !waited;
  useLayoutEffect(() => {
    if (waiting) return;
    showStored();
    void afterFirstScreen(app, toast);
  }, [app, toast, waiting]);
  return waiting && !drawn ? null : <Navigator />;
}

export function Root({ app, drawn }: RootProps): ReactElement {
  return (
    <AppContext value={app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar barStyle="light-content" />
            <ToastProvider>
              <DraftForm>
                <Screens app={app} drawn={drawn} />
              </DraftForm>
            </ToastProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </AppContext>
  );
}
