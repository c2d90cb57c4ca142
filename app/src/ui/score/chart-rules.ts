import { isEvent, type Measure } from '@pfra/core/records/measures';
import { minimumTenths } from '@pfra/core/scoring/room';
import type { Standards } from '@pfra/core/standards/types';
import type { Rule } from '../charts/plot';

/** The levels to draw across a chart of points. A result has none, since what it needs changes with age and altitude. */
export function rulesOf(measure: Measure, edition: Standards | undefined): Rule[] {
  if (!edition || measure === 'waist' || isEvent(measure)) return [];
  const rule = (name: string, value: number): Rule => ({ value, label: `${name} ${value / 10}` });
  if (measure === 'composite')
    return [rule('Pass', edition.passTenths), rule('Excellent', edition.excellentTenths)];
  const full = rule('Full points', edition.maxTenths[measure]);
  return measure === 'bodyComp' ? [full] : [rule('Minimum', minimumTenths(measure, edition)), full];
}
