// PLACEHOLDER for group.
import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Groups: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [];
