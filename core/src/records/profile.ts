import { isCalendarDate, type CalendarDate } from '../dates';
import { limitError, LIMITS } from '../scoring/limits';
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
import { merge } from './merge';
import { nextStamp, type Stamp } from './stamp';

/** Reserve and Guard members share one testing cycle. */
const SERVICES = ['regular', 'reserveGuard'] as const;
export type Service = (typeof SERVICES)[number];

/** Null is "not given". */
export interface Profile {
  sex: Sex | null;
  birthDate: CalendarDate | null;
  heightIn: number | null;
  chart: Chart | null;
  defaultAltitudeGroup: AltitudeGroup | null;
  strengthEvent: EventOf<'strength'> | null;
  coreEvent: EventOf<'core'> | null;
  cardioEvent: EventOf<'cardio'> | null;
  service: Service | null;
}
export type ProfileField = keyof Profile;

/** The profile as it is stored and synced. A field that was never touched is absent. */
export type StampedProfile = { [F in ProfileField]?: { value: Profile[F]; updatedAt: Stamp } };

const oneOf =
  (allowed: readonly unknown[]) =>
  (value: unknown): boolean =>
    allowed.includes(value);

// Plain checks, because the first screen reads the profile before the schema library is loaded.
const CHECKS: Record<ProfileField, (value: unknown) => boolean> = {
  sex: oneOf(SEXES),
  birthDate: (value) => typeof value === 'string' && isCalendarDate(value),
  heightIn: (value) => typeof value === 'number' && limitError(LIMITS.height, value) === null,
  chart: oneOf(CHARTS),
  defaultAltitudeGroup: oneOf(ALTITUDE_GROUPS),
  strengthEvent: oneOf(EVENTS.strength),
  coreEvent: oneOf(EVENTS.core),
  cardioEvent: oneOf(EVENTS.cardio),
  service: oneOf(SERVICES),
};

export const PROFILE_FIELDS = Object.keys(CHECKS) as ProfileField[];

export function isProfileValue(field: ProfileField, value: unknown): boolean {
  return value === null || CHECKS[field](value);
}

export function profileOf(stamped: StampedProfile): Profile {
  const valueOf = (field: ProfileField): unknown => {
    const value = stamped[field]?.value;
    return isProfileValue(field, value) ? value : null;
  };
  return Object.fromEntries(PROFILE_FIELDS.map((field) => [field, valueOf(field)])) as unknown as Profile;
}

/** Stamps the fields whose value changes, and leaves the rest as they are. */
export function changeProfile(
  stamped: StampedProfile,
  changes: Partial<Profile>,
  nowMs: number,
): StampedProfile {
  const changed = PROFILE_FIELDS.filter(
    (field) => changes[field] !== undefined && changes[field] !== (stamped[field]?.value ?? null),
  );
  const entries = changed.map((field) => [
    field,
    { value: changes[field], updatedAt: nextStamp(nowMs, stamped[field]?.updatedAt) },
  ]);
  return { ...stamped, ...Object.fromEntries(entries) };
}

/** Field by field, by the rule that merges tests. */
export function mergeProfiles(held: StampedProfile, incoming: StampedProfile): StampedProfile {
  const entries = PROFILE_FIELDS.flatMap((field) => {
    const version = incoming[field];
    return version ? [[field, merge(held[field], version)]] : [];
  });
  return { ...held, ...Object.fromEntries(entries) };
}

/** Every field emptied, and stamped so that no other device's copy comes back. */
export function blankProfile(stamped: StampedProfile, nowMs: number): StampedProfile {
  return Object.fromEntries(
    PROFILE_FIELDS.map((field) => [
      field,
      { value: null, updatedAt: nextStamp(nowMs, stamped[field]?.updatedAt) },
    ]),
  );
}
