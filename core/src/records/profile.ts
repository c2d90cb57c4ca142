import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import { LIMITS } from '../scoring/limits';
import {
  ALTITUDE_GROUPS,
  CHARTS,
  EVENTS,
  SEXES,
  type AltitudeGroup,
  type Chart,
  type EventOf,
  type Sex,
} from '../terms';
import type { Kind } from './kind';

/** Reserve and Guard members share one testing cycle. */
export const SERVICES = ['regular', 'reserveGuard'] as const;
export type Service = (typeof SERVICES)[number];
export const SERVICE_NAMES: Record<Service, string> = {
  regular: 'Regular',
  reserveGuard: 'Reserve or Guard',
};

/** It holds only what the member gave. */
export interface Profile {
  sex?: Sex;
  birthDate?: CalendarDate;
  heightIn?: number;
  chart?: Chart;
  defaultAltitudeGroup?: AltitudeGroup;
  strengthEvent?: EventOf<'strength'>;
  coreEvent?: EventOf<'core'>;
  cardioEvent?: EventOf<'cardio'>;
  service?: Service;
}

export const PROFILE: Kind<Profile> = {
  name: 'profile',
  synced: true,
  single: true,
  fields: {
    sex: z.enum(SEXES),
    birthDate: z.iso.date(),
    heightIn: z.number().check(z.gte(LIMITS.height.min), z.lte(LIMITS.height.max)),
    chart: z.enum(CHARTS),
    defaultAltitudeGroup: z.literal(ALTITUDE_GROUPS),
    strengthEvent: z.enum(EVENTS.strength),
    coreEvent: z.enum(EVENTS.core),
    cardioEvent: z.enum(EVENTS.cardio),
    service: z.enum(SERVICES),
  },
};
