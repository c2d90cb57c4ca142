import type { CalendarDate } from '../dates';
import { idFrom } from '../files/import/legacy-record';
import { canonicalJson } from '../records/merge';
import { cellsOf, type Cells } from './cells';
import type { LedgerLine, Lineage } from './ledger';
import { partsOf } from './parts';

/** A group, member or person as it goes between phones. */
export interface Entry extends Lineage {
  cells: Cells;
  /** Of a member, on the phone that this entry is from. */
  personId?: string;
}

/** One group test: all that travels. */
export interface Parcel {
  group: Entry;
  /** Those who were removed too. */
  members: Entry[];
  people: Entry[];
}

/** The only cell of a removed member. A removal is "agreed" once someone has chosen it over the member's results. */
export const REMOVALS = ['unasked', 'agreed'] as const;

export const idOf = ({ ids }: Lineage): string => ids[0];
export const isPresent = ({ cells }: Entry): boolean => cells.removed === undefined;
export const nameOf = ({ cells }: Entry): string => String(cells.name ?? 'No name');
export const dateOf = ({ cells }: Entry): CalendarDate => cells.date as CalendarDate;

/** Ids and a running clock mean something only on their own phone. */
const LOCAL = ['groupId', 'personId', 'startedAtMs'];

export const travelling = (values: object): Cells =>
  cellsOf(Object.fromEntries(Object.entries(values).filter(([field]) => !LOCAL.includes(field))));

export interface Marker {
  /** New to this exchange. */
  mark: string;
  /** A record as it is now, with the mark on each part that changed since `last`. No values is a removed member. */
  entryOf(id: string, values: { personId?: string; name?: string } | undefined, last?: LedgerLine): Entry;
  lineOf(entry: Entry): LedgerLine;
}

export function createMarker(mark: string): Marker {
  const known = new Map<string, string>();
  function hashOf(cells: Cells): string {
    const json = canonicalJson(cells);
    const hash = known.get(json) ?? idFrom(json).slice(-12);
    known.set(json, hash);
    return hash;
  }
  const hashesOf = (cells: Cells): LedgerLine['hashes'] =>
    Object.fromEntries([...partsOf(cells)].map(([part, value]) => [part, hashOf(value)]));
  return {
    mark,
    lineOf: ({ ids, seen, marks, cells }) => ({ ids, seen, marks, hashes: hashesOf(cells) }),
    entryOf(id, values, last = { ids: [id], seen: [], marks: {}, hashes: {} }) {
      const agreed = last.hashes.removed === hashOf({ removed: 'agreed' });
      const cells = values ? travelling(values) : { removed: agreed ? 'agreed' : 'unasked' };
      const hashes = hashesOf(cells);
      const changed = Object.keys({ ...last.hashes, ...hashes }).filter(
        (part) => hashes[part] !== last.hashes[part],
      );
      const marks = { ...last.marks, ...Object.fromEntries(changed.map((part) => [part, [mark]])) };
      return {
        ids: last.ids,
        seen: changed.length > 0 ? [...last.seen, mark] : last.seen,
        marks: values ? marks : { removed: marks.removed ?? [] },
        cells,
        personId: values?.personId,
      };
    },
  };
}
