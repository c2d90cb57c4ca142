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
import { liveWith, valuesOf, type Live } from '../records/envelope';
import { factsOf } from '../records/facts';
import { readValues } from '../records/kind';
import { CHART_NAMES, COMPONENT_NAMES, EVENT_COMPONENTS, EVENT_INFO, SEX_NAMES } from '../terms';
import { changesFrom, memberFromRoster, type GroupTerms } from './from-roster';
import { fieldsOf, memberOf, scoreMember, withChanges, type GroupMember, type MemberChanges } from './group';
import { MEMBER } from './kinds';
import { matchMembers } from './match-members';

export interface RosterPlan {
  added: GroupMember[];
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
    'Altitude group': member.form.altitudeGroup,
    Tested: member.form.date && formatDate(member.form.date),
  };
}

/** A blank in most cells shows as something still to enter. In these it would pass for an answer. */
const DECIDES = /^(date|altitudeGroup|chart|exempt|didNotFinish|bodyFatPct|\w+(Exempt|Dnf))$/;
const WHO = ['Sex', 'Born', 'Flight', 'Rank'];

/** What came with the member has the stamp of their place in the roster. */
function withChange(record: Live, change: MemberChanges): { changed: Live; replacesTyped: boolean } {
  const added = record.fields.position?.updatedAt ?? record.updatedAt;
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

/** Sorts a roster's rows into new members, changes to those who are here, and rows that cannot be trusted. */
export function planRoster(group: GroupTerms, rows: RosterRow[], stored: Live[]): RosterPlan {
  const plan: RosterPlan = { added: [], updates: [], known: 0, leftOut: [], problems: [] };
  const read = new Map<GroupMember, RosterRow>();
  for (const row of rows) {
    const unsafe = row.problems.some(({ key }) => key === null || DECIDES.test(key));
    (unsafe ? plan.leftOut : plan.problems).push(...row.problems.map(describeProblem));
    if (!unsafe) read.set(memberFromRoster(group, row), row);
  }
  const positionOf = ({ fields }: Live): number => Number(fields.position?.value);
  const records = new Map(
    [...stored]
      .sort((a, b) => positionOf(a) - positionOf(b))
      .map((record) => [memberOf(readValues(MEMBER, valuesOf(record)) ?? {}), record]),
  );
  const matches = matchMembers([...read.keys()], [...records.keys()]);

  for (const [member, row] of read) {
    const { member: match, sure } = matches.get(member) ?? {};
    const record = match && records.get(match);
    if (!match || !record) {
      plan.added.push(member);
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
    const another =
      row.name === '' ||
      replaced.some(
        ({ label, from, to }) =>
          WHO.includes(label) || (label === 'Age' && Math.abs(Number(from) - Number(to)) > 1),
      );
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
      suggested: doubt === '' && !change.form?.date && !(replacesTyped && replaced.length > 0),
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
