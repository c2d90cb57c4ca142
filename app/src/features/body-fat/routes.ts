import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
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
