// The same routers with plain elements for a view. The libraries' own views are for native transitions and
// headers, which a browser does not use, and they would be a fifth of the first load.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface StagesProps {
  state: NavigationState;
  descriptors: Record<string, { render(): ReactNode }>;
}

/** A screen is made when it is first shown. Afterwards it keeps its state and its layout while out of view. */
function Stages({ state, descriptors }: StagesProps): ReactElement {
  const [shown] = useState(() => new Set<string>());
  return (
    <div className="stages">
      {state.routes.map(({ key }, index) => {
        const current = index === state.index;
        if (current) shown.add(key);
        return (
          shown.has(key) && (
            <div key={key} className="stage" aria-hidden={!current}>
              {descriptors[key]?.render()}
            </div>
          )
        );
      })}
    </div>
  );
}

function StackNavigator(props: Parameters<typeof useNavigationBuilder>[1]): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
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
  const atSide = (props.screenOptions as { tabBarPosition?: string }).tabBarPosition === 'left';
  return (
    <NavigationContent>
      <div className="tabs" style={{ flexDirection: atSide ? 'row-reverse' : 'column' }}>
        <Stages state={state} descriptors={descriptors} />
        {tabBar({ state, navigation, insets })}
      </div>
    </NavigationContent>
  );
}

export const createNativeStackNavigator = createNavigatorFactory(StackNavigator);
export const createBottomTabNavigator = createNavigatorFactory(TabNavigator);
