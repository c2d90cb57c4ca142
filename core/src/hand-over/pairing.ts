// Finds which of this phone's entries each of the other phone's stands for.
import { memberOf, type GroupMember } from '../groups/group';
import { whoIs } from '../groups/learn-people';
import { matchMembers } from '../groups/match-members';
import { areAlike } from '../groups/match-people';
import { isFullName } from '../groups/names';
import { valuesFrom } from './cells';
import { idOf, nameOf, type Entry } from './entry';
import { ask, contrast, type Merging } from './merge-entry';
import { describePart, labelOf, partsOf } from './parts';

type Signs = (entry: Entry) => (string | undefined)[];
type Filter = (entry: Entry) => boolean;

export interface Pairing {
  /** This phone's entry, by the other phone's. None is taken twice. */
  pairs: Map<Entry, Entry>;
  /** Each step pairs what the steps before it left, among the entries that pass. */
  bySign(mySigns: Signs, theirSigns: Signs, among?: Filter): void;
  byId(among?: Filter): void;
  byName(among?: Filter): void;
}

const TRAITS = ['rank', 'flight', 'sex', 'age', 'statedAge', 'height'];

/** Namesakes are one person unless the name is a bare surname, or something says otherwise. Then the leader is asked. */
function areOnePerson(merging: Merging, mine: Entry, theirs: Entry, sure: boolean): boolean {
  const { date } = merging;
  if (
    sure &&
    isFullName(nameOf(mine)) &&
    areAlike(whoIs(valuesFrom(mine.cells), date), whoIs(valuesFrom(theirs.cells), date))
  )
    return true;
  function traits({ cells }: Entry): string {
    const parts = partsOf(cells);
    return TRAITS.filter((part) => parts.has(part))
      .map((part) => `${labelOf(part)}: ${describePart(part, parts.get(part) ?? {}, date)}`)
      .join(', ');
  }
  return ask(merging, 'namesake', contrast(theirs, 'Same name', traits(mine), traits(theirs))) === 'theirs';
}

export function createPairing(merging: Merging, mine: Entry[], theirs: Entry[]): Pairing {
  const pairs = new Map<Entry, Entry>();
  const taken = new Set<Entry>();
  const free = (entries: Entry[], among?: Filter): Entry[] =>
    entries.filter((entry) => !taken.has(entry) && (among?.(entry) ?? true));
  function pair(own: Entry, other: Entry): void {
    pairs.set(other, own);
    taken.add(own).add(other);
  }
  const bySign: Pairing['bySign'] = (mySigns, theirSigns, among) => {
    const signed = new Map(
      free(mine, among).flatMap((own) => mySigns(own).map((sign) => [sign, own] as const)),
    );
    signed.delete(undefined);
    for (const other of free(theirs, among)) {
      const [own] = free(theirSigns(other).flatMap((sign) => signed.get(sign) ?? []));
      if (own) pair(own, other);
    }
  };
  return {
    pairs,
    bySign,
    byId(among) {
      const steps: Signs[] = [(entry) => [idOf(entry)], ({ ids }) => ids];
      for (const signs of steps) bySign(signs, signs, among);
    },
    byName(among) {
      const named = (entries: Entry[]): Map<GroupMember, Entry> =>
        new Map(
          free(entries, among)
            .filter(({ cells }) => cells.name)
            .map((entry) => [memberOf(valuesFrom(entry.cells)), entry]),
        );
      const [here, there] = [named(mine), named(theirs)];
      for (const [row, { member, sure }] of matchMembers([...there.keys()], [...here.keys()], merging.date)) {
        const [own, other] = [here.get(member), there.get(row)];
        if (own && other && areOnePerson(merging, own, other, sure)) pair(own, other);
      }
    },
  };
}
