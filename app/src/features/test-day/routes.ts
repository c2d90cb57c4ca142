import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    TestDay: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'TestDay',
    path: 'test-day',
    title: 'Test day',
    load: async () => (await import('./test-day-screen')).TestDayScreen,
  },
];
