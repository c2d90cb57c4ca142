import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    NextTest: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'NextTest',
    path: 'next-test',
    title: 'Next test',
    load: async () => (await import('./next-test-screen')).NextTestScreen,
  },
];
