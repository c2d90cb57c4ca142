import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Component, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { isOnline } from '../platform/network';
import { reloadApp } from '../platform/updates';
import { useApp } from '../state/app';
import { Button } from '../ui/controls/button';
import { EmptyState } from '../ui/controls/empty-state';
import { openTab, useNav } from '../ui/navigation/routes';
import { Notice } from '../ui/controls/notice';
import { LoadFailure } from '../ui/navigation/lazy';
import { Screen } from '../ui/navigation/screen';
import { useAction } from '../ui/controls/use-action';

function Crashed({ error, onReset }: { error: unknown; onReset(): void }): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const send = useAction(async () =>
    (await import('../state/tests/transfer')).exportAll(app, { format: 'json' }),
  );
  const unloaded = error instanceof LoadFailure;
  const [offline, setOffline] = useState(false);
  useEffect(() => {
    if (unloaded) void isOnline().then((online) => setOffline(!online));
  }, [unloaded]);
  const retry = useAction(async () => {
    // The app is not all on this device, so a reload would put the browser's error page in its place.
    if (unloaded && !(await isOnline())) throw new Error('There is still no connection.');
    if (!reloadApp()) onReset();
  });
  const failure = retry.error ?? send.error;
  function leave(): void {
    openTab(navigation, 'Calculate');
    onReset();
  }
  return (
    <Screen title={offline ? 'No connection' : 'Something went wrong'}>
      <EmptyState
        icon={offline ? WifiOff : TriangleAlert}
        title={unloaded ? 'This screen could not be loaded' : 'This screen stopped working'}
        text={`${unloaded ? 'Check the connection, then try again. ' : ''}Your saved tests are safe.`}
      />
      <Button kind="primary" label="Back to Calculate" onPress={leave} />
      <Button label="Try again" onPress={retry.run} />
      <Button label="Export my tests" busy={send.busy} onPress={send.run} />
      {failure && <Notice kind="error" text={failure} />}
    </Screen>
  );
}

interface Crash {
  crashed: boolean;
  error?: unknown;
}

/** Keeps a crash to the screen that it happened in. */
export class CrashBoundary extends Component<{ children: ReactNode }, Crash> {
  override state: Crash = { crashed: false };

  static getDerivedStateFromError(error: unknown): Crash {
    return { crashed: true, error };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed error={this.state.error} onReset={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
