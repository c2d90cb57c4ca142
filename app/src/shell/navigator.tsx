import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { createNativeStackNavigator } from '../platform/navigators';
import { useReducedMotion } from '../platform/reduced-motion';
import type { Routes } from '../ui/navigation/routes';
import { useTheme } from '../ui/controls/theme';
import { ScreenFrame } from './frame';
import { SCREENS } from './routes';
import { Tabs, TABS } from './tabs';

const pathsOf = (screens: { name: string; path: string }[]): Record<string, string> =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const LINKING: LinkingOptions<Pick<Routes, 'Tabs'>> = {
  prefixes: ['pfra://'],
  // The first screen need not wait for every address to be compiled.
  getStateFromPath: (path, config) =>
    path === '/'
      ? { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Calculate' }] } }] }
      : getStateFromPath(path, config),
  // The tabs stay under a screen opened by its address, so that Back has somewhere to go.
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) } },
};

const Stack = createNativeStackNavigator();

export function Navigator(): ReactElement {
  const { ground } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · PFRA Calculator` }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}>
          {SCREENS.map(({ name, title, Component }) => (
            <Stack.Screen key={name} name={name} component={Component} options={{ title }} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
