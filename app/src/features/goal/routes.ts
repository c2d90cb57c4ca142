import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    /** With `from`, it plans from the test on Calculate. Otherwise from the member's latest results. */
    Goal: { from?: 'form' } | undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  { name: 'Goal', path: 'goal', title: 'Goal', load: async () => (await import('./goal-screen')).GoalScreen },
];
