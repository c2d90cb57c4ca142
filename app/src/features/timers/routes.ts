import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Timers: undefined;
    Timer: { event: string };
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Timers',
    path: 'timers',
    title: 'Train',
    load: async () => (await import('./timers-screen')).TimersScreen,
  },
  {
    name: 'Timer',
    path: 'timers/:event',
    title: 'Practice timer',
    load: async () => (await import('./timer-screen')).TimerScreen,
  },
];
