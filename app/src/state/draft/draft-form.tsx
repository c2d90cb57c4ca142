import type { DraftFields } from '@pfra/core/entry/draft';
import { problemsOf, type Problems } from '@pfra/core/entry/missing';
import { useFormik } from 'formik';
import {
  createContext,
  startTransition,
  useContext,
  useLayoutEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useApp } from '../app';
import { useDraftActions } from './draft';
import { draftOf, readDraft } from './read-draft';
import { useProfile } from './profile';

interface Submission {
  /** Resolves to whether the test can be scored. */
  submit(): Promise<boolean>;
  /** It could not, and something still stands in the way. */
  refused: boolean;
}

const SubmissionContext = createContext<Submission | null>(null);

export const useSubmission = (): Submission => useContext(SubmissionContext) as Submission;

/** Formik holds the test that is being typed, above the screens, since several of them change it. Storage follows it. */
export function DraftForm({ children }: { children: ReactNode }): ReactElement {
  const { today } = useApp();
  const actions = useDraftActions();
  const profile = useProfile();
  const check = (values: DraftFields): Problems =>
    problemsOf(readDraft(draftOf(values, profile), today()), true);
  const { values, errors, setFormikState, setErrors, submitForm } = useFormik<DraftFields>({
    initialValues: actions.values(),
    // Formik would give the values of its last render, which can be a key behind.
    validate: () => check(actions.values()),
    onSubmit: async () => true,
  });

  useLayoutEffect(
    () =>
      actions.holdIn({
        // Formik runs an update at once, on its latest state, so two changes between renders both count.
        get() {
          let latest!: DraftFields;
          setFormikState((state) => ((latest = state.values), state));
          return latest;
        },
        // Screens read the values through `get`, so Formik's own render can wait for the frame.
        set: (next) => startTransition(() => setFormikState((state) => ({ ...state, values: next }))),
      }),
    [actions, setFormikState],
  );

  const refused = Object.keys(errors).length > 0;
  const mended = refused && Object.keys(check(values)).length === 0;
  useLayoutEffect(() => {
    if (mended) setErrors({});
  }, [mended, setErrors]);

  const submission = useMemo(
    () => ({ refused, submit: async () => ((await submitForm()) as unknown) === true }),
    [refused, submitForm],
  );
  return <SubmissionContext value={submission}>{children}</SubmissionContext>;
}
