// The same routers with plain elements for a view. The libraries' own views are for native transitions and
// headers, which a browser does not use, and they would be a fifth of the first load.
import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
} from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HoldingStackRouter, useHeldEntry } from './held-entry';
import { whenQuiet } from './quiet.web';

interface StagesProps {
  state: NavigationState;
  descriptors: Record<string, { render(): ReactNode }>;
  ahead?: boolean;
}

/** Counts the screens, up to `most`, that have been made ahead: one at a time, between keys, and in slices. */
function useMadeAhead(most: number): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count < most) void whenQuiet().then(() => startTransition(() => setCount(count + 1)));
  }, [count, most]);
  return count;
}

/** Asking for a size has the browser lay a hidden screen out now, and not when it is shown. */
const layOut = (stage: HTMLElement | null): void =>
  void (stage?.ariaHidden === 'true' && stage.firstElementChild?.clientHeight);

/** A screen is made when it is first shown, or ahead. Afterwards it keeps its state and its layout while out of view. */
function Stages({ state, descriptors, ahead }: StagesProps): ReactElement {
  const [shown] = useState(() => new Set<string>());
  const made = useMadeAhead(ahead ? state.routes.length : 0);
  return (
    <div className="stages">
      {state.routes.map(({ key }, index) => {
        const current = index === state.index;
        if (current) shown.add(key);
        return (
          (shown.has(key) || index < made) && (
            <div key={key} ref={layOut} className="stage" aria-hidden={!current}>
              {descriptors[key]?.render()}
            </div>
          )
        );
      })}
    </div>
  );
}

function StackNavigator(props: Parameters<typeof useNavigationBuilder>[1]): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    HoldingStackRouter,
    props,
  );
  useHeldEntry(state, navigation.dispatch);
  return (
    <NavigationContent>
      <Stages state={state} descriptors={descriptors} />
    </NavigationContent>
  );
}

function TabNavigator({
  tabBar,
  ...props
}: Parameters<typeof useNavigationBuilder>[1] & { tabBar(props: object): ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const insets = useSafeAreaInsets();
  const { tabBarPosition, lazy } = props.screenOptions as { tabBarPosition?: string; lazy?: boolean };
  const atSide = tabBarPosition === 'left';
  return (
    <NavigationContent>
      <div className="tabs" style={{ flexDirection: atSide ? 'row-reverse' : 'column' }}>
        <Stages state={state} descriptors={descriptors} ahead={lazy === false} />
        {tabBar({ state, navigation, insets })}
      </div>
    </NavigationContent>
  );
}

export const createNativeStackNavigator = createNavigatorFactory(StackNavigator);
export const createBottomTabNavigator = createNavigatorFactory(TabNavigator);
