import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Heats: { groupId: string; event: 'run' | 'hamr' | 'plank' };
  }
}

export const ROUTES: ScreenRoute[] = [];
