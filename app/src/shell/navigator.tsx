import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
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
  // The tabs stay under a screen opened by its address, so that Back has somewhere to go.
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) } },
};

const Stack = createNativeStackNavigator();

export function Navigator({ onReady }: { onReady(): void }): ReactElement {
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
      onReady={onReady}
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
