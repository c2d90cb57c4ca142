import { isFigureSettled } from '@pfra/core/entry/tier2-figure';
import type { TestInput } from '@pfra/core/scoring/types';
import { useMemo, useState } from 'react';

/**
 * The test without its body fat figure, while that is being typed and a further key could change the verdict.
 * Call the setter with true on each key in the field, and with false when it is left.
 */
export function useBodyFatTyping(input: TestInput, typed: string): [TestInput, (typing: boolean) => void] {
  const [typing, setTyping] = useState(false);
  const waits = typing && !isFigureSettled(typed, input);
  return [useMemo(() => (waits ? { ...input, bodyFatPct: null } : input), [input, waits]), setTyping];
}
