import { formatDate } from '../../dates';
import { dotted } from '../../format';
import { GROUP, PERSON } from '../../groups/kinds';
import { patched, restored } from '../../records/changes';
import { isLive, keyOf, valuesOf, type Envelope, type Live } from '../../records/envelope';
import { flatten, newestFirst } from '../../records/flat-test';
import { isValid, singleOf } from '../../records/kind';
import { isPassing } from '../../records/kinds';
import { PRACTICE } from '../../training/practice';
import { SESSION } from '../../training/programme';
import { PROFILE } from '../../records/profile';
import { TEST } from '../../records/schema';
import type { SavedTest } from '../../records/types';
import { pairUp } from './pair-up';
import { acceptedOf, differences, type Answers, type Update } from '../updates';
import { describeTest } from './describe';
import { describePractice } from './describe-training';
import { changesOf, SINGLES } from './plan-single';
import { idFrom } from './legacy-record';
import { recordsIn, type Import } from './read-import';
import { updateTest } from './update-test';

export type Found = Pick<Import, 'own' | 'tests' | 'others' | 'denials'>;

export interface ImportPlan {
  /** What is new here, with groups and records of other kinds that the file brings up to date. */
  added: Live[];
  updates: Update<Live>[];
  /** What is here already, as far as anyone would see. */
  known: Live[];
  /** What someone might expect to be changed, and is not. */
  remarks: string[];
}

const dateAndScore = ({ date, composite }: SavedTest): string => `${date} ${composite}`;
const withLabels = (test: SavedTest): string => `${dateAndScore(test)} ${test.tag} ${test.note}`;
const titleOf = ({ date, composite }: SavedTest): string =>
  dotted(formatDate(date, 'long'), composite?.toFixed(1));
const byId = ({ id }: SavedTest): string => id;

/** The surest first, so that of two tests with one date and score, each row finds its own. */
const SIGNS = [
  (test: SavedTest): string =>
    `${withLabels(test)} ${test.strengthValue} ${test.coreValue} ${test.cardioValue}`,
  withLabels,
  byId,
  dateAndScore,
];

function planTests(
  plan: ImportPlan,
  copies: Live[],
  held: Map<string, Envelope>,
  { own, denials }: Found,
  nowMs: number,
): void {
  const records = new Map<SavedTest, Live>();
  const flat = (list: Live[]): SavedTest[] =>
    list.map((record) => {
      const test = flatten(record);
      records.set(test, record);
      return test;
    });
  const rows = flat(copies);
  const mine = flat(
    [...held.values()].filter(isLive).filter((record) => record.kind === TEST.name && isValid(TEST, record)),
  );
  const pairs = pairUp(rows, mine.sort(newestFirst), own ? [byId] : SIGNS);
  const matched = new Set(pairs.values());
  const unmatched = new Map(
    own ? [] : mine.filter((test) => !matched.has(test)).map((test) => [test.date, test]),
  );

  for (const row of rows) {
    const match = pairs.get(row);
    let copy = records.get(row) as Live;
    const record = match && records.get(match);
    if (!match || !record) {
      while (!own && isLive(held.get(keyOf(copy)))) copy = { ...copy, id: idFrom(copy.id) };
      plan.added.push(copy);
      const sameDay = unmatched.get(row.date);
      if (sameDay)
        plan.remarks.push(
          `${titleOf(row)} is added beside the ${sameDay.composite?.toFixed(1) ?? 'test'} that you have on that day.`,
        );
      continue;
    }
    const update = updateTest(record, copy, own, nowMs, denials?.get(row.id));
    const after = describeTest(flatten(update.record));
    const changes = differences(describeTest(match), after);
    const untaken =
      match.source === 'app'
        ? differences(after, describeTest(row)).filter(
            ({ label, to }) => to !== '' && label !== 'Tag' && label !== 'Note',
          )
        : [];
    if (untaken.length > 0)
      plan.remarks.push(
        `${titleOf(match)} was scored here, and keeps its results. The file differs in: ${untaken.map(({ label }) => label).join(', ')}. To change it, open it in History.`,
      );
    if (changes.length === 0) plan.known.push(own ? update.record : record);
    else
      plan.updates.push({
        key: keyOf(record),
        title: titleOf(match),
        differences: changes,
        suggested: !update.undoesEdit,
        change: update.record,
      });
  }
}

