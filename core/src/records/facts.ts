import type { CalendarDate } from '../dates';
import { outcomeOf } from '../scoring/outcome';
import { scoreTest } from '../scoring/score';
import type { EventValue, TestInput } from '../scoring/types';
import { ageBandFor } from '../standards/bands';
import { editionByVersion, editionOn } from '../standards/editions';
import type { Standards } from '../standards/types';
import { EVENTS, noExemptions, type Component, type EventComponent } from '../terms';
import type { TestFacts } from './types';

/** Scores a test and writes it down. Only what counted is kept. */
export function factsOf(input: TestInput, date: CalendarDate): TestFacts {
  const score = scoreTest(input);
  const { edition, exempt } = input;
  const result = (component: EventComponent): number | null => {
    const value = input[`${component}Value`];
    return exempt[component] || value === 'DNF' ? null : value;
  };
  const { bodyComp, strength, core, cardio } = score.components;
  const status = {
    bodyComp: bodyComp.status,
    strength: strength.status,
    core: core.status,
    cardio: cardio.status,
  };
  const stopped = (component: EventComponent): boolean => status[component] === 'dnf';
  return {
    date,
    sex: input.sex,
    ageAtTest: input.age,
    ageBand: input.age === null ? null : ageBandFor(input.age, edition).id,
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
    status,
    source: 'app',
    standardsVersion: edition.version,
  };
}

/** The edition that scored a test, or undefined if this build lacks it. A legacy test is shown against its date's. */
export function editionOf(facts: TestFacts): Standards | undefined {
  return facts.source === 'legacy' ? editionOn(facts.date) : editionByVersion(facts.standardsVersion);
}

/** The input that gave these facts. Null for a legacy test, and for one whose edition this build lacks. */
export function inputOf(facts: TestFacts): TestInput | null {
  const { sex, chart, altitudeGroup, heightIn, waistIn, exempt, bodyFatPct } = facts;
  const edition = editionOf(facts);
  if (facts.source !== 'app' || !edition) return null;
  if (chart === null || altitudeGroup === null) return null;
  const result = (component: EventComponent): EventValue =>
    facts.didNotFinish[component] ? 'DNF' : facts[`${component}Value`];
  return {
    edition,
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
  return date < editionOn(date).effectiveFrom;
}

export const toTenths = (points: number): number => Math.round(points * 10);

/** The recorded points of a component, or the composite, in tenths. */
export function recordedTenths(facts: TestFacts, part: Component | 'composite'): number | null {
  const points = part === 'composite' ? facts.composite : facts[`${part}Pts`];
  return points === null ? null : toTenths(points);
}
