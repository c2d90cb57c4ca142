import type { TestInput } from '@pfra/core/scoring/types';
import { testOn, traineeOf } from '@pfra/core/training/trainee';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import { useProfile } from '../../state/draft/profile';
import { ownInputOn, readDraft } from '../../state/draft/read-draft';
import { useTests } from '../../state/tests/use-tests';

/** Whose chart a timer scores on, today. It reads no practice, so a long log does not slow a timer. */
export function useRunner(forGuest: boolean): TestInput {
  const today = useApp().today();
  const [profile, tests] = [useProfile(), useTests() ?? []];
  const { current, values } = useDraftActions();
  if (forGuest) {
    const { mode, input } = readDraft(current(), today);
    return mode === 'guest' ? input : { ...input, chart: 'standard', sex: null, age: null };
  }
  const form = ownInputOn(values(), profile, today);
  if (form.sex !== null && form.age !== null) return form;
  const { sex, age, chart } = testOn(traineeOf({ today, profile, tests, practice: [], form }), today);
  return { ...form, sex: form.sex ?? sex, age, chart };
}
