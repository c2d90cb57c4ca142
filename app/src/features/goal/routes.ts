import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Goal: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  { name: 'Goal', path: 'goal', title: 'Goal', load: async () => (await import('./goal-screen')).GoalScreen },
];
