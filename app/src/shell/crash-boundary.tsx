import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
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
  function leave(): void {
    openTab(navigation, 'Calculate');
    onReset();
  }
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon={TriangleAlert}
        title="This screen stopped working"
        text={`${error instanceof LoadFailure ? 'It could not be loaded. Check the connection, then try again. ' : ''}Your saved tests are safe.`}
      />
      <Button kind="primary" label="Back to Calculate" onPress={leave} />
      <Button label="Try again" onPress={() => reloadApp() || onReset()} />
      <Button label="Export my tests" busy={send.busy} onPress={send.run} />
      {send.error && <Notice kind="error" text={send.error} />}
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
