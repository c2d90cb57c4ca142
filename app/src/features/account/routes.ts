// PLACEHOLDER for accounts.
import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Account: undefined;
    DeleteData: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [];
