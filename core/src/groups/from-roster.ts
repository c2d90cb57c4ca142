import type { CalendarDate } from '../dates';
import { EMPTY_FORM, formFromInput, type TestForm } from '../entry/test-form';
import type { RosterRow } from '../files/roster/read-roster';
import { sameContent } from '../records/merge';
import { COMPONENTS, EVENT_COMPONENTS, noExemptions } from '../terms';
import { NOBODY, scoreMember, withChanges, type Group, type GroupMember, type MemberChanges } from './group';
import type { StatedAge } from './stated-age';

export type GroupTerms = Pick<Group, 'date' | 'altitudeGroup' | 'standardsVersion'>;

export interface DatedRow extends RosterRow {
  /** In place of `input.age`, where that was for another day. */
  statedAge?: StatedAge;
}

const hasResults = ({ input }: RosterRow): boolean =>
  EVENT_COMPONENTS.some((component) => input[`${component}Value`] !== null);

/** The dates of the rows whose results are not of the group's day. */
export const otherDaysIn = (group: GroupTerms, rows: RosterRow[]): CalendarDate[] =>
  rows.filter((row) => hasResults(row) && row.date !== group.date).map(({ date }) => date);

/** In a group's export the age is for the row's date, which a member without results does not take. */
export function withAgeDated(group: GroupTerms, row: RosterRow): DatedRow {
  const { input, date } = row;
  if (hasResults(row) || date === group.date || input.age === null) return row;
  return { ...row, input: { ...input, age: null }, statedAge: { years: input.age, on: date } };
}

/** Who the row is, and their events. The rest belongs to the day on which they were tested. */
export function personOnly(group: GroupTerms, row: RosterRow): DatedRow {
  const blank = { waistIn: null, strengthValue: null, coreValue: null, cardioValue: null, bodyFatPct: null };
  // A result in an event's own column names that event too.
  const done = EVENT_COMPONENTS.flatMap((component) =>
    row.input[`${component}Value`] === null ? [] : `${component}Event`,
  );
  return withAgeDated(group, {
    ...row,
    input: { ...row.input, ...blank, exempt: noExemptions() },
    gives: (key) => done.includes(key) || (/^chart$|Event$/.test(key) && row.gives(key)),
  });
}

/** What a row gives that a member does not have. A blank never erases. */
export function changesFrom(group: GroupTerms, member: GroupMember, row: DatedRow): MemberChanges {
  const { form: held } = scoreMember(group, member);
  const read = formFromInput(row.input, row.date);
  const given: Partial<TestForm> = { exempt: { ...held.exempt }, didNotFinish: { ...held.didNotFinish } };
  const take = (...fields: (keyof TestForm)[]): void =>
    fields.forEach((field) => Object.assign(given, { [field]: read[field] }));
  const { exempt = read.exempt, didNotFinish = read.didNotFinish } = given;

  take(...(['sex', 'age', 'height', 'waist', 'bodyFat'] as const).filter((field) => read[field]));
  take(...(['chart', 'altitudeGroup'] as const).filter(row.gives));
  if (read.waist || read.exempt.bodyComp) exempt.bodyComp = read.exempt.bodyComp;
  // "No" is not a blank.
  for (const component of COMPONENTS)
    if (row.gives('exempt') || row.gives(`${component}Exempt`)) exempt[component] = read.exempt[component];
  for (const component of EVENT_COMPONENTS) {
    const hasResult = row.input[`${component}Value`] !== null;
    if (hasResult || read.exempt[component])
      [exempt[component], didNotFinish[component]] = [read.exempt[component], read.didNotFinish[component]];
    if (row.gives('didNotFinish') || row.gives(`${component}Dnf`))
      didNotFinish[component] = read.didNotFinish[component];
    // A date without results is of some other test, and the group's own decides the age.
    if (hasResult)
      take(`${component}Event`, `${component}Value`, ...(row.gives('date') ? (['date'] as const) : []));
    if (hasResult && component === 'cardio') take('hamrByLevel');
    const untested =
      held[`${component}Value`] === '' && (component !== 'cardio' || held.hamrLevel === EMPTY_FORM.hamrLevel);
    if (untested && row.gives(`${component}Event`)) take(`${component}Event`);
  }

  const { rank, flight, birthDate, statedAge } = row;
  const form = Object.entries(given).filter(
    ([field, value]) => !sameContent(value, held[field as keyof TestForm]),
  );
  return {
    ...(rank && { rank }),
    ...(flight && { flight }),
    ...(birthDate && { birthDate }),
    ...(statedAge && !member.statedAge && { statedAge }),
    form: Object.fromEntries(form),
  };
}

/** `known` is what the roster has of the person. It fills what the row leaves blank. */
export const memberFromRoster = (
  group: GroupTerms,
  row: DatedRow,
  known: GroupMember = NOBODY,
): GroupMember =>
  withChanges({ ...known, name: row.name || `Line ${row.line}` }, changesFrom(group, known, row));
