import type { CalendarDate } from '../dates';
import { datedAge } from '../groups/group';
import { hasSeen } from '../records/merge';
import { dateOf, idOf, isPresent, nameOf, type Entry, type Parcel } from './entry';
import { joined, mergeMember, mergeParts, type Merging } from './merge-entry';
import { createPairing } from './pairing';
import type { Choices, Review } from './review';

/** This phone's side: the test, if it has it, and its whole roster. */
export type Held = Omit<Parcel, 'group'> & { group?: Entry };

export interface Merged {
  /** The test as it will be, with the people that the merge touched. */
  parcel: Parcel;
  review: Review;
}

/** One phone's side of a test that will be on `date`. An age that was typed for another date keeps that date. */
function movedTo<Side extends Held>(date: CalendarDate, side: Side): Side {
  const from = side.group && dateOf(side.group);
  if (!from || from === date) return side;
  const members = side.members.map((member) => {
    const { age, ...cells } = member.cells;
    const statedAge = !cells.date && typeof age === 'string' && datedAge({ age }, from)?.statedAge;
    const marks = { ...member.marks, statedAge: member.marks.age ?? [] };
    return statedAge ? { ...member, cells: { ...cells, statedAge }, marks } : member;
  });
  return { ...side, members };
}

/** Leaves one entry for someone who was removed under one id and added again under another. */
function foldRemovals<T>(members: Map<Entry, T>, mark: string): Map<Entry, T> {
  const folded = new Map([...members].map(([entry, other]) => [{ ...entry }, other]));
  const byId = new Map(
    [...folded.keys()].filter(isPresent).flatMap((entry) => entry.ids.map((id) => [id, entry] as const)),
  );
  for (const gone of [...folded.keys()].filter((entry) => !isPresent(entry))) {
    const heir = gone.ids.map((id) => byId.get(id)).find(Boolean);
    for (const id of gone.ids) if (!byId.has(id)) byId.set(id, heir ?? gone);
    if (!heir) continue;
    const overruled = isPresent(heir) && !hasSeen(new Set(heir.seen), gone.marks.removed ?? []);
    const marks = overruled ? { ...heir.marks, removed: [mark] } : heir.marks;
    Object.assign(heir, joined(heir, gone, { cells: heir.cells, marks }));
    folded.delete(gone);
  }
  return folded;
}

/** Every member as they will be, each with the other phone's entry where it has one. */
function mergeMembers(merging: Merging, held: Held, incoming: Parcel): Map<Entry, Entry | undefined> {
  const personIds = ({ people }: Held): ((member: Entry) => string[]) => {
    const byId = new Map<string | undefined, string[]>(people.map((person) => [idOf(person), person.ids]));
    return ({ personId }) => byId.get(personId) ?? [];
  };
  const pairing = createPairing(merging, held.members, incoming.members);
  pairing.byId(isPresent);
  pairing.bySign(personIds(held), personIds(incoming), isPresent);
  pairing.byName(isPresent);
  // Removals come last, so that someone who was removed and added again finds their results.
  const here = new Set(held.members);
  pairing.byId((entry) => isPresent(entry) === here.has(entry));
  pairing.byId((entry) => isPresent(entry) !== here.has(entry));
  pairing.byId();

  const others = new Map([...pairing.pairs].map(([theirs, mine]) => [mine, theirs]));
  const members = new Map<Entry, Entry | undefined>();
  for (const mine of held.members) {
    const theirs = others.get(mine);
    members.set(theirs ? mergeMember(merging, mine, theirs) : mine, theirs);
  }
  for (const theirs of incoming.members.filter((entry) => !pairing.pairs.has(entry))) {
    members.set({ ...theirs, personId: undefined }, theirs);
    if (isPresent(theirs)) merging.review.added.push(nameOf(theirs));
  }
  return foldRemovals(members, merging.mark);
}

/** Merges each member's person into the roster, and gives the members their ids there. */
function mergePeople(
  merging: Merging,
  members: Map<Entry, Entry | undefined>,
  roster: Entry[],
  incoming: Entry[],
): Omit<Parcel, 'group'> {
  const byTheirId = new Map(
    [...members]
      .filter(([member]) => isPresent(member))
      .map(([member, theirs]) => [theirs?.personId, member]),
  );
  const wanted = [...new Map(incoming.map((person) => [idOf(person), person])).values()].filter((person) =>
    byTheirId.has(idOf(person)),
  );
  const linked = (person: Entry): string | undefined => byTheirId.get(idOf(person))?.personId;
  const inTest = new Set([...members.keys()].map(({ personId }) => personId));
  const pairing = createPairing(merging, roster, wanted);
  pairing.bySign(
    (mine) => [idOf(mine)],
    (theirs) => [linked(theirs)],
  );
  pairing.byId();
  pairing.byName((person) => !inTest.has(idOf(person)) && !linked(person));

  const onRoster = new Set(roster.map(idOf));
  const people = new Map<string | undefined, Entry>();
  for (const theirs of wanted) {
    const [id, mine] = [idOf(theirs), pairing.pairs.get(theirs)];
    if (mine) people.set(id, mergeParts(merging, mine, theirs, byTheirId.get(id)));
    // Someone who was taken off this roster stays off it, although their old test comes back.
    else if (!linked(theirs) && !onRoster.has(id)) people.set(id, theirs);
  }
  return {
    people: [...people.values()],
    members: [...members].map(([member, theirs]) =>
      isPresent(member)
        ? { ...member, personId: member.personId ?? people.get(theirs?.personId)?.ids[0] }
        : member,
    ),
  };
}

/** Merges another phone's copy of a test into this one's. An answer can raise further questions, so run it after each. */
export function mergeParcel(held: Held, incoming: Parcel, choices: Choices, mark: string): Merged {
  const review: Review = {
    added: [],
    removed: [],
    filled: new Map(),
    corrections: new Map(),
    questions: new Map(),
  };
  const start: Merging = { mark, choices, review, date: dateOf(incoming.group) };
  const group = held.group ? mergeParts(start, held.group, incoming.group) : incoming.group;
  const merging = { ...start, date: dateOf(group) };
  const members = mergeMembers(merging, movedTo(merging.date, held), movedTo(merging.date, incoming));
  return { review, parcel: { group, ...mergePeople(merging, members, held.people, incoming.people) } };
}
