import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    BodyFat: undefined;
    MemberBodyFat: { groupId: string; memberId: string };
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'BodyFat',
    path: 'body-fat',
    title: 'Body fat by tape',
    load: async () => (await import('./body-fat-screen')).BodyFatScreen,
  },
  {
    name: 'MemberBodyFat',
    path: 'groups/:groupId/member/:memberId/tape',
    title: 'Body fat by tape',
    load: async () => (await import('./member-body-fat-screen')).MemberBodyFatScreen,
  },
];
