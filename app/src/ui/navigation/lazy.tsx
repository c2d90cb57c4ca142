import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Loading } from '../controls/empty-state';
import { Screen } from './screen';

export interface Lazy<P = object> {
  (props: P): ReactElement;
  preload(): Promise<void>;
}

/**
 * A component whose code loads when it is first wanted. `Meanwhile` stands in for it, and is told if the load
 * fails. React.lazy would hold its fallback for 300 ms.
 */
export function lazy<P extends object>(
  load: () => Promise<ComponentType<P>>,
  Meanwhile: ComponentType<P & { error?: unknown }>,
): Lazy<P> {
  let Loaded: ComponentType<P> | undefined;
  const preload = async (): Promise<void> => {
    Loaded ??= await load();
  };

  function Part(props: P): ReactElement {
    const [outcome, setOutcome] = useState<{ error?: unknown }>({});
    const waiting = !Loaded;
    useEffect(() => {
      if (waiting)
        preload().then(
          () => setOutcome({}),
          (error: unknown) => setOutcome({ error }),
        );
    }, [waiting]);
    return Loaded ? <Loaded {...props} /> : <Meanwhile {...props} {...outcome} />;
  }
  return Object.assign(Part, { preload });
}

export class LoadFailure extends Error {}

function LoadingScreen({ error }: { error?: unknown }): ReactElement {
  if (error) throw new LoadFailure('A screen’s code could not be loaded', { cause: error });
  return (
    <Screen title="Loading">
      <Loading />
    </Screen>
  );
}

export const lazyScreen = (load: () => Promise<ComponentType>): Lazy => lazy(load, LoadingScreen);
