import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    SavedTest: { id: string };
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'SavedTest',
    path: 'history/test/:id',
    title: 'Saved test',
    load: async () => (await import('./saved-test-screen')).SavedTestScreen,
  },
];
