import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    /** A saved test, or without an id the test on Calculate. */
    Share: { id?: string } | undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Share',
    path: 'share',
    title: 'Share card',
    load: async () => (await import('./share-screen')).ShareScreen,
  },
];
