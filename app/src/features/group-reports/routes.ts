import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    GroupSummary: { groupId: string };
    GroupExport: { groupId: string };
    MemberSlip: { groupId: string; memberId: string };
  }
}

export const ROUTES: ScreenRoute[] = [];
