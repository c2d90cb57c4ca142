import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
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
