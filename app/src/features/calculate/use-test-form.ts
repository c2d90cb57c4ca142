import type { FormErrors, TestForm } from '@pfra/core/entry/test-form';
import { useFormik } from 'formik';
import { useLayoutEffect } from 'react';
import { useApp } from '../../state/app';
import { readDraft, useDraftActions, type ReadDraft } from '../../state/draft';
import { useWatched } from '../../state/watched';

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
  const draft = useWatched(current);
  const read = (form: TestForm): ReadDraft => readDraft({ ...draft, form }, app.today());
  const { values, errors, setValues, setErrors, submitForm } = useFormik<TestForm>({
    initialValues: draft.form,
    validate: (form) => blocking(read(form).errors),
    onSubmit: async () => onScore(),
  });

  useLayoutEffect(() => {
    let followed: TestForm | undefined;
    const follow = (): void => {
      const { form } = current.get();
      if (form === followed) return;
      followed = form;
      void setValues(form, false);
      setErrors({});
    };
    follow();
    return current.subscribe(follow);
  }, [current, setValues, setErrors]);

  const reading = read(values);
  return {
    ...reading,
    errors: blocking(reading.errors),
    submit: submitForm,
    blocked: Object.keys(errors).length > 0,
  };
}
