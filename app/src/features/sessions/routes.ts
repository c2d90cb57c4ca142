import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Sessions: undefined;
    Session: { id: string };
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Sessions',
    path: 'sessions',
    title: 'Sessions',
    load: async () => (await import('./sessions-screen')).SessionsScreen,
  },
  {
    name: 'Session',
    path: 'sessions/:id',
    title: 'Session',
    load: async () => (await import('./session-screen')).SessionScreen,
  },
];
