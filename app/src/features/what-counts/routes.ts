import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    WhatCounts: { event?: string } | undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'WhatCounts',
    path: 'what-counts/:event?',
    title: 'What counts',
    load: async () => (await import('./what-counts-screen')).WhatCountsScreen,
  },
];
