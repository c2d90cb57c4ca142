import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Export: undefined;
    Import: undefined;
    /** With an id, it corrects that test. */
    PastTest: { id?: string } | undefined;
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Export',
    path: 'export',
    title: 'Export',
    load: async () => (await import('./export-screen')).ExportScreen,
  },
  {
    name: 'Import',
    path: 'import',
    title: 'Import',
    load: async () => (await import('./import-screen')).ImportScreen,
  },
  {
    name: 'PastTest',
    path: 'past-test',
    title: 'Past test',
    load: async () => (await import('./past-test-screen')).PastTestScreen,
  },
];
