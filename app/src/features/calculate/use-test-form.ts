import type { FormErrors, TestForm } from '@pfra/core/entry/test-form';
import { useFormik } from 'formik';
import { useCallback, useLayoutEffect } from 'react';
import { useApp } from '../../state/app';
import {
  readDraft,
  useDraftActions,
  useOnDraftChange,
  useTypedDraft,
  type ReadDraft,
} from '../../state/draft/draft';

export type TestFormState = ReadDraft & {
  submit(): void;
  /** Score was pressed, and an error stopped it. */
  blocked: boolean;
};

/** Body fat is entered on Result, so its error must not bar the way there. */
function blocking(errors: FormErrors): FormErrors {
  return Object.fromEntries(Object.entries(errors).filter(([field]) => field !== 'bodyFat'));
}

/**
 * Formik holds the form and guards its submission. Every change comes to it through the draft, since the
 * measure guide, the timers and the profile change the form too.
 */
export function useTestForm(onScore: () => void): TestFormState {
  const app = useApp();
  const { current } = useDraftActions();
  const draft = useTypedDraft();
  const read = (form: TestForm): ReadDraft => readDraft({ ...draft, form }, app.today());
  const { values, errors, setValues, setErrors, submitForm } = useFormik<TestForm>({
    initialValues: draft.form,
    validate: (form) => blocking(read(form).errors),
    onSubmit: async () => onScore(),
  });

  const follow = useCallback(() => {
    void setValues(current().form, false);
    setErrors({});
  }, [current, setValues, setErrors]);
  useLayoutEffect(follow, [follow]);
  useOnDraftChange(follow);

  const reading = read(values);
  return {
    ...reading,
    errors: blocking(reading.errors),
    submit: submitForm,
    blocked: Object.keys(errors).length > 0,
  };
}
