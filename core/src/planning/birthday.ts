import { addDays, type CalendarDate } from '../dates';
import { scoreTest } from '../scoring/score';
import type { Score } from '../scoring/types';
import { ageBandFor } from '../standards/bands';
import { editionOn } from '../standards/editions';
import { ageAt, testOn, type Trainee } from '../training/trainee';
import { chartChange } from './next-test';

export interface ChartScore {
  band: string;
  score: Score;
}

export interface Birthday {
  on: CalendarDate;
  before: ChartScore;
  after: ChartScore;
}

/** The member's latest results on both charts, where a birthday by the test date moves them to another. */
export function birthdayBefore(trainee: Trainee, testDate: CalendarDate): Birthday | null {
  const { profile, today } = trainee;
  const edition = editionOn(testDate);
  const change = profile.birthDate && chartChange(profile.birthDate, today, testDate, edition);
  if (!change) return null;
  const input = testOn(trainee, testDate);
  // That chart is the same at every age.
  if (input.chart === 'specwar-eod') return null;
  const scoredOn = (date: CalendarDate): ChartScore => {
    const age = Number(ageAt(trainee, date));
    return { band: ageBandFor(Math.max(age, 0), edition).id, score: scoreTest({ ...input, age }) };
  };
  return { on: change.on, before: scoredOn(addDays(change.on, -1)), after: scoredOn(change.on) };
}
