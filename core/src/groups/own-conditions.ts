import { formatDate } from '../dates';
import { altitudeRange } from '../standards/bands';
import type { Group, ScoredMember } from './group';

/** "Own altitude: 6,600 ft and up": what scores a member differently from their group. Empty for most. */
export function ownConditions(
  group: Pick<Group, 'date' | 'altitudeGroup'>,
  { input: { altitudeGroup, edition }, date }: ScoredMember,
): string {
  return [
    altitudeGroup !== group.altitudeGroup && `Own altitude: ${altitudeRange(altitudeGroup, edition)}`,
    date !== group.date && `Own date: ${formatDate(date)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
