import { at } from '../at';
import { formatDate } from '../dates';
import { describeResult } from '../files/import/describe';
import type { RosterRow } from '../files/roster/read-roster';
import { describeProblem } from '../files/tables/problem';
import {
  detailsOf,
  differences,
  isAccepted,
  isTyped,
  stampFromFile,
  type Answers,
  type Described,
  type Update,
} from '../files/updates';
import { liveWith, type Live } from '../records/envelope';
import { factsOf } from '../records/facts';
import { altitudeRange } from '../standards/bands';
import { CHART_NAMES, COMPONENT_NAMES, EVENT_COMPONENTS, EVENT_INFO, SEX_NAMES } from '../terms';
import { changesFrom, memberFromRoster, withAgeDated, type DatedRow, type GroupTerms } from './from-roster';
import {
  fieldsOf,
  memberIn,
  positionOf,
  scoreMember,
  withChanges,
  type GroupMember,
  type MemberChanges,
} from './group';
import type { Person } from './kinds';
import { addedAt } from './learn-people';
import { matchMembers } from './match-members';
import { memberFor, recognise } from './person';

export interface RosterPlan {
  /** Those who are surely on the roster have their `personId`. */
  added: GroupMember[];
  /** Of `added`, those who share a name with someone on the roster, and may be another person. */
  namesakes: string[];
  /** Each key is a member's id. With `namesake`, the row may be another person, who is added if it is turned down. */
  updates: (Update<Live> & { namesake?: GroupMember })[];
  /** How many are here already, with nothing new. */
  known: number;
  leftOut: string[];
  /** Cells that are left blank. */
  problems: string[];
}

/** What was given for a member, in the words of the app's screens. */
export function describeMember(group: GroupTerms, member: GroupMember): Described {
  const { input, form, date } = scoreMember(group, member);
  const facts = factsOf(input, date);
  const results = EVENT_COMPONENTS.map((component) => {
    const event = member.form[`${component}Event`];
    return [
      COMPONENT_NAMES[component],
      describeResult(facts, component) || (event && EVENT_INFO[event].shortName),
    ];
  });
  return {
    Rank: member.rank,
    Flight: member.flight,
    Sex: form.sex && SEX_NAMES[form.sex],
    Born: member.birthDate && formatDate(member.birthDate),
    Age: input.age,
    Height: form.height,
    Waist: form.exempt.bodyComp ? 'Exempt' : form.waist,
    ...Object.fromEntries(results),
    'Body fat': form.bodyFat,
    Chart: member.form.chart && CHART_NAMES[member.form.chart],
    Altitude:
      member.form.altitudeGroup === undefined ? null : altitudeRange(input.altitudeGroup, input.edition),
    Tested: member.form.date && formatDate(member.form.date),
  };
}

/** A blank in most cells shows as something still to enter. In these it would pass for an answer. */
const DECIDES = /^(date|altitudeGroup|chart|exempt|didNotFinish|bodyFatPct|\w+(Exempt|Dnf))$/;
const WHO = ['Sex', 'Born', 'Flight', 'Rank'];

function withChange(record: Live, change: MemberChanges): { changed: Live; replacesTyped: boolean } {
  const added = addedAt(record);
  const stampOf = (field: string): string => record.fields[field]?.updatedAt ?? added;
  const fields = Object.entries(fieldsOf(change)).map(([field, value]) => [
    field,
    { value, updatedAt: stampFromFile(stampOf(field)) },
  ]);
  return {
    changed: liveWith(record, { ...record.fields, ...Object.fromEntries(fields) }),
    replacesTyped: Object.keys(change.form ?? {}).some((field) => isTyped(stampOf(field), added)),
  };
}

export interface RosterContext {
  people?: Person[];
  /** The rows are a group's results, as this app exports them. */
  exported?: boolean;
}

/** Sorts a roster's rows into new members, changes to those who are here, and rows that cannot be trusted. */
export function planRoster(
  group: GroupTerms,
  rows: RosterRow[],
  stored: Live[],
  { people = [], exported = false }: RosterContext = {},
): RosterPlan {
  const plan: RosterPlan = { added: [], namesakes: [], updates: [], known: 0, leftOut: [], problems: [] };
  const read = new Map<GroupMember, DatedRow>();
  for (const row of exported ? rows.map((one) => withAgeDated(group, one)) : rows) {
    const unsafe = row.problems.some(({ key }) => key === null || DECIDES.test(key));
    (unsafe ? plan.leftOut : plan.problems).push(...row.problems.map(describeProblem));
    if (!unsafe) read.set(memberFromRoster(group, row), row);
  }
  const records = new Map(
    [...stored].sort((a, b) => positionOf(a) - positionOf(b)).map((record) => [memberIn(record), record]),
  );
  const matches = matchMembers([...read.keys()], [...records.keys()], group.date);
  // In the group's own export, a rank or a flight that differs has been changed since: it is no other person.
  const isOwnExport = exported && matches.size * 2 > read.size;
  const recognitions = recognise([...read.keys()], people, group.date);
  const present = new Set([...records.keys()].map(({ personId }) => personId));

  for (const [index, [given, row]] of [...read].entries()) {
    const { person, hasNamesake } = at(recognitions, index);
    const isOnRoster = person && row.name !== '' && !present.has(person.id);
    const member = isOnRoster ? memberFromRoster(group, row, memberFor(person)) : given;
    const { member: match, sure } = matches.get(given) ?? {};
    const record = match && records.get(match);
    if (!match || !record) {
      plan.added.push(member);
      if (hasNamesake) plan.namesakes.push(member.name);
      continue;
    }
    const change = changesFrom(group, match, row);
    const changes = differences(
      // A date from the file is set beside the one that holds now.
      describeMember(
        group,
        change.form?.date ? withChanges(match, { form: { date: match.form.date ?? group.date } }) : match,
      ),
      describeMember(group, withChanges(match, change)),
    );
    if (changes.length === 0) {
      plan.known += 1;
      continue;
    }
    const replaced = changes.filter(({ from }) => from !== '');
    const unlike = replaced.some(
      ({ label, from, to }) =>
        WHO.includes(label) || (label === 'Age' && Math.abs(Number(from) - Number(to)) > 1),
    );
    const another = !isOwnExport && (row.name === '' || unlike);
    const { changed, replacesTyped } = withChange(record, change);
    const doubt = another
      ? ' is the same person (if not, another is added)'
      : sure
        ? ''
        : ` (one of several): ${detailsOf(describeMember(group, match)).slice(0, 4).join(', ')}`;
    plan.updates.push({
      key: record.id,
      title: match.name + doubt,
      differences: changes,
      suggested: doubt === '' && !unlike && !change.form?.date && !(replacesTyped && replaced.length > 0),
      change: changed,
      ...(another && { namesake: member }),
    });
  }
  return plan;
}

export const addedBy = ({ added, updates }: RosterPlan, answers: Answers): GroupMember[] => [
  ...added,
  ...updates.flatMap((update) => (isAccepted(update, answers) ? [] : (update.namesake ?? []))),
];
