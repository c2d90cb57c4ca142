import { formatDate } from '@pfra/core/dates';
import { editionOf, inputOf, recordedTenths } from '@pfra/core/records/facts';
import { failureLine } from '@pfra/core/records/summary';
import type { TestFacts } from '@pfra/core/records/types';
import { altitudeGap, describeGap } from '@pfra/core/scoring/altitude-gap';
import { chartName } from '@pfra/core/scoring/explain';
import type { TestInput } from '@pfra/core/scoring/types';
import { altitudeRange } from '@pfra/core/standards/bands';
import { PFRA_HOLD, UNOFFICIAL } from '@pfra/core/standards/notices';
import { COMPONENTS } from '@pfra/core/terms';
import type { ReactElement, ReactNode } from 'react';
import { HowScored } from './how-scored';
import { Columns, LAYOUT, Panel } from '../controls/layout';
import { MostRoom } from './most-room';
import { Notice } from '../controls/notice';
import { ReportRow } from './report-row';
import { Scoreboard } from './scoreboard';
import { Text } from '../controls/text';
import { Tier2Notice } from './tier2-notice';

/** The board of a Screen that shows a Report. */
export function ReportBoard({
  facts,
  idPrefix = 'result-',
}: {
  facts: TestFacts;
  idPrefix?: string;
}): ReactElement {
  const note = [
    facts.prorated && 'Prorated estimate',
    facts.source === 'legacy' && 'Imported',
    formatDate(facts.date),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Scoreboard
      idPrefix={idPrefix}
      edition={editionOf(facts)}
      tenths={recordedTenths(facts, 'composite')}
      category={facts.category}
      failure={failureLine(facts)}
      note={note}
    />
  );
}

interface ReportProps {
  facts: TestFacts;
  /** The test before rounding, where it is at hand. */
  input?: TestInput;
  /** Controls for giving a body fat figure, shown when Tier 2 applies. */
  tier2?: ReactNode;
  /** Panels that follow the components, or stand beside them in a wide window. */
  children?: ReactNode;
}

/** A whole result. Its figures come from `facts` as they were written down, and are not scored again. */
export function Report({ facts, input: given, tier2, children }: ReportProps): ReactElement {
  const input = given ?? inputOf(facts);
  const gap =
    input && facts.cardioEvent === 'run2mi' && facts.cardioValue !== null
      ? altitudeGap(facts.cardioValue, input)
      : null;
  const chart =
    input &&
    [chartName(input), input.altitudeGroup > 0 && altitudeRange(input.altitudeGroup, input.edition)]
      .filter(Boolean)
      .join(' · ');
  return (
    <Columns>
      <>
        {facts.tier2Flag && <Tier2Notice facts={facts}>{tier2}</Tier2Notice>}
        <Panel
          flush
          title="Components"
          actions={
            chart ? (
              <Text variant="small" tone="muted" style={LAYOUT.shrink}>
                {chart}
              </Text>
            ) : null
          }
        >
          {COMPONENTS.map((component) => (
            <ReportRow key={component} facts={facts} component={component} />
          ))}
        </Panel>
        {gap && <Notice kind="warning" text={describeGap(gap)} />}
        {COMPONENTS.some((component) => facts.exempt[component]) && <Notice text={PFRA_HOLD} />}
        {facts.cardioEvent === 'walk2km' && (
          <Notice text="The walk is pass or fail. It earns no points, and a test with it is never Excellent." />
        )}
        <MostRoom facts={facts} />
        {facts.source === 'legacy' && (
          <Notice text="This test keeps the score it was given. It is never scored again." />
        )}
        {!editionOf(facts) && (
          <Notice text="This test is shown as it was saved. It was scored on charts that this version of the app does not have, so update the app to correct it." />
        )}
      </>
      <>
        {children}
        {input && <HowScored input={input} />}
        <Text variant="caption" tone="muted" style={LAYOUT.centred}>
          {UNOFFICIAL}
        </Text>
      </>
    </Columns>
  );
}
