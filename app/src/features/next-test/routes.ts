// PLACEHOLDER for coaching.
import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    NextTest: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [];
