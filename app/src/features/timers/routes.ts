import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Practice: undefined;
    Timer: { event: string };
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Practice',
    path: 'practice',
    title: 'Train',
    load: async () => (await import('./timers-screen')).TimersScreen,
  },
  {
    name: 'Timer',
    path: 'practice/:event',
    title: 'Practice timer',
    load: async () => (await import('./timer-screen')).TimerScreen,
  },
];