/** A blank is filled unless that is turned down. A value is replaced only when asked for, since the file may be someone else's. */
function planSingles(
  plan: ImportPlan,
  copies: Map<string, Live>,
  held: Map<string, Envelope>,
  nowMs: number,
): void {
  let someoneElse = false;
  for (const [kind, { name }] of SINGLES) {
    const key = keyOf(singleOf({ name: kind }));
    const copy = copies.get(key);
    if (!copy) continue;
    const { fill, replace } = changesOf(copy, held.get(key), nowMs);
    someoneElse ||= replace.differences.some(({ label }) => label === 'Sex' || label === 'Birth date');
    if (fill.differences.length === 0) plan.known.push(fill.change);
    else
      plan.updates.push({
        ...fill,
        key: `fill ${kind}`,
        title: `Add to your ${name}`,
        suggested: !someoneElse,
      });
    if (replace.differences.length > 0)
      plan.updates.push({
        ...replace,
        key: `replace ${kind}`,
        title: `Change your ${name}`,
        suggested: false,
      });
  }
}

/** An entry that differs is listed, and ticked unless it was edited here after the file was made. */
function planPractice(plan: ImportPlan, copy: Live, held: Live, nowMs: number): void {
  const [mine, given] = [describePractice(valuesOf(held)), describePractice(valuesOf(copy))];
  const changes = differences(mine, given);
  const change = changes.length > 0 && patched(copy, held, valuesOf(copy), nowMs);
  if (!change) return void plan.known.push(held);
  const suggested = String(copy.fields.result?.updatedAt) >= String(held.fields.result?.updatedAt);
  plan.updates.push({
    key: keyOf(copy),
    title: `Practice of ${mine.Date}`,
    differences: changes,
    suggested,
    change,
  });
}

/** Sorts what a file holds into what is new, what would change something here, and what is here already. */
export function planImport(found: Found, stored: Envelope[], nowMs: number): ImportPlan {
  const plan: ImportPlan = { added: [], updates: [], known: [], remarks: [] };
  const held = new Map(stored.map((record) => [keyOf(record), record]));
  const copies = new Map(recordsIn(found).map((copy) => [keyOf(copy), copy]));
  const tests: Live[] = [];
  for (const [key, copy] of copies) {
    const mine = held.get(key);
    if (copy.kind === TEST.name) tests.push(copy);
    else if (copy.kind === PRACTICE.name && isLive(mine) && isValid(PRACTICE, mine))
      planPractice(plan, copy, mine, nowMs);
    else if (!SINGLES.has(copy.kind) && !isPassing(copy.kind))
      (restored(mine, copy, nowMs) === mine ? plan.known : plan.added).push(copy);
  }
  planSingles(plan, copies, held, nowMs);
  planTests(plan, tests, held, found, nowMs);
  return plan;
}

export interface Imported {
  tests: number;
  /** These two were added, or brought up to date. */
  groups: number;
  people: number;
  practice: number;
  /** Tests and practice entries that were changed. */
  updates: number;
  profile: boolean;
  /** The goal, the next test, the training settings or a ticked session. */
  training: boolean;
}

export function importedBy({ added, updates }: ImportPlan, answers: Answers): Imported {
  const groupIds = added.flatMap(({ kind, id, fields }) =>
    kind === GROUP.name ? id : (fields.groupId?.value ?? []),
  );
  const changed = acceptedOf(updates, answers).map(({ change }) => change.kind);
  return {
    tests: added.filter(({ kind }) => kind === TEST.name).length,
    groups: new Set(groupIds).size,
    people: added.filter(({ kind }) => kind === PERSON.name).length,
    practice: added.filter(({ kind }) => kind === PRACTICE.name).length,
    updates: changed.filter((kind) => !SINGLES.has(kind)).length,
    profile: changed.includes(PROFILE.name),
    training:
      changed.some((kind) => SINGLES.has(kind) && kind !== PROFILE.name) ||
      added.some(({ kind }) => kind === SESSION.name),
  };
}
