import { isScorable } from '@pfra/core/records/scorable';
import { useCallback, useState, type ReactElement } from 'react';
import { useScoredDraft } from '../../state/draft/use-scored-draft';
import { useTests } from '../../state/tests/use-tests';
import { NotScored } from './not-scored';
import { ScoredResult, type ScoredResultProps } from './scored-result';

export function ResultScreen(): ReactElement {
  const draft = useScoredDraft();
  const tests = useTests();
  // Saving empties the form and adds a test. Holding both keeps the result on screen, undrawn, until it has left.
  const [held, setHeld] = useState<Pick<ScoredResultProps, 'draft' | 'tests'> | null>(null);
  const shown = held ?? { draft, tests };
  const hold = useCallback(
    (on: boolean) => setHeld(on ? { draft: shown.draft, tests: shown.tests } : null),
    [shown.draft, shown.tests],
  );
  return isScorable(shown.draft) ? (
    <ScoredResult {...shown} onHold={hold} />
  ) : (
    <NotScored draft={shown.draft} />
  );
}
