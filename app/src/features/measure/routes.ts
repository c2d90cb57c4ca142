import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Measure: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Measure',
    path: 'measure',
    title: 'How to measure',
    load: async () => (await import('./measure-screen')).MeasureScreen,
  },
];
