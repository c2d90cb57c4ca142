import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Loading } from '../ui/controls/empty-state';
import { Screen } from '../ui/navigation/screen';

export interface LazyScreen {
  (): ReactElement;
  preload(): Promise<void>;
}

/** A screen whose code loads when it is first wanted. React.lazy would hold its fallback for 300 ms. */
export function lazyScreen(load: () => Promise<ComponentType>): LazyScreen {
  let Loaded: ComponentType | undefined;
  const preload = async (): Promise<void> => {
    Loaded ??= await load();
  };

  function Lazy(): ReactElement {
    const [outcome, setOutcome] = useState<{ error?: unknown }>({});
    const waiting = !Loaded;
    useEffect(() => {
      if (waiting)
        preload().then(
          () => setOutcome({}),
          (error: unknown) => setOutcome({ error }),
        );
    }, [waiting]);
    if (outcome.error) throw outcome.error;
    return Loaded ? (
      <Loaded />
    ) : (
      <Screen title="Loading">
        <Loading />
      </Screen>
    );
  }
  return Object.assign(Lazy, { preload });
}
