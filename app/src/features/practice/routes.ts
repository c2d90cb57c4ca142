import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Practice: undefined;
    /** With an `id` it corrects that entry. */
    LogPractice: { exercise?: string; id?: string } | undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Practice',
    path: 'practice',
    title: 'Practice log',
    load: async () => (await import('./practice-screen')).PracticeScreen,
  },
  {
    name: 'LogPractice',
    path: 'practice/log',
    title: 'Log practice',
    load: async () => (await import('./log-screen')).LogScreen,
  },
];
