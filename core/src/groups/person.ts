import { ageOn, type CalendarDate } from '../dates';
import { chooseEvent } from '../entry/choose-event';
import { EMPTY_FORM, type TestForm } from '../entry/test-form';
import { dotted } from '../format';
import { readValues } from '../records/kind';
import { sameContent } from '../records/merge';
import { editionOn } from '../standards/editions';
import { COMPONENT_NAMES, COMPONENTS, EVENT_COMPONENTS, SEX_NAMES, type Component } from '../terms';
import type { GroupTerms } from './from-roster';
import {
  fieldsOf,
  isTested,
  memberOf,
  scoreMember,
  withChanges,
  type GroupMember,
  type MemberChanges,
} from './group';
import { MEMBER, type Person, type PersonFields } from './kinds';
import { whoIs } from './learn-people';
import { byName, matchPeople } from './match-people';
import { nameKey } from './names';
import { possibleAges } from './stated-age';
import { unitOf } from './summary';

const isUsual = ([field, value]: [string, unknown]): boolean =>
  sameContent(value, EMPTY_FORM[field as keyof TestForm]);

/** A person as they enter a test: who they are, and their events and exemptions where those are not the usual ones. */
export const memberFor = ({ id, ...fields }: Person): GroupMember =>
  memberOf({
    ...Object.fromEntries(Object.entries(fields).filter((entry) => !isUsual(entry))),
    personId: id,
  });

/** What the roster keeps of a member who is tested on `date`. */
export const personOf = (member: GroupMember, date: CalendarDate): PersonFields =>
  whoIs(readValues(MEMBER, { ...fieldsOf(member), groupId: '' }) ?? {}, date);

/** The terms by which someone is read outside any test. */
export const termsOn = (date: CalendarDate): GroupTerms => ({
  date,
  altitudeGroup: 0,
  standardsVersion: editionOn(date).version,
});

export interface Recognition {
  person?: Person;
  /** Someone on the roster has the name, but may be another person. */
  hasNamesake: boolean;
}

/** Who on the roster each of a test's newcomers is, in their order. */
export function recognise(newcomers: GroupMember[], people: Person[], date: CalendarDate): Recognition[] {
  const roster = byName(people);
  const given = newcomers.map((member) => personOf(member, date));
  const matches = matchPeople(given, roster);
  return given.map(({ name }, index) => ({
    person: matches[index],
    hasNamesake: !matches[index] && roster.has(nameKey(name)),
  }));
}

const withoutBlanks = <T extends object>(values: T): Partial<T> =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => (value ?? '') !== '')) as Partial<T>;

/** A typed member, with the roster's details wherever a field was left blank. */
export const filledFrom = (person: Person, { form, ...typed }: GroupMember): GroupMember =>
  withChanges(memberFor(person), { ...withoutBlanks(typed), form: withoutBlanks(form) });

/** Whether anything was typed that would be missed. A choice alone, such as the sex, is not. */
export const isBegun = ({ name, rank, flight, birthDate, form }: GroupMember): boolean =>
  [name, rank, flight, birthDate, form.age, form.height].some((text) => text?.trim());

/** Why someone who was typed in cannot be added, or undefined if they can. */
export function refusalOf(group: GroupTerms, typed: GroupMember): string | undefined {
  const name = typed.name.trim();
  if (name === '') return 'Enter a name';
  const [error] = Object.values(scoreMember(group, typed).errors);
  return error && `${name} was not added. ${error}`;
}

/** The changes that bring a member into line with the roster. A component that has a result stays as it was tested. */
export function changesToFollow(group: GroupTerms, member: GroupMember, person: Person): MemberChanges {
  const { name, rank, flight, birthDate, statedAge } = memberFor(person);
  const scored = scoreMember(group, member);
  const held = scored.form;
  const { form: usual } = scoreMember(group, withChanges(memberFor(person), { form: { date: held.date } }));
  const isOpen = (component: Component): boolean => !isTested(scored, component);
  const { sex, height, chart } = usual;
  const exempt = { ...held.exempt };
  for (const component of COMPONENTS.filter(isOpen)) exempt[component] = usual.exempt[component];
  let form: GroupMember['form'] = withoutBlanks({ sex, height, chart, exempt });
  // An age that was given for this test stands unless the roster rules it out. One that is carried is not copied.
  const ruledOut =
    statedAge && !birthDate && !possibleAges(statedAge, scored.date).includes(scored.input.age ?? NaN);
  if (member.form.age !== undefined && ruledOut) form.age = usual.age;
  for (const component of EVENT_COMPONENTS.filter(isOpen))
    if (held[`${component}Event`] !== usual[`${component}Event`])
      form = { ...form, ...chooseEvent({ ...held, ...form }, component, usual[`${component}Event`]) };
  return { ...withoutBlanks({ name, rank, flight, statedAge }), birthDate, form };
}

/** "27", or "27 or 28" where a birthday may have passed since the age was given. */
export function describeAge({ birthDate, statedAge }: PersonFields, today: CalendarDate): string | undefined {
  if (birthDate) return String(ageOn(birthDate, today));
  return statedAge && [...new Set(possibleAges(statedAge, today))].join(' or ');
}

/** "SSgt · Flight A · Male, 27". */
export function describePerson(person: PersonFields, today: CalendarDate): string {
  const { sex } = person;
  const body = [sex && SEX_NAMES[sex], describeAge(person, today)].filter(Boolean).join(', ');
  return dotted(unitOf(person), body);
}

/** Empty where there are none. */
export const describeExemptions = (exempt?: Record<Component, boolean>): string =>
  COMPONENTS.flatMap((component) => (exempt?.[component] ? COMPONENT_NAMES[component] : [])).join(', ');
