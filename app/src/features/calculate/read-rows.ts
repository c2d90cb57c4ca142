import { fieldsOf, limitOf, usesHamrLevels } from '@pfra/core/entry/test-form';
import { dotted, formatRatio, formatTenths, plural } from '@pfra/core/format';
import { boundsOf } from '@pfra/core/planning/bounds';
import { EVENT_COMPONENTS, EVENT_INFO, type EventComponent, type EventId } from '@pfra/core/terms';
import type { Readout, Shown } from '../../platform/live-types';
import { TIME_PATTERN, timeReading } from '../../ui/controls/time-reading';
import { hintFor } from './guidance';
import type { LiveTest } from './live-test';

const figure = (text: string | null): Shown => ({ text: text ?? '–', tone: 'text' });

const points = (tenths: number | null, missed?: boolean): Shown =>
  tenths === null
    ? { text: '–', tone: 'muted' }
    : { text: formatTenths(tenths), tone: missed ? 'bad' : 'text' };

/** The last line of a row: what is wrong with it, or else what to aim for. */
const hint = (text: string, problem?: string, bad?: boolean): Shown =>
  problem ? { text: problem, tone: 'bad', alert: true } : { text, tone: bad ? 'bad' : 'muted' };

const CAPTIONS = { reps: 'Reps', shuttles: 'Shuttles', seconds: 'Time' };
const EXEMPT = hint('Left out of the composite');
const STOPPED = hint('A test that is not finished is Unsatisfactory');

function describe(event: EventId): string {
  const { name, unit } = EVENT_INFO[event];
  return unit === 'seconds'
    ? `${name} · type ${event === 'plank' ? '230 for 2:30' : '1530 for 15:30'}`
    : name;
}

function readBody({ form, input, score, problems }: LiveTest): Readout {
  const { body, components } = score;
  const aim =
    components.bodyComp.status === 'exempt' ? 'Exempt: Tier 2 met' : hintFor(input, score, 'bodyComp');
  const text = dotted(body && `${body.risk} risk`, aim) || 'Waist-to-height ratio';
  return {
    age: { text: form.age },
    height: { text: form.height },
    waist: { text: form.waist },
    'waist-max': figure(boundsOf(input, 'bodyComp').max),
    ratio: figure(body && formatRatio(body.hundredths)),
    'bodyComp-points': points(components.bodyComp.tenths),
    'bodyComp-hint': form.exempt.bodyComp ? EXEMPT : hint(text, problems.height ?? problems.waist),
  };
}

function readEvent(test: LiveTest, component: EventComponent, readout: Readout): void {
  const { form, input, score, problems, midway } = test;
  const fields = fieldsOf(form, component);
  if (fields.length === 0) {
    readout[`${component}-hint`] = form.exempt[component] ? EXEMPT : STOPPED;
    return;
  }
  for (const field of fields) readout[field] = { text: form[field] };
  const event = form[`${component}Event`];
  readout[`${component}Value-caption`] = { text: CAPTIONS[EVENT_INFO[event].unit], tone: 'muted' };
  const limit = limitOf(form, `${component}Value`, input.edition);
  const reading = timeReading(limit, form[`${component}Value`]);
  readout[`${component}Value-reading`] = reading
    ? { text: reading, tone: 'accentText' }
    : { text: limit.kind === 'time' ? TIME_PATTERN : '', tone: 'muted' };

  const { min, max } = boundsOf(input, component);
  readout[`${component}-min`] = figure(min);
  readout[`${component}-max`] = figure(max);

  const { status, tenths } = score.components[component];
  const early = status === 'missed' && component === midway;
  const missed = status === 'missed' && !early;
  readout[`${component}-points`] = points(early ? null : tenths, missed);
  const value = input[`${component}Value`];
  const total =
    component === 'cardio' && usesHamrLevels(form) && typeof value === 'number' && plural(value, 'shuttle');
  readout[`${component}-hint`] = hint(
    dotted(total, !early && hintFor(input, score, component)) || describe(event),
    fields.map((field) => problems[field]).find(Boolean),
    missed,
  );
}

/** What the rows' places show. A field's slot is its name in the form. */
export function readRows(test: LiveTest): Readout {
  const readout = readBody(test);
  for (const component of EVENT_COMPONENTS) readEvent(test, component, readout);
  return readout;
}
