import { formatHalves, formatTenths, formatValue, listOf } from '@pfra/core/format';
import { describeTarget } from '@pfra/core/planning/needed';
import { isWalked } from '@pfra/core/scoring/score';
import type { TestInput } from '@pfra/core/scoring/types';
import { describePosition } from '@pfra/core/standards/hamr-levels';
import { EVENT_INFO, type Component } from '@pfra/core/terms';
import type { Lacking, Needs, TestDay } from '@pfra/core/training/test-day';

/** One statement on the board. A `figure` is in numerals; without one, the `verdict` stands in its place. */
export interface Statement {
  caption: string;
  figure?: string;
  verdict?: string;
  bad?: boolean;
  detail: string;
}

const figureOf = (input: TestInput, component: Component, value: number): string =>
  component === 'bodyComp' ? formatHalves(value) : formatValue(input[`${component}Event`], value);

/** "75", not "75.0". */
export const scoreName = (tenths: number): string => String(tenths / 10);

const UNKNOWN = 'Need –:––';

const captionsOf = ({ edition }: TestInput): [string, string] => [
  `For ${scoreName(edition.passTenths)}, a pass`,
  `For ${scoreName(edition.excellentTenths)}, Excellent`,
];

function detailOf(input: TestInput, component: Component, value: number): string {
  if (component === 'bodyComp') return 'or less, at the waist';
  const event = input[`${component}Event`];
  if (event === 'hamr') return describePosition(value, input.edition);
  const { name, lowerIsBetter } = EVENT_INFO[event];
  return `or ${lowerIsBetter ? 'faster' : 'more'}, in the ${name.toLowerCase()}`;
}

function needStatements(
  input: TestInput,
  { component, pass, excellent, bestTenths, tier2 }: Needs,
): Statement[] {
  const [passCaption, caption] = captionsOf(input);
  const best = bestTenths === null ? '' : `The best result here gives ${formatTenths(bestTenths)}.`;
  const need = (title: string, value: number | null): Statement =>
    value === null
      ? { caption: title, verdict: 'Out of reach', detail: best }
      : {
          caption: title,
          figure: `Need ${figureOf(input, component, value)}`,
          detail: detailOf(input, component, value),
        };
  const toPass = need(passCaption, pass);
  if (pass === null) return [tier2 ? { ...toPass, verdict: 'Only by Tier 2' } : { ...toPass, bad: true }];
  if (!isWalked(input)) return [toPass, need(caption, excellent)];
  return [
    toPass,
    { caption, verdict: 'Not with the walk', detail: 'The walk is pass or fail, and earns no points.' },
  ];
}

function nameOf(input: TestInput, part: Lacking): string {
  const isEvent = part === 'strength' || part === 'core' || part === 'cardio';
  return isEvent ? EVENT_INFO[input[`${part}Event`]].shortName : part;
}

export function statementsOf(input: TestInput, day: TestDay): Statement[] {
  switch (day.kind) {
    case 'needs':
      return needStatements(input, day);
    case 'waiting': {
      const lacking = listOf(day.lacking.map((part) => nameOf(input, part).toLowerCase()));
      const [toPass, toExcel] = captionsOf(input);
      // As tall as the answer, so that the fields under it hardly move.
      return [
        { caption: toPass, figure: UNKNOWN, detail: `Still to enter: ${lacking}.` },
        { caption: toExcel, figure: UNKNOWN, detail: 'Both show once three components are in.' },
      ];
    }
    case 'failed':
      return [
        {
          caption: nameOf(input, day.component),
          verdict: day.finished ? 'Minimum missed' : 'Did not finish',
          bad: true,
          detail: 'No result in another event can make this test a pass.',
        },
      ];
    case 'exempt':
      return [
        { caption: 'On Calculate', verdict: 'Nothing to test', detail: 'Every component is marked exempt.' },
      ];
  }
}

export function tier2Words(input: TestInput, { component, tier2 }: Needs): string | null {
  if (!tier2) return null;
  const { measured, maxPct, otherwise } = tier2;
  const target = otherwise === null ? null : describeTarget(input, component, otherwise);
  if (measured)
    return `This pass counts on the body fat of ${input.bodyFatPct}% entered for this test, which takes the waist out of a failing score. Without it, ${target ? `a pass needs ${target}` : 'no result here passes'}.`;
  return `With this waist, a failing score leads to a body fat assessment. Only if that shows ${maxPct}% or less is the waist left out, and then ${target} passes.`;
}
