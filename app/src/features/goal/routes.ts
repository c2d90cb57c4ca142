// PLACEHOLDER for coaching.
import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Goal: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [];
