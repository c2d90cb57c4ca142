// The roster learns from the tests. Stations, files and other phones change only members; this works out what
// follows for the people. It reads no clock and draws no random id, so two devices with the same tests agree.
import { addDays, type CalendarDate } from '../dates';
import { EMPTY_FORM } from '../entry/test-form';
import { readTyped } from '../entry/typed';
import { idFrom } from '../files/import/legacy-record';
import { groupBy } from '../group-by';
import { isLive, liveWith, valuesOf, type Envelope, type Live } from '../records/envelope';
import { readRecord } from '../records/kind';
import { sameContent } from '../records/merge';
import type { Stamp } from '../records/stamp';
import { LIMITS } from '../scoring/limits';
import { GROUP, MEMBER, PERSON, type MemberFields, type Person, type PersonFields } from './kinds';
import { byName, matchPeople } from './match-people';
import { nameKey } from './names';

/** One owner's records of these three kinds, tombstones included. */
export interface Unit {
  groups: Envelope[];
  members: Envelope[];
  people: Envelope[];
}

/** A member's record, and the day of their test. */
export interface Entry {
  record: Live;
  groupId: string;
  date: CalendarDate;
  /** By then that day is over in every time zone. */
  dayOver: Stamp;
}

const DETAILS = Object.keys(PERSON.fields);
/** A member who has none of their own was tested on the usual one. */
const HAVE_DEFAULTS = ['chart', 'strengthEvent', 'coreEvent', 'cardioEvent', 'exempt'];
const NO_NAME = 'No name';
/** A correction of one of these holds, in whichever test it is made. */
const FOR_LIFE = ['name', 'sex', 'birthDate'];

/** What came with a member has the stamp of their place in the roster. */
export const addedAt = ({ fields, updatedAt }: Live): Stamp => fields.position?.updatedAt ?? updatedAt;

export const personIdOf = ({ fields }: Live): string | undefined =>
  typeof fields.personId?.value === 'string' ? fields.personId.value : undefined;

export function peopleIn(records: Iterable<Envelope>): Person[] {
  return [...records].flatMap((record) => {
    const fields = readRecord(PERSON, record);
    return fields ? { ...fields, id: record.id } : [];
  });
}

/** The members of the groups that can be read, from the oldest test to the newest. */
export function entriesOf({ groups, members }: Unit): Entry[] {
  const dates = new Map(groups.map((group) => [group.id, readRecord(GROUP, group)?.date]));
  const entries = members.filter(isLive).flatMap((record) => {
    const groupId = String(record.fields.groupId?.value);
    const [usual, own] = [dates.get(groupId), record.fields.date?.value];
    if (usual === undefined) return [];
    const date = (own ? MEMBER.fields.date.safeParse(own).data : undefined) ?? usual;
    const dayOver = `${addDays(date, 1)}T12:00:00.000Z`;
    return { record, groupId, date, dayOver, order: date + addedAt(record) + record.id };
  });
  return entries.sort((a, b) => (a.order < b.order ? -1 : 1));
}

/** What a member's entry in a test on `date` says of the person. What is half typed says nothing. */
export function whoIs(member: Partial<MemberFields>, date: CalendarDate): PersonFields {
  const { name = '', rank, flight, sex, birthDate, height = '', age = '' } = member;
  const { chart, strengthEvent, coreEvent, cardioEvent, exempt } = { ...EMPTY_FORM, ...member };
  const years = birthDate ? null : readTyped(LIMITS.age, age).value;
  return {
    ...{ rank, flight, sex, birthDate, chart, strengthEvent, coreEvent, cardioEvent, exempt },
    name: name.trim(),
    height: readTyped(LIMITS.height, height).value === null ? undefined : height,
    statedAge: years === null ? member.statedAge : { years, on: member.date ?? date },
  };
}

function whoIsIn({ record, date }: Entry): PersonFields {
  return whoIs(readRecord(MEMBER, record) ?? {}, date);
}

/**
 * When an entry gave a detail, or undefined if it gave none. A test speaks for its own day, however late it was
 * typed in, unless it is the latest and was corrected. An exemption that is ticked during a test is for that test.
 */
function saidAt({ record, dayOver }: Entry, name: string, isLatest: boolean): Stamp | undefined {
  const field = (name === 'statedAge' && record.fields.age) || record.fields[name];
  if (!field && !HAVE_DEFAULTS.includes(name)) return undefined;
  const stamp = field?.updatedAt ?? addedAt(record);
  const corrected = stamp > addedAt(record);
  if (corrected && name === 'exempt') return undefined;
  return stamp < dayOver || (corrected && (isLatest || FOR_LIFE.includes(name))) ? stamp : dayOver;
}

