import type { CalendarDate } from '../dates';
import { outcomeOf } from '../scoring/outcome';
import { scoreTest } from '../scoring/score';
import type { EventValue, TestInput } from '../scoring/types';
import { ageBandFor } from '../standards/bands';
import { STANDARDS } from '../standards/current';
import { EVENTS, noExemptions, type Component, type EventComponent } from '../terms';
import type { TestFacts } from './types';

/** Scores a test and writes it down. Only what counted is kept. */
export function factsOf(input: TestInput, date: CalendarDate): TestFacts {
  const score = scoreTest(input);
  const { exempt } = input;
  const result = (component: EventComponent): number | null => {
    const value = input[`${component}Value`];
    return exempt[component] || value === 'DNF' ? null : value;
  };
  const stopped = (component: EventComponent): boolean => score.components[component].status === 'dnf';
  return {
    date,
    sex: input.sex,
    ageAtTest: input.age,
    ageBand: input.age === null ? null : ageBandFor(input.age).id,
    chart: input.chart,
    altitudeGroup: input.altitudeGroup,
    heightIn: score.body && score.body.heightHalves / 2,
    waistIn: score.body && score.body.waistHalves / 2,
    strengthEvent: exempt.strength ? null : input.strengthEvent,
    strengthValue: result('strength'),
    coreEvent: exempt.core ? null : input.coreEvent,
    coreValue: result('core'),
    cardioEvent: exempt.cardio ? null : input.cardioEvent,
    cardioValue: result('cardio'),
    exempt,
    didNotFinish: { strength: stopped('strength'), core: stopped('core'), cardio: stopped('cardio') },
    bodyFatPct: score.tier2 === 'none' ? null : input.bodyFatPct,
    riskLevel: score.body && score.body.risk,
    ...outcomeOf(score),
    source: 'app',
    standardsVersion: STANDARDS.version,
  };
}

/** The input that gave these facts. Null for a test that today's charts did not score. */
export function inputOf(facts: TestFacts): TestInput | null {
  const { sex, chart, altitudeGroup, heightIn, waistIn, exempt, bodyFatPct } = facts;
  if (facts.source !== 'app' || facts.standardsVersion !== STANDARDS.version) return null;
  if (chart === null || altitudeGroup === null) return null;
  const result = (component: EventComponent): EventValue =>
    facts.didNotFinish[component] ? 'DNF' : facts[`${component}Value`];
  return {
    sex,
    chart,
    altitudeGroup,
    heightIn,
    waistIn,
    exempt,
    bodyFatPct,
    age: facts.ageAtTest,
    strengthEvent: facts.strengthEvent ?? EVENTS.strength[0],
    strengthValue: result('strength'),
    coreEvent: facts.coreEvent ?? EVENTS.core[0],
    coreValue: result('core'),
    cardioEvent: facts.cardioEvent ?? EVENTS.cardio[0],
    cardioValue: result('cardio'),
  };
}

/** A test scored elsewhere, of which only the date is known so far. */
export function legacyFacts(date: CalendarDate): TestFacts {
  return {
    date,
    sex: null,
    ageAtTest: null,
    ageBand: null,
    chart: null,
    altitudeGroup: null,
    heightIn: null,
    waistIn: null,
    strengthEvent: null,
    strengthValue: null,
    coreEvent: null,
    coreValue: null,
    cardioEvent: null,
    cardioValue: null,
    exempt: noExemptions(),
    didNotFinish: { strength: false, core: false, cardio: false },
    bodyFatPct: null,
    whtr: null,
    riskLevel: null,
    bodyCompPts: null,
    strengthPts: null,
    corePts: null,
    cardioPts: null,
    composite: null,
    prorated: null,
    minimumsMet: null,
    category: null,
    tier2Flag: null,
    source: 'legacy',
    standardsVersion: null,
  };
}

/** Whether the test was taken before the 2026 PFRA, so that its events and points do not compare. */
export function predatesStandards({ date }: Pick<TestFacts, 'date'>): boolean {
  return date < STANDARDS.effectiveFrom;
}

/** The recorded points of a component, or the composite, in tenths. */
export function recordedTenths(facts: TestFacts, part: Component | 'composite'): number | null {
  const points = part === 'composite' ? facts.composite : facts[`${part}Pts`];
  return points === null ? null : Math.round(points * 10);
}
