import { formatDate } from '../dates';
import { formatHalves, formatRatio, formatResult, formatTenths, formatTime, plural } from '../format';
import { ageBandFor, ageBandName, altitudeRange } from '../standards/bands';
import type { Standards } from '../standards/types';
import {
  CHART_NAMES,
  COMPONENT_NAMES,
  EVENT_COMPONENTS,
  EVENT_INFO,
  SEX_NAMES,
  type EventComponent,
} from '../terms';
import { lookUp, walkLimit } from './event';
import { scoreTest } from './score';
import type { Member, Score, TestInput } from './types';

export interface Explanation {
  title: string;
  text: string;
  /** Where the manual or the charts say so. */
  source: string;
}

/** "Male, 25–29", or the special warfare chart with its date. Null until known. */
export function chartName({ edition, chart, sex, age }: Member): string | null {
  if (chart === 'specwar-eod')
    return `${CHART_NAMES[chart]} chart of ${formatDate(edition.sources.specwarChart.date)}`;
  return sex === null || age === null
    ? null
    : `${SEX_NAMES[sex]}, ${ageBandName(ageBandFor(age, edition).id)}`;
}

function explainBody(input: TestInput, { body, tier2 }: Score): Explanation[] {
  if (!body) return [];
  const height = formatHalves(body.heightHalves);
  const waist = formatHalves(body.waistHalves);
  const quotient = (Math.floor((body.waistHalves * 10_000) / body.heightHalves) / 10_000).toFixed(4);
  const steps = [
    {
      title: 'Rounding',
      text: `Height goes to the nearest half inch: ${input.heightIn} counts as ${height}. The waist goes down to the half inch: ${input.waistIn} counts as ${waist}.`,
      source: '3.15.2.3, 3.15.4.5',
    },
    {
      title: 'Waist-to-height ratio',
      text: `${waist} ÷ ${height} = ${quotient}, cut to ${formatRatio(body.hundredths)} without rounding. That earns ${formatTenths(body.tenths)} points. This component has no minimum.`,
      source: '3.15.4.2, 3.7.1',
    },
  ];
  if (tier2 === 'none') return steps;
  const outcome = {
    needed: 'No figure has been entered.',
    met: `${input.bodyFatPct}% is within the standard, so body composition is exempt and the test is scored again.`,
    notMet: `${input.bodyFatPct}% is over the standard, so the test stays Unsatisfactory.`,
  }[tier2];
  const rule = `A ratio of ${formatRatio(input.edition.tier2.fromHundredths)} or more on a failed test calls for a body fat assessment.`;
  return [...steps, { title: 'Tier 2', text: `${rule} ${outcome}`, source: '3.15.4.7, 3.7.2' }];
}

function explainEvent(input: TestInput, score: Score, component: EventComponent): Explanation[] {
  const event = input[`${component}Event`];
  const value = input[`${component}Value`];
  const { status } = score.components[component];
  const { name: title, lowerIsBetter } = EVENT_INFO[event];
  if (status === 'exempt')
    return [
      { title: COMPONENT_NAMES[component], text: 'Exempt, so left out of the composite.', source: '3.9' },
    ];
  if (value === 'DNF')
    return [{ title, text: 'Not finished, which makes the test Unsatisfactory.', source: '3.10.4' }];
  if (value === null) return [];
  const place = `Group ${input.altitudeGroup} (${altitudeRange(input.altitudeGroup, input.edition)})`;

  if (event === 'walk2km') {
    const limit = walkLimit(input);
    if (limit === null) return [];
    const text = `${formatTime(value)} ${status === 'met' ? 'is within' : 'is over'} the limit of ${formatTime(limit)} for altitude ${place.toLowerCase()}. The walk earns no points, and a test with it is never Excellent.`;
    return [
      { title, text, source: input.altitudeGroup === 0 ? '3.7.3, Table 3.1' : '3.7.3, Tables A3.2 and A3.3' },
    ];
  }

  const found = lookUp(event, value, input);
  if (!found) return [];
  const corrected = formatResult(event, found.corrected);
  const row = formatResult(event, found.rowValue);
  const chartRow =
    status === 'met'
      ? {
          title,
          text: `${corrected} meets the row "${row} or ${lowerIsBetter ? 'faster' : 'more'}", worth ${formatTenths(found.tenths)} points.`,
          source: `Chart: ${chartName(input)}`,
        }
      : {
          title,
          text: `${corrected} misses the minimum of ${row}, so it earns 0 points.`,
          source: `3.7.4; chart: ${chartName(input)}`,
        };
  if (found.corrected === value) return [chartRow];
  const amount = Math.abs(found.corrected - value);
  const change = lowerIsBetter
    ? `takes ${plural(amount, 'second')} off`
    : `adds ${plural(amount, 'shuttle')}`;
  const text = `${place} ${change}: ${formatResult(event, value)} counts as ${corrected}.`;
  return [
    { title: 'Altitude', text, source: `3.15.12.3, Table ${lowerIsBetter ? 'A3.1' : 'A3.4'}` },
    chartRow,
  ];
}

function explainComposite(
  { compositeTenths, earnedTenths, availableTenths, prorated }: Score,
  edition: Standards,
): Explanation[] {
  if (compositeTenths === null) return [];
  const composite = formatTenths(compositeTenths);
  const total = prorated
    ? {
        title: 'Prorating',
        text: `${formatTenths(earnedTenths)} earned ÷ ${availableTenths / 10} available × 100 = ${composite}. The manual gives no formula for this, so it is an estimate.`,
        source: '3.7.2, 3.7.3, 3.9',
      }
    : { title: 'Composite', text: `The four components add up to ${composite}.`, source: '3.7.1' };
  const text = `Excellent starts at ${edition.excellentTenths / 10} and Satisfactory at ${edition.passTenths / 10}. A missed minimum is Unsatisfactory at any composite.`;
  return [total, { title: 'Category', text, source: '3.6.1' }];
}

/** Each step from the measurements to the verdict. */
export function explain(input: TestInput): Explanation[] {
  const score = scoreTest(input);
  return [
    ...explainBody(input, score),
    ...EVENT_COMPONENTS.flatMap((component) => explainEvent(input, score, component)),
    ...explainComposite(score, input.edition),
  ];
}
