import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Privacy: undefined;
    Terms: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Privacy',
    path: 'privacy',
    title: 'Privacy',
    load: async () => (await import('./legal-screens')).PrivacyScreen,
  },
  {
    name: 'Terms',
    path: 'terms',
    title: 'Terms of use',
    load: async () => (await import('./legal-screens')).TermsScreen,
  },
];
