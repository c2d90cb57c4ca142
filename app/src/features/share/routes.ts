import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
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
