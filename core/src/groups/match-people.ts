import { dayNumber, type CalendarDate } from '../dates';
import { groupBy } from '../group-by';
import type { PersonFields } from './kinds';
import { flightName, isFullName, nameKey, rankOf } from './names';

/** What tells namesakes apart. Each is undefined where it is not given. */
interface Traits {
  sex?: string;
  birthDate?: CalendarDate;
  born?: number;
  height?: number;
  rank?: string;
  flight?: string;
  fullName: boolean;
}

const inYears = (date: CalendarDate): number => dayNumber(date) / 365.25;
const plain = (text?: string): string | undefined => text?.trim().toLowerCase() || undefined;

/** In years. For a stated age it is the middle of the twelve months in which they may have been born. */
export const bornOf = ({ birthDate, statedAge }: PersonFields): number | undefined =>
  birthDate ? inYears(birthDate) : statedAge && inYears(statedAge.on) - statedAge.years - 0.5;

/** Two figures of `bornOf` that are further apart are not one person's. */
export const SAME_AGE_YEARS = 0.999;

function traitsOf(person: PersonFields): Traits {
  const { name, sex, birthDate, height, flight } = person;
  return {
    sex,
    birthDate,
    born: bornOf(person),
    height: parseFloat(height ?? '') || undefined,
    rank: plain(rankOf(person)),
    flight: plain(flightName(flight)),
    fullName: isFullName(name),
  };
}

const FIT = { none: 0, changed: 1, unchanged: 2, sameBirthDate: 3 };

const differ = <T>(a?: T, b?: T): boolean => a !== undefined && b !== undefined && a !== b;
const gap = (a?: number, b?: number): number => (a === undefined || b === undefined ? 0 : Math.abs(a - b));

/** How well two of one name fit. An age in an old sheet may be a year behind, and a height is measured anew. */
function fitOf(a: Traits, b: Traits): number {
  if (differ(a.sex, b.sex) || differ(a.birthDate, b.birthDate)) return FIT.none;
  if (a.birthDate && b.birthDate) return FIT.sameBirthDate;
  const [years, inches] = [gap(a.born, b.born), gap(a.height, b.height)];
  if (years > 1.5 || inches > 2) return FIT.none;
  const sameAge = a.born !== undefined && b.born !== undefined && years < 1;
  if (differ(a.flight, b.flight)) return sameAge && a.fullName ? FIT.changed : FIT.none;
  if (differ(a.rank, b.rank)) return sameAge ? FIT.changed : FIT.none;
  return years > SAME_AGE_YEARS || inches > 0.5 ? FIT.changed : FIT.unchanged;
}

/** Whether nothing that is given of two of one name tells them apart. */
export const areAlike = (a: PersonFields, b: PersonFields): boolean =>
  fitOf(traitsOf(a), traitsOf(b)) >= FIT.unchanged;

/** The one item that fits better than every other, if there is one. */
function soleBest<T>(items: T[], fitOfItem: (item: T) => number): { item?: T; fit: number } {
  let best: { item?: T; fit: number } = { fit: FIT.none };
  for (const item of items) {
    const fit = fitOfItem(item);
    if (fit > best.fit) best = { item, fit };
    else if (fit === best.fit) best.item = undefined;
  }
  return best;
}

/** People under the key of their name. */
export const byName = <P extends PersonFields>(people: Iterable<P>): Map<string, P[]> =>
  groupBy(people, ({ name }) => nameKey(name));

/**
 * Who on the roster each of one test's newcomers is, in their order. A match is made only where each of the two
 * fits the other better than any namesake does: two entries for one person can be joined, but a wrong guess
 * would give one person another's results.
 */
export function matchPeople<P extends PersonFields>(
  newcomers: PersonFields[],
  roster: Map<string, P[]>,
): (P | undefined)[] {
  const matches = new Map<PersonFields, P>();
  for (const [name, namesakes] of byName(newcomers)) {
    const candidates = (roster.get(name) ?? []).map((person) => ({ person, traits: traitsOf(person) }));
    const claims = namesakes.map((newcomer) => {
      const traits = traitsOf(newcomer);
      return { newcomer, ...soleBest(candidates, (candidate) => fitOf(traits, candidate.traits)) };
    });
    for (const [candidate, rivals] of groupBy(claims, ({ item }) => item)) {
      const winner = soleBest(rivals, ({ fit }) => fit).item;
      if (candidate && winner) matches.set(winner.newcomer, candidate.person);
    }
  }
  return newcomers.map((newcomer) => matches.get(newcomer));
}