/** A birth date is taken away only where an age stands in its place. */
function saidIn(entry: Entry): Record<string, unknown> {
  const who = whoIsIn(entry);
  const ageInstead = entry.record.fields.birthDate?.value === null && who.statedAge;
  return { ...who, name: who.name || undefined, ...(ageInstead && { birthDate: null }) };
}

/** A person, with each detail as it was last given. Going from the newest test back, most entries need not be read. */
function withEntries(id: string, held: Live | undefined, entries: Entry[], toLatest: boolean): Live {
  const known = held?.fields ?? { name: { value: NO_NAME, updatedAt: new Date(0).toISOString() } };
  const learnt: Live['fields'] = {};
  for (const [index, entry] of [...entries].reverse().entries()) {
    let said: ReturnType<typeof saidIn> | undefined;
    for (const name of DETAILS) {
      const updatedAt = saidAt(entry, name, toLatest && index === 0) ?? '';
      if (updatedAt <= (learnt[name]?.updatedAt ?? '') || updatedAt < (known[name]?.updatedAt ?? ''))
        continue;
      const value = (said ??= saidIn(entry))[name];
      if (value !== undefined) learnt[name] = { value, updatedAt };
    }
  }
  const person = liveWith({ kind: PERSON.name, id }, { ...known, ...learnt });
  return held && held.updatedAt > person.updatedAt ? { ...person, updatedAt: held.updatedAt } : person;
}

/** What reusing a roster leaves unchanged, so a device that lacks the earlier tests arrives at the same id. */
const identityOf = ({ name, birthDate, sex, statedAge, flight }: PersonFields): string =>
  JSON.stringify([PERSON.name, nameKey(name), birthDate ?? [sex, statedAge?.years, flight]]);

/** Gives each entry a person, test by test, and adds to `people` those who are new. It changes the entries' records. */
function link(unlinked: Entry[], people: Map<string, Envelope>): void {
  const roster = byName(peopleIn(people.values()));
  for (const entries of groupBy(unlinked, ({ groupId }) => groupId).values()) {
    const newcomers = entries.map((entry) => ({ ...whoIsIn(entry), entry }));
    const matches = matchPeople(newcomers, roster);
    const alike = groupBy(newcomers, identityOf);
    for (const [index, { entry, ...who }] of newcomers.entries()) {
      const { record } = entry;
      const identity = identityOf(who);
      const tellsApart = who.name !== '' && alike.get(identity)?.length === 1;
      let id = matches[index]?.id ?? idFrom(tellsApart ? identity : record.id);
      while (!matches[index] && people.has(id)) id = idFrom(id + record.id);

      const updatedAt = addedAt(record);
      entry.record = { ...record, fields: { ...record.fields, personId: { value: id, updatedAt } } };
      const person = withEntries(id, people.get(id) as Live | undefined, [entry], false);
      people.set(id, person);
      const key = nameKey(who.name);
      const others = (roster.get(key) ?? []).filter((other) => other.id !== id);
      if (key !== '') roster.set(key, [...others, ...peopleIn([person])]);
    }
  }
}

/**
 * The records to write so that every member has a person, and every person is as their tests last said. It changes
 * nothing that scores a member, brings back nobody who was removed, and gives nothing when it is run again.
 */
export function learnPeople(unit: Unit): Live[] {
  const held = new Map(unit.people.map((record) => [record.id, record]));
  const people = new Map(held);
  const entries = entriesOf(unit);
  function learn(): void {
    for (const [id, own] of groupBy(entries, ({ record }) => personIdOf(record))) {
      const person = id === undefined ? undefined : people.get(id);
      if (id !== undefined && !person?.deleted) people.set(id, withEntries(id, person, own, true));
    }
  }
  const unlinked = entries.filter(({ record }) => personIdOf(record) === undefined);
  learn();
  if (unlinked.length > 0) {
    link(unlinked, people);
    learn();
  }
  const changed = [...people.values()].filter(isLive).filter((person) => {
    const before = held.get(person.id);
    return !isLive(before) || !sameContent(valuesOf(before), valuesOf(person));
  });
  return [...unlinked.map(({ record }) => record), ...changed];
}
