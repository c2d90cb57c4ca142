import { editionOf } from '@pfra/core/records/facts';
import type { TestFacts } from '@pfra/core/records/types';
import type { ReactElement, ReactNode } from 'react';
import { Notice } from '../controls/notice';

export function Tier2Notice({ facts, children }: { facts: TestFacts; children?: ReactNode }): ReactElement {
  const { sex, whtr, bodyFatPct, bodyCompPts } = facts;
  const edition = editionOf(facts);
  const limits = edition?.tier2.maxBodyFatPct;
  const limit = !limits
    ? 'the standard'
    : sex
      ? `${limits[sex]}%`
      : `${limits.male}% for a man or ${limits.female}% for a woman`;
  let words: Parameters<typeof Notice>[0] = {
    kind: 'warning',
    title: 'Tier 2 body fat assessment needed',
    text: `The test is failing with a waist-to-height ratio of ${whtr?.toFixed(2)}. With body fat at or under ${limit}, body composition becomes exempt and the test is scored again.`,
  };
  if (bodyFatPct !== null && sex !== null) {
    words =
      bodyCompPts === null
        ? {
            kind: 'success',
            title: 'Tier 2 met',
            text: `${bodyFatPct}% body fat is within ${limit}. Body composition is exempt and the test was scored again${facts.category === 'Unsatisfactory' ? ', but it still does not pass' : ''}.`,
          }
        : {
            kind: 'warning',
            title: 'Tier 2 not met',
            text: `${bodyFatPct}% body fat is over ${limit}, so the test stays Unsatisfactory.`,
          };
  }
  return (
    <Notice testID="tier2" {...words}>
      {children}
    </Notice>
  );
}
