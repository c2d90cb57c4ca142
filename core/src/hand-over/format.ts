// A parcel as the text of a file or a code.
import * as z from 'zod/mini';
import { PARCEL_APP } from '../files/export/own-format';
import { SheetError } from '../files/tables/problem';
import { formatCount } from '../format';
import { MAX_MEMBERS } from '../groups/group';
import { GROUP, MEMBER, PERSON } from '../groups/kinds';
import { faultIn, readValues, type AnyKind } from '../records/kind';
import { editionByVersion } from '../standards/editions';
import { valuesFrom } from './cells';
import { idOf, isPresent, REMOVALS, travelling, type Entry, type Parcel } from './entry';

/** Raise it when a field is added: a phone that lacks the field would hand it back as erased. */
export const PARCEL_FORMAT = 1;

export const NEWER = 'This is from a newer version of the app. Update the app on this phone, then try again.';
export const DAMAGED = 'This is damaged or cut short. Have the other phone send it again.';

function checkMemberCount(members: Entry[]): void {
  if (members.filter(isPresent).length > MAX_MEMBERS)
    throw new SheetError(`A group holds at most ${formatCount(MAX_MEMBERS)} members.`);
}

const name = z.string().check(z.regex(/^[\w-]{1,64}$/));
const written = z.object({
  ids: z.tuple([name], name),
  seen: z.array(name),
  /** Places in `seen`. */
  marks: z.record(z.string(), z.array(z.int())),
  values: z.optional(z.record(z.string(), z.unknown())),
});
const member = z.extend(written, { removed: z.optional(z.enum(REMOVALS)), person: z.optional(written) });
const file = z.object({ format: z.literal(PARCEL_FORMAT), group: written, members: z.array(member) });

const write = (entry: Entry): object => ({
  ids: entry.ids,
  seen: entry.seen,
  marks: Object.fromEntries(
    Object.entries(entry.marks).map(([part, marks]) => [part, marks.map((mark) => entry.seen.indexOf(mark))]),
  ),
  ...(isPresent(entry) ? { values: valuesFrom(entry.cells) } : entry.cells),
});

export function writeParcel({ group, members, people }: Parcel): string {
  const byId = new Map<string | undefined, object>(people.map((person) => [idOf(person), write(person)]));
  return JSON.stringify({
    app: PARCEL_APP,
    format: PARCEL_FORMAT,
    group: write(group),
    members: members.map((entry) => ({ ...write(entry), person: byId.get(entry.personId) })),
  });
}

function damaged(): never {
  throw new SheetError(DAMAGED);
}

function read(kind: AnyKind, { ids, seen, marks, values, removed, person }: z.infer<typeof member>): Entry {
  // An empty name is not written, and a member belongs to the group that it comes with.
  const given = { name: '', ...values, groupId: '' };
  if (faultIn(kind, given) || !(values || removed) || Object.keys(marks).some((part) => part in {}))
    damaged();
  return {
    ids,
    seen,
    marks: Object.fromEntries(
      Object.entries(marks).map(([part, places]) => [part, places.map((place) => seen[place] ?? damaged())]),
    ),
    cells: removed ? { removed } : travelling(readValues(kind, given) ?? damaged()),
    personId: person?.ids[0],
  };
}

/** All of it or none: it throws a SheetError for anything that is not as it was written. */
export function readParcel(json: Record<string, unknown>): Parcel {
  if (Number(json.format) > PARCEL_FORMAT) throw new SheetError(NEWER);
  const data = file.safeParse(json).data ?? damaged();
  const group = read(GROUP, data.group);
  const members = data.members.map((entry) => read(MEMBER, entry));
  checkMemberCount(members);
  if (new Set(members.map(idOf)).size < members.length) damaged();
  if (!editionByVersion(String(group.cells.standardsVersion))) throw new SheetError(NEWER);
  return {
    group,
    members,
    people: data.members.flatMap(({ person }) => (person ? read(PERSON, person) : [])),
  };
}
