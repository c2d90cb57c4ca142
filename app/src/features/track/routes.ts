import type { HeatEvent } from '@pfra/core/groups/heat';
import type { ScreenRoute } from '../../ui/navigation/routes';

export interface HeatParams {
  groupId: string;
  event: HeatEvent;
  /** The heat's number. */
  heat: string;
}

declare module '../../ui/navigation/routes' {
  interface Routes {
    /** The latest heat. */
    Heats: { groupId: string; event: HeatEvent };
    Heat: HeatParams;
    HeatLineUp: HeatParams;
    HeatLog: HeatParams;
  }
}

const loadHeat: ScreenRoute['load'] = async () => (await import('./heat-screen')).HeatScreen;

export const ROUTES: ScreenRoute[] = [
  { name: 'Heats', path: 'groups/:groupId/heats/:event', title: 'Heats', load: loadHeat },
  { name: 'Heat', path: 'groups/:groupId/heats/:event/:heat', title: 'Heat', load: loadHeat },
  {
    name: 'HeatLineUp',
    path: 'groups/:groupId/heats/:event/:heat/line-up',
    title: 'Set up a heat',
    load: async () => (await import('./line-up-screen')).LineUpScreen,
  },
  {
    name: 'HeatLog',
    path: 'groups/:groupId/heats/:event/:heat/log',
    title: 'Tap log',
    load: async () => (await import('./log-screen')).LogScreen,
  },
];
