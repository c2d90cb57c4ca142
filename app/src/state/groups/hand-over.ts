import { formatCount } from '@pfra/core/format';
import { MAX_MEMBERS } from '@pfra/core/groups/group';
import { GROUP, MEMBER, PERSON } from '@pfra/core/groups/kinds';
import { patchBetween } from '@pfra/core/hand-over/cells';
import {
  createMarker,
  idOf,
  isPresent,
  type Entry,
  type Marker,
  type Parcel,
} from '@pfra/core/hand-over/entry';
import { DAMAGED, writeParcel } from '@pfra/core/hand-over/format';
import { LEDGER } from '@pfra/core/hand-over/ledger';
import { mergeParcel, type Held } from '@pfra/core/hand-over/merge-parcel';
import { unanswered, type Choices, type Review } from '@pfra/core/hand-over/review';
import { emptied, patched } from '@pfra/core/records/changes';
import { isLive, valuesOf } from '@pfra/core/records/envelope';
import { readRecord, type Kind } from '@pfra/core/records/kind';
import { newId } from '../../platform/ids';
import type { App } from '../app';
import type { KindOfChange, Space } from '../storage/space';
import { Refusal } from '../storage/storage-error';
import { currentUnit } from '../storage/unit';
import { protect } from '../tests/safe-copy';
import { storedMembers } from './groups';

const newMarker = (): Marker => createMarker(newId().slice(-10));

const stored = async <V>(space: Space, kind: Kind<V>, id: string): Promise<V | undefined> =>
  readRecord(kind, await space.get({ kind: kind.name, id }));

async function heldPeople(space: Space, { entryOf }: Marker): Promise<Entry[]> {
  const people = (await space.all(PERSON.name)).map(async (record) => {
    const values = readRecord(PERSON, record);
    return values ? [entryOf(record.id, values, (await stored(space, LEDGER, record.id))?.own)] : [];
  });
  return (await Promise.all(people)).flat();
}

async function heldTest(space: Space, groupId: string, marker: Marker): Promise<Held> {
  await currentUnit(space);
  const people = await heldPeople(space, marker);
  const group = await stored(space, GROUP, groupId);
  if (!group) return { members: [], people };
  const ledger = await stored(space, LEDGER, groupId);
  const lines = new Map(ledger?.members?.map((line) => [idOf(line), line]));
  const records = new Map((await storedMembers(space, groupId)).map((record) => [record.id, record]));
  const members = [...new Set([...records.keys(), ...lines.keys()])]
    .map((id) => marker.entryOf(id, readRecord(MEMBER, records.get(id)), lines.get(id)))
    .sort((a, b) => Number(a.cells.position ?? 0) - Number(b.cells.position ?? 0));
  return { group: marker.entryOf(groupId, group, ledger?.own), members, people };
}

async function writeLedgers(
  space: Space,
  { group, members, people }: Parcel,
  { lineOf }: Marker,
): Promise<void> {
  const groupId = idOf(group);
  await Promise.all([
    space.patch(LEDGER, groupId, { groupId, own: lineOf(group), members: members.map(lineOf) }, true),
    ...people.map((person) => space.patch(LEDGER, idOf(person), { own: lineOf(person) }, true)),
  ]);
}

/** The test as text for another phone. */
export function packTest({ database }: App, groupId: string): Promise<string> {
  async function pack(space: Space): Promise<string> {
    const marker = newMarker();
    const { group, members, people } = await heldTest(space, groupId, marker);
    if (!group) throw new Refusal('This group has been deleted.');
    const tested = new Set(members.map(({ personId }) => personId));
    const parcel = { group, members, people: people.filter((person) => tested.has(idOf(person))) };
    await writeLedgers(space, parcel, marker);
    return writeParcel(parcel);
  }
  // A phone that cannot save must still be able to give its results away. An unwritten ledger only costs questions.
  return database.update(pack).catch(() => database.read(pack));
}

export interface ParcelPreview {
  /** Whether this phone lacks the test. */
  isNew: boolean;
  reviewWith(choices: Choices): Review;
}

export async function previewParcel({ database }: App, parcel: Parcel): Promise<ParcelPreview> {
  const marker = newMarker();
  const held = await database.read((space) => heldTest(space, idOf(parcel.group), marker));
  return {
    isNew: !held.group,
    reviewWith: (choices) => mergeParcel(held, parcel, choices, marker.mark).review,
  };
}

async function writeEntries(
  space: Space,
  kind: KindOfChange,
  before: Entry[],
  after: Entry[],
  groupId?: string,
): Promise<void> {
  const held = new Map(before.filter(isPresent).map((entry) => [idOf(entry), entry.cells]));
  async function write(entry: Entry): Promise<void> {
    const id = idOf(entry);
    const cells = held.get(id);
    // It would take a member out of another test.
    if (groupId && !cells && (await stored(space, MEMBER, id))) throw new Refusal(DAMAGED);
    const patch = { ...patchBetween(cells ?? {}, entry.cells), name: entry.cells.name ?? '' };
    return space.patch(kind, id, { ...patch, groupId, personId: entry.personId }, true);
  }
  await Promise.all(after.map(write));
}

/**
 * The roster learns from a member whose stamps are the newer, and one who has just arrived has new stamps throughout.
 * Their person is made newer still, so that an exemption for this test does not become a standing one.
 */
async function renewPeople(space: Space, before: Entry[], members: Entry[]): Promise<void> {
  const places = new Map(
    before.filter(isPresent).map((entry) => [idOf(entry), entry.cells.position ?? null]),
  );
  const placed = members.filter((entry) => places.get(idOf(entry)) !== (entry.cells.position ?? null));
  for (const id of placed.flatMap(({ personId }) => personId ?? [])) {
    const held = await space.get({ kind: PERSON.name, id });
    if (!isLive(held)) continue;
    const blank = emptied(held, held, Object.keys(PERSON.fields), space.nowMs + 1);
    await space.put(patched(held, blank, valuesOf(held), space.nowMs), held, PERSON.synced);
  }
}

/** All or nothing. It is merged again as it is written, so that a second tap or another tab loses and doubles nothing. */
export async function acceptParcel(app: App, incoming: Parcel, choices: Choices): Promise<Review> {
  const done = await app.database.update(async (space) => {
    const [marker, groupId] = [newMarker(), idOf(incoming.group)];
    const held = await heldTest(space, groupId, marker);
    const { parcel, review } = mergeParcel(held, incoming, choices, marker.mark);
    if (unanswered(review, choices) > 0)
      throw new Refusal('The test changed on this phone meanwhile. Check the choices again.');
    const members = parcel.members.filter(isPresent);
    if (members.length > MAX_MEMBERS)
      throw new Refusal(
        `Together the phones have over ${formatCount(MAX_MEMBERS)} members, the most in a group.`,
      );
    await writeEntries(space, GROUP, held.group ? [held.group] : [], [parcel.group]);
    await writeEntries(space, PERSON, held.people, parcel.people);
    await writeEntries(space, MEMBER, held.members, members, groupId);
    await renewPeople(space, held.members, members);
    const staying = new Set(members.map(idOf));
    for (const id of held.members.filter(isPresent).map(idOf))
      if (!staying.has(id)) await space.remove(MEMBER, id);
    await writeLedgers(space, parcel, marker);
    return review;
  });
  protect(app);
  return done;
}
