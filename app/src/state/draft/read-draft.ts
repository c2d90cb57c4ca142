import { ageOn } from '@pfra/core/dates';
import type { DraftFields } from '@pfra/core/entry/draft';
import { formFromProfile } from '@pfra/core/entry/form-defaults';
import {
  EMPTY_FORM,
  readForm,
  type FormContext,
  type FormReading,
  type TestForm,
} from '@pfra/core/entry/test-form';
import type { Profile } from '@pfra/core/records/profile';
import type { SavedTest, TestLabels } from '@pfra/core/records/types';
import type { TestInput } from '@pfra/core/scoring/types';

/** The test on Calculate. */
export type Draft = Pick<FormContext, 'birthDate'> & {
  form: TestForm;
  /** A correction holds only the labels that were changed in it. */
  labels: Partial<TestLabels>;
  typedOn?: DraftFields['typedOn'];
} & ({ mode: 'own'; testId?: string } | { mode: 'guest' } | { mode: 'correction'; original: SavedTest });

export function draftOf(
  { front, testId, scoredOn, typedOn, early, ...own }: DraftFields,
  profile: Profile,
): Draft {
  const { tag, note, ...edits } = front?.edits ?? { ...own, ...early };
  const labels = { ...(tag !== undefined && { tag }), ...(typeof note === 'string' && { note }) };
  const form = {
    ...(front ? EMPTY_FORM : { ...formFromProfile(profile), date: scoredOn ?? null }),
    ...edits,
  } as TestForm;
  const birthDate = profile.birthDate ?? null;
  if (!front) return { mode: 'own', testId, typedOn, labels, form, birthDate };
  const { original } = front;
  if (!original) return { mode: 'guest', labels, form, birthDate: null };
  // Where the birth date gave the saved age, the age follows a corrected date as a fresh entry's would.
  const agrees = birthDate !== null && ageOn(birthDate, original.date) === original.ageAtTest;
  return { mode: 'correction', original, labels, form, birthDate: agrees ? birthDate : null };
}

export type ReadDraft = Draft & FormReading;

export function readDraft(draft: Draft, today: FormContext['today']): ReadDraft {
  const saved = draft.mode === 'correction' ? draft.original : undefined;
  return { ...draft, ...readForm(draft.form, { today, birthDate: draft.birthDate, saved }) };
}

/** The member's own form as it reads today, whatever test stands in front of it and whatever date it has. */
export function ownInputOn(values: DraftFields, profile: Profile, today: FormContext['today']): TestInput {
  const own = { ...values, front: undefined, date: undefined, scoredOn: undefined };
  return readDraft(draftOf(own, profile), today).input;
}
