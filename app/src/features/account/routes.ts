import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Account: undefined;
    DeleteData: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Account',
    path: 'account',
    title: 'Account',
    load: async () => (await import('./account-screen')).AccountScreen,
  },
  {
    name: 'DeleteData',
    path: 'delete-data',
    title: 'Delete all data',
    load: async () => (await import('./delete-data-screen')).DeleteDataScreen,
  },
];
