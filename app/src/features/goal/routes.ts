import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Goal: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  { name: 'Goal', path: 'goal', title: 'Goal', load: async () => (await import('./goal-screen')).GoalScreen },
];
