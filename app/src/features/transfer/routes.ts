// PLACEHOLDER for files.
import type { ScreenRoute } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Export: undefined;
    Import: undefined;
    PastTest: { id?: string } | undefined;
  }
}

export const ROUTES: ScreenRoute[] = [];
