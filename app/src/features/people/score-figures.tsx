import { formatTenths } from '@pfra/core/format';
import type { ScoredMember } from '@pfra/core/groups/group';
import type { ReactElement } from 'react';
import { Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { Change } from '../../ui/score/since-last';
import { Verdict } from '../../ui/score/verdict';

/** The end of a MemberRow. `change` is in tenths, since the test before. */
export function ScoreFigures({
  scored,
  change = null,
}: {
  scored: ScoredMember;
  change?: number | null;
}): ReactElement {
  const { compositeTenths, category } = scored.score;
  return (
    <>
      {compositeTenths !== null && (
        <Row>
          {change !== null && <Change tenths={change} />}
          <Text variant="number">{formatTenths(compositeTenths)}</Text>
        </Row>
      )}
      <Verdict category={category} />
    </>
  );
}
