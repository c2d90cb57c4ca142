import { formatDate } from '@pfra/core/dates';
import { dotted } from '@pfra/core/format';
import { editionOf, inputOf, recordedTenths } from '@pfra/core/records/facts';
import { componentsOf, failureLine } from '@pfra/core/records/summary';
import type { TestFacts } from '@pfra/core/records/types';
import { altitudeGap, describeGap } from '@pfra/core/scoring/altitude-gap';
import { chartName } from '@pfra/core/scoring/explain';
import type { TestInput } from '@pfra/core/scoring/types';
import { altitudeRange } from '@pfra/core/standards/bands';
import { PFRA_HOLD, UNOFFICIAL } from '@pfra/core/standards/notices';
import { COMPONENTS } from '@pfra/core/terms';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { SinceLast } from './since-last';
import { HowScored } from './how-scored';
import { Columns, LAYOUT, Panel } from '../controls/layout';
import { MostRoom } from './most-room';
import { Notice } from '../controls/notice';
import { ReportRow } from './report-row';
import { Scoreboard } from './scoreboard';
import { Text } from '../controls/text';
import { Tier2Notice } from './tier2-notice';

/** The date, and what kind of score it is. */
export const noteOf = (facts: TestFacts, whatIf?: boolean): string =>
  dotted(
    whatIf && 'What-if',
    facts.prorated && 'Prorated estimate',
    facts.source === 'legacy' && 'Imported',
    formatDate(facts.date),
  );

/** The board of a Screen that shows a Report. */
export function ReportBoard({
  facts,
  idPrefix = 'result-',
  whatIf,
}: {
  facts: TestFacts;
  idPrefix?: string;
  whatIf?: boolean;
}): ReactElement {
  return (
    <Scoreboard
      idPrefix={idPrefix}
      edition={editionOf(facts)}
      tenths={recordedTenths(facts, 'composite')}
      category={facts.category}
      failure={failureLine(facts)}
      note={noteOf(facts, whatIf)}
    />
  );
}

interface ReportProps {
  facts: TestFacts;
  /** The test before rounding, where it is at hand. */
  input?: TestInput;
  /** Controls for giving a body fat figure, shown when Tier 2 applies. */
  tier2?: ReactNode;
  /** The test to compare with. */
  before?: TestFacts;
  /** Stands above the components: a Moment, say. */
  lead?: ReactNode;
  /** An AdvicePanel. It takes the place of "Most room to improve", which it includes. */
  advice?: ReactNode;
  /** Panels that follow the components, or stand beside them in a wide window. */
  children?: ReactNode;
}

/** A whole result. Its figures come from `facts` as they were written down, and are not scored again. */
export function Report({
  facts,
  input: given,
  tier2,
  before,
  lead,
  advice,
  children,
}: ReportProps): ReactElement {
  const input = given ?? inputOf(facts);
  const gap =
    input && facts.cardioEvent === 'run2mi' && facts.cardioValue !== null
      ? altitudeGap(facts.cardioValue, input)
      : null;
  const chart =
    input &&
    dotted(chartName(input), input.altitudeGroup > 0 && altitudeRange(input.altitudeGroup, input.edition));
  const components = componentsOf(facts);
  // On a phone the second column is below the fold, so it is drawn just after the first frame.
  const whole = useDeferredValue(true, false);
  return (
    <Columns>
      <>
        {facts.tier2Flag && <Tier2Notice facts={facts}>{tier2}</Tier2Notice>}
        {lead}
        {advice}
        {components.length > 0 && (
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
            {before && <SinceLast facts={facts} before={before} />}
            {components.map((component) => (
              <ReportRow key={component} facts={facts} before={before} component={component} />
            ))}
          </Panel>
        )}
        {gap && <Notice kind="warning" text={describeGap(gap)} />}
        {COMPONENTS.some((component) => facts.exempt[component]) && <Notice text={PFRA_HOLD} />}
        {facts.cardioEvent === 'walk2km' && (
          <Notice text="The walk is pass or fail. It earns no points, and a test with it is never Excellent." />
        )}
        {!advice && <MostRoom facts={facts} />}
        {facts.source === 'legacy' && (
          <Notice text="This test keeps the score it was given. It is never scored again." />
        )}
        {!editionOf(facts) && (
          <Notice text="This test is shown as it was saved. It was scored on charts that this version of the app does not have, so update the app to correct it." />
        )}
      </>
      <>
        {whole && children}
        {whole && input && <HowScored input={input} />}
        <Text variant="caption" tone="muted" style={LAYOUT.centred}>
          {UNOFFICIAL}
        </Text>
      </>
    </Columns>
  );
}
