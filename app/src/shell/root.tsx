import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '../platform/keyboard';
import { onLeave } from '../platform/leaving';
import { AppContext, type App } from '../state/app';
import { isPro } from '../state/account/entitlement';
import { useDatabaseStatus } from '../state/storage/hooks';
import { ThemeProvider } from '../ui/controls/theme';
import { ToastProvider, useToast, type Toast } from '../ui/controls/toast';
import { Navigator } from './navigator';
import { SCREENS } from './routes';
import { tabScreens } from './tabs';

/** How long the first screen waits for the profile and the draft. A stuck store must not block scoring. */
const STORE_WAIT_MS = 1500;

async function afterFirstScreen(app: App, toast: (toast: Toast) => void): Promise<void> {
  void (await import('./background')).startBackground(app, toast);
  const results = SCREENS.filter(({ name }) => name === 'Result' || name === 'SavedTest').map(
    ({ Component }) => Component,
  );
  // A screen that cannot load now says so when it is opened.
  for (const screen of [...results, ...tabScreens(isPro(app))]) await screen.preload().catch(() => undefined);
}

function Screens({ app }: { app: App }): ReactElement | null {
  const toast = useToast();
  const opening = useDatabaseStatus() === 'opening';
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    if (!opening) return;
    const timer = setTimeout(() => setWaited(true), STORE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [opening]);
  useEffect(() => onLeave(app.database.leave), [app]);
  return opening && !waited ? null : <Navigator onReady={() => void afterFirstScreen(app, toast)} />;
}

export function Root({ app }: { app: App }): ReactElement {
  return (
    <AppContext value={app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar barStyle="light-content" />
            <ToastProvider>
              <Screens app={app} />
            </ToastProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </AppContext>
  );
}
