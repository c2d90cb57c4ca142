import { useNavigation, useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabName = 'Calculate' | 'Standards' | 'History' | 'Progress' | 'Settings';

/** Each screen's name and parameters. A feature adds its own in its routes.ts. */
export interface Routes {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
}

type RouteList = { [Name in keyof Routes]: Routes[Name] };

/** A screen that opens above the tabs. */
export interface ScreenRoute {
  name: keyof Routes;
  /** Its address on the web, such as "history/test/:id". */
  path: string;
  /** Its name in the browser's tab. */
  title: string;
  load(): Promise<ComponentType>;
}

export type Navigation = NativeStackNavigationProp<RouteList>;

export const useNav = (): Navigation => useNavigation<Navigation>();

export const useParams = <Name extends keyof Routes>(): Routes[Name] => useRoute().params as Routes[Name];

/** Closes every screen above the tabs and shows one of them. */
export function openTab(navigation: Navigation, screen: TabName): void {
  navigation.navigate('Tabs', { screen }, { pop: true });
}
