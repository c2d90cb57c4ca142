import { tagName, TAGS, type Tag } from '@pfra/core/records/types';
import { altitudeRange } from '@pfra/core/standards/bands';
import type { Standards } from '@pfra/core/standards/types';
import {
  ALTITUDE_GROUPS,
  EVENT_INFO,
  EVENTS,
  SEX_NAMES,
  SEXES,
  type AltitudeGroup,
  type EventComponent,
  type EventOf,
  type Sex,
} from '@pfra/core/terms';
import type { Option } from '../controls/choices';

export const SEX_OPTIONS: Option<Sex>[] = SEXES.map((value) => ({ value, label: SEX_NAMES[value] }));

export function altitudeOptions(edition: Standards): Option<AltitudeGroup>[] {
  return ALTITUDE_GROUPS.map((value) => ({ value, label: altitudeRange(value, edition) }));
}

export const TAG_OPTIONS: Option<Tag | null>[] = [null, ...TAGS].map((value) => ({
  value,
  label: tagName(value),
}));

export function eventOptions<C extends EventComponent>(component: C): Option<EventOf<C>>[] {
  return EVENTS[component].map((value: EventOf<C>) => ({ value, label: EVENT_INFO[value].shortName }));
}
