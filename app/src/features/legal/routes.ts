import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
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
