import { groupBy } from '../group-by';
import type { ScoredMember } from './group';
import { flightName } from './names';
import { hasFailed, isIncomplete, isNearFailing, unitOf } from './summary';

/** A member of a group, or a person on the roster with their latest test, if they have one. */
export interface Findable {
  name: string;
  rank?: string;
  flight?: string;
  scored?: ScoredMember | null;
}

const FILTERS = {
  failed: hasFailed,
  near: isNearFailing,
  tier2: ({ score }: ScoredMember): boolean => score.tier2 === 'needed',
  incomplete: isIncomplete,
};

export type MemberFilter = 'all' | keyof typeof FILTERS;
export type MemberOrder = 'listed' | 'name' | 'flight' | 'lowest' | 'highest';

export interface MemberQuery {
  /** Each word must be part of the name, or start a word of the rank or the flight. */
  text: string;
  /** A flight's key. Null is every flight. */
  flight: string | null;
  filter: MemberFilter;
  order: MemberOrder;
}

export const EVERYONE: MemberQuery = { text: '', flight: null, filter: 'all', order: 'listed' };

/** Without case, accents or spare spaces. */
const plain = (text = ''): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Sorts "Member 2" before "Member 10". */
const sortKey = (text?: string): string => plain(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Those without a key come last, and equals keep their order. */
function sortedBy<T>(items: T[], keyOf: (item: T) => string | number | null): T[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort(({ key: a }, { key: b }) => (a === b ? 0 : b === null || (a !== null && a < b) ? -1 : 1))
    .map(({ item }) => item);
}

const flightKey = ({ flight }: Pick<Findable, 'flight'>): string => plain(flightName(flight));

export interface Flight<T> {
  /** The same for "A", "a" and "Flight A". It is empty for those in no flight. */
  key: string;
  name: string;
  members: T[];
}

/** By name, with "No flight" last. */
export function flightsOf<T extends Pick<Findable, 'flight'>>(items: readonly T[]): Flight<T>[] {
  const flights = [...groupBy(items, flightKey)].map(([key, members]) => ({
    key,
    name: flightName(members[0]?.flight) || 'No flight',
    members,
  }));
  return sortedBy(flights, ({ key }) => sortKey(key) || null);
}

const tenthsOf = ({ scored }: Findable): number | null => scored?.score.compositeTenths ?? null;

const ORDERS: Record<MemberOrder, (item: Findable) => string | number | null> = {
  listed: () => null,
  name: ({ name }) => sortKey(name),
  flight: ({ flight }) => sortKey(flightName(flight)) || null,
  lowest: tenthsOf,
  highest(item) {
    const tenths = tenthsOf(item);
    return tenths && -tenths;
  },
};

function matches({ name, rank, flight }: Findable, words: string[]): boolean {
  const [own, unit] = [plain(name), ` ${plain(unitOf({ rank, flight }))}`];
  return words.every((word) => own.includes(word) || unit.includes(` ${word}`));
}

export interface FoundMembers<T> {
  found: T[];
  /** How many each filter would show, with the same search and flight. */
  counts: Record<MemberFilter, number>;
}

export function findMembers<T extends Findable>(items: readonly T[], query: MemberQuery): FoundMembers<T> {
  const words = plain(query.text).split(/[ ,]/).filter(Boolean);
  const all = items.filter(
    (item) => (query.flight === null || flightKey(item) === query.flight) && matches(item, words),
  );
  const those = (filter: keyof typeof FILTERS): T[] =>
    all.filter(({ scored }) => scored && FILTERS[filter](scored));
  const lists = {
    all,
    failed: those('failed'),
    near: those('near'),
    tier2: those('tier2'),
    incomplete: those('incomplete'),
  };
  const counts = Object.entries(lists).map(([filter, list]) => [filter, list.length]);
  return { found: sortedBy(lists[query.filter], ORDERS[query.order]), counts: Object.fromEntries(counts) };
}
