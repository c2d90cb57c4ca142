import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    HandOver: { groupId: string };
    TakeBack: { groupId: string };
    Receive: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'HandOver',
    path: 'groups/:groupId/hand-over',
    title: 'Two phones',
    load: async () => (await import('./hand-over-screen')).HandOverScreen,
  },
  {
    name: 'TakeBack',
    path: 'groups/:groupId/receive',
    title: 'Receive',
    load: async () => (await import('./receive-screen')).TakeBackScreen,
  },
  {
    name: 'Receive',
    path: 'receive',
    title: 'Receive',
    load: async () => (await import('./receive-screen')).ReceiveScreen,
  },
];
