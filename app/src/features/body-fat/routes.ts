import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    BodyFat: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'BodyFat',
    path: 'body-fat',
    title: 'Body fat by tape',
    load: async () => (await import('./body-fat-screen')).BodyFatScreen,
  },
];
