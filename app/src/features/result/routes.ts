import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Result: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Result',
    path: 'result',
    title: 'Result',
    load: async () => (await import('./result-screen')).ResultScreen,
  },
];
