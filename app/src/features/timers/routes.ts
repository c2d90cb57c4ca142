import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Timers: undefined;
    Intervals: undefined;
    Timer: { event: string };
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Timers',
    path: 'timers',
    title: 'Timers',
    load: async () => (await import('./timers-screen')).TimersScreen,
  },
  {
    name: 'Timer',
    path: 'timers/:event',
    title: 'Timer',
    load: async () => (await import('./timer-screen')).TimerScreen,
  },
  {
    name: 'Intervals',
    path: 'intervals',
    title: 'Intervals',
    load: async () => (await import('./intervals-screen')).IntervalsScreen,
  },
];
