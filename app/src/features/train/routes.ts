import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Train: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Train',
    path: 'train',
    title: 'Train',
    load: async () => (await import('./train-screen')).TrainScreen,
  },
];
