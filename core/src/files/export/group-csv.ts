import { typedResult } from '../../entry/test-form';
import { readTyped } from '../../entry/typed';
import { LIMITS } from '../../scoring/limits';
import { OUTCOME_COLUMNS, outcomeCells } from './outcome-columns';
import { outcomeOf } from '../../scoring/outcome';
import { writeExcelCsv, type Cell } from '../tables/write-csv';
import { COMPONENTS, EVENT_COMPONENTS } from '../../terms';
import type { ScoredMember } from '../../groups/group';
import { remarksOf } from '../../groups/summary';

const INPUT_COLUMNS = [
  'name',
  'date',
  'sex',
  'age',
  'chart',
  'altitudeGroup',
  'heightIn',
  'waistIn',
  ...EVENT_COMPONENTS.flatMap((component) => [`${component}Event`, `${component}Value`]),
  'exempt',
  'bodyFatPct',
];

function cellsOf(member: ScoredMember): Cell[] {
  const { name, date, form, input, score } = member;
  const results = EVENT_COMPONENTS.flatMap((component) => {
    const [event, value] = [input[`${component}Event`], input[`${component}Value`]];
    return [event, value === 'DNF' ? value : typedResult(event, value)];
  });
  const exempt = COMPONENTS.filter((component) => input.exempt[component]).join(' ');
  return [
    name,
    date,
    input.sex,
    input.age,
    input.chart,
    input.altitudeGroup,
    // The scorer's input has no height for a member who is exempt, but their next test needs it.
    readTyped(LIMITS.height, form.height).value,
    input.waistIn,
    ...results,
    exempt,
    input.bodyFatPct,
    ...outcomeCells(outcomeOf(score)),
    remarksOf(member),
    'Unofficial',
    member.rank,
    member.flight,
  ];
}

/** It reads back as a roster, in the app and with `pfra score`. */
export function groupCsv(members: ScoredMember[]): string {
  return writeExcelCsv([
    [...INPUT_COLUMNS, ...OUTCOME_COLUMNS, 'remarks', 'status', 'rank', 'flight'],
    ...members.map(cellsOf),
  ]);
}
