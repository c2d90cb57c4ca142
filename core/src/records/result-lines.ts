import { formatValue } from '../format';
import { EVENT_COMPONENTS, EVENTS, type EventComponent } from '../terms';
import { summarize } from './summary';
import type { TestFacts } from './types';

/** A result at its shortest, such as "Run", "15:30" and "−0:12". */
export interface ResultLine {
  name: string;
  value: string;
  /** Null unless both tests have this same event, with different results. */
  change: string | null;
}

function changeOf(now: number, then: number | null, format: (value: number) => string): string | null {
  return then === null || then === now ? null : `${now > then ? '+' : '−'}${format(Math.abs(now - then))}`;
}

const inches = (value: number): string => value.toFixed(1);

function waistLine({ exempt, waistIn }: TestFacts, before?: TestFacts): ResultLine | null {
  if (waistIn === null) return exempt.bodyComp ? { name: 'Waist', value: 'Exempt', change: null } : null;
  return {
    name: 'Waist',
    value: inches(waistIn),
    change: changeOf(waistIn, before?.waistIn ?? null, inches),
  };
}

function eventLine(component: EventComponent, test: TestFacts, before?: TestFacts): ResultLine | null {
  const { name, status } = summarize(test, component);
  if (status === 'exempt') return { name, value: 'Exempt', change: null };
  if (status === 'dnf') return { name, value: 'Stopped', change: null };
  const [event, value] = [test[`${component}Event`], test[`${component}Value`]];
  if (value === null) return null;
  const format = (amount: number): string => formatValue(event ?? EVENTS[component][0], amount);
  const then = event !== null && before?.[`${component}Event`] === event ? before[`${component}Value`] : null;
  return { name, value: format(value), change: changeOf(value, then, format) };
}

/** The results that a test has, in the order of testing, each against the same event in `before`. */
export const resultLines = (test: TestFacts, before?: TestFacts): ResultLine[] =>
  [
    waistLine(test, before),
    ...EVENT_COMPONENTS.map((component) => eventLine(component, test, before)),
  ].filter((line) => line !== null);
