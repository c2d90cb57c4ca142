import { inputOf } from '@pfra/core/records/facts';
import type { TestInput } from '@pfra/core/scoring/types';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useApp } from '../app';
import { useDraftActions } from './draft';
import { readDraft } from './read-draft';
import { useTests } from '../tests/use-tests';

export interface OwnTest {
  input: TestInput;
  source: 'typed' | 'saved';
  /** What is set on Calculate, whatever was saved: its chart, altitude and events. Only a blank sex, age or height is filled in. */
  form: TestInput;
}

/**
 * The test on Calculate as it stood when this screen came into view, so that typing there does not redraw this
 * one. With no result typed, the member's last saved test fills in, on the form's edition.
 */
export function useOwnTest(): OwnTest {
  const { today } = useApp();
  const { current } = useDraftActions();
  const [draft, setDraft] = useState(current);
  useFocusEffect(useCallback(() => setDraft(current()), [current]));
  const newest = useTests()?.find(({ source }) => source === 'app');

  const { input } = readDraft(draft, today());
  const untouched =
    draft.mode === 'own' &&
    (input.waistIn ?? input.strengthValue ?? input.coreValue ?? input.cardioValue) === null;
  const last = untouched && newest ? inputOf(newest) : null;
  if (!last) return { input, source: 'typed', form: input };
  const { edition } = input;
  const person = {
    sex: input.sex ?? last.sex,
    age: input.age ?? last.age,
    heightIn: input.heightIn ?? last.heightIn,
  };
  return {
    source: 'saved',
    input: { ...last, edition, ...person },
    form: { ...input, ...person },
  };
}
