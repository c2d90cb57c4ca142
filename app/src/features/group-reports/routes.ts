import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    GroupSummary: { groupId: string };
    GroupExport: { groupId: string };
    MemberSlip: { groupId: string; memberId: string };
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'GroupSummary',
    path: 'groups/:groupId/summary',
    title: 'Summary',
    load: async () => (await import('./summary-screen')).GroupSummaryScreen,
  },
  {
    name: 'GroupExport',
    path: 'groups/:groupId/export',
    title: 'Print and export',
    load: async () => (await import('./export-screen')).GroupExportScreen,
  },
  {
    name: 'MemberSlip',
    path: 'groups/:groupId/member/:memberId/slip',
    title: 'Private result',
    load: async () => (await import('./slip-screen')).MemberSlipScreen,
  },
];
