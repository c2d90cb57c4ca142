import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    SavedTest: { id: string; fresh?: boolean };
    SafeCopy: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'SavedTest',
    path: 'history/test/:id',
    title: 'Saved test',
    load: async () => (await import('./saved-test-screen')).SavedTestScreen,
  },
  {
    name: 'SafeCopy',
    path: 'safe-copy',
    title: 'Safe copy',
    load: async () => (await import('./safe-copy')).SafeCopyScreen,
  },
];
