// PLACEHOLDER for billing.
import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Paywall: undefined;
  }
}

export const ROUTES: ScreenRoute[] = [];
