import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Paywall: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Paywall',
    path: 'subscription',
    title: 'Subscription',
    load: async () => (await import('./paywall-screen')).PaywallScreen,
  },
];
