// PLACEHOLDER for coaching.
import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    BodyFat: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [];
