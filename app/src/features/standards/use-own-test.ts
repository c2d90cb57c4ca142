import { inputOf } from '@pfra/core/records/facts';
import type { TestInput } from '@pfra/core/scoring/types';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useApp } from '../../state/app';
import { readDraft, useDraftActions } from '../../state/draft';
import { useTests } from '../../state/tests';

/**
 * The test on Calculate as it stood when this tab came into view, so that typing there does not redraw the
 * charts. With no result typed, the member's last saved test fills in.
 */
export function useOwnTest(): TestInput {
  const { today } = useApp();
  const { current } = useDraftActions();
  const [draft, setDraft] = useState(current.get);
  useFocusEffect(useCallback(() => setDraft(current.get()), [current]));
  const newest = useTests()?.all[0];

  const { input } = readDraft(draft, today());
  const untouched =
    draft.mode === 'own' &&
    (input.waistIn ?? input.strengthValue ?? input.coreValue ?? input.cardioValue) === null;
  const last = untouched && newest ? inputOf(newest) : null;
  if (!last) return input;
  return {
    ...last,
    sex: input.sex ?? last.sex,
    age: input.age ?? last.age,
    heightIn: input.heightIn ?? last.heightIn,
  };
}
