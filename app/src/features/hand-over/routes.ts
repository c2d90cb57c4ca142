import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    HandOver: { groupId: string };
    Receive: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [];
