import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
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
