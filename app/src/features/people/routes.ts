import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    People: undefined;
    Person: { personId: string };
  }
}

export const ROUTES: ScreenRoute[] = [];
