import { formatTenths } from '@pfra/core/format';
import type { Score } from '@pfra/core/scoring/types';
import type { ReactElement } from 'react';
import { Row } from '../controls/layout';
import { Text } from '../controls/text';
import { Change } from '../score/since-last';
import { Verdict } from '../score/verdict';

/** The composite and the verdict, for the end of a MemberRow. `change` is in tenths, since the test before. */
export function ScoreFigures({
  score,
  change = null,
}: {
  score: Score;
  change?: number | null;
}): ReactElement {
  return (
    <>
      {score.compositeTenths !== null && (
        <Row>
          {change !== null && <Change tenths={change} />}
          <Text variant="number">{formatTenths(score.compositeTenths)}</Text>
        </Row>
      )}
      <Verdict category={score.category} />
      {score.prorated && (
        <Text variant="caption" tone="muted">
          Estimate
        </Text>
      )}
    </>
  );
}
