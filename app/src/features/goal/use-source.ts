import { ageOn, type CalendarDate } from '@pfra/core/dates';
import { COMPONENTS } from '@pfra/core/terms';
import { valueIn } from '@pfra/core/planning/effort';
import type { SavedTest } from '@pfra/core/records/types';
import type { TestInput } from '@pfra/core/scoring/types';
import { editionOn } from '@pfra/core/standards/editions';
import { restsOnTyped, testForGoal } from '@pfra/core/training/course';
import { GOAL } from '@pfra/core/training/goal';
import { ageFrom, testOn, type Trainee } from '@pfra/core/training/trainee';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDraftActions } from '../../state/draft/draft';
import { readDraft } from '../../state/draft/read-draft';
import { useSingle } from '../../state/storage/use-single';

/** The results that a plan starts from: the member's latest, their test on Calculate, or a guest's. */
export interface Source {
  kind: 'latest' | 'typed' | 'guest';
  today: CalendarDate;
  /** The results on a date's chart. */
  on(date: CalendarDate): TestInput;
  /** Without it, a birthday before the goal's date is not seen. */
  birthDateKnown: boolean;
  /** Some of the results may be in no test and no log. */
  unsaved: boolean;
  /** What to show beside a figure that was worked out again. */
  lastTest?: SavedTest;
  asTyped?: TestInput;
}

export function useSource(trainee: Trainee | null, fromForm: boolean): Source | null {
  const { current } = useDraftActions();
  const goal = useSingle(GOAL)[0]?.goal;
  // Calculate's test is read, not followed, so coming back into view draws this screen again.
  const [, setVisits] = useState(0);
  useFocusEffect(useCallback(() => (fromForm ? setVisits((count) => count + 1) : undefined), [fromForm]));
  if (!trainee) return null;
  const { today } = trainee;
  const draft = fromForm ? readDraft(current(), today) : null;
  const isTyped = COMPONENTS.some((component) => draft && valueIn(draft.input, component) !== null);
  if (draft && (isTyped || draft.mode === 'guest')) {
    const { input, birthDate } = draft;
    const ageAt = (date: CalendarDate): number | null => {
      if (birthDate) return ageOn(birthDate, date);
      return input.age === null ? null : ageFrom(input.age, draft.date, date);
    };
    return {
      kind: draft.mode === 'guest' ? 'guest' : 'typed',
      today,
      on: (date) => ({ ...input, edition: editionOn(date), age: ageAt(date) }),
      birthDateKnown: birthDate !== null,
      unsaved: true,
      asTyped: input,
    };
  }
  return {
    kind: 'latest',
    today,
    on: (date) => (goal ? testForGoal({ ...goal, date }, trainee) : testOn(trainee, date)),
    birthDateKnown: Boolean(trainee.profile.birthDate),
    unsaved: goal ? restsOnTyped(goal, trainee) : false,
    lastTest: lastScored(trainee),
  };
}

export const lastScored = ({ tests }: Trainee): SavedTest | undefined =>
  tests.find(({ composite }) => composite !== null);
