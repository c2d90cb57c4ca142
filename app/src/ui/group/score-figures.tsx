import { formatTenths } from '@pfra/core/format';
import type { Score } from '@pfra/core/scoring/types';
import type { ReactElement } from 'react';
import { Text } from '../controls/text';
import { Verdict } from '../score/verdict';

/** The composite and the verdict, for the end of a MemberRow. */
export function ScoreFigures({ score }: { score: Score }): ReactElement {
  return (
    <>
      {score.compositeTenths !== null && <Text variant="number">{formatTenths(score.compositeTenths)}</Text>}
      <Verdict category={score.category} />
      {score.prorated && (
        <Text variant="caption" tone="muted">
          Estimate
        </Text>
      )}
    </>
  );
}
