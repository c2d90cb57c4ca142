import {
  formFromInput,
  readForm,
  type FormContext,
  type FormReading,
  type TestForm,
} from '@pfra/core/entry/test-form';
import { formFromProfile, nextPersonForm, validEdits } from '@pfra/core/entry/form-defaults';
import type { TestLabels, TestRecord } from '@pfra/core/records/types';
import type { TestInput } from '@pfra/core/scoring/types';
import { useMemo } from 'react';
import { perApp, useApp } from './app';
import { VALUES } from './device';
import { profileFor } from './profile';
import { parseStoredObject, type Transaction } from './transaction';
import { createWatched, derive, useWatched } from './watched';

const KEY = 'draft';
const NO_LABELS: TestLabels = { tag: null, note: '' };

/** The member's own test holds only what they changed, so that the rest follows the profile. */
interface OwnDraft extends TestLabels {
  edits: Partial<TestForm>;
}
const NEW_DRAFT: OwnDraft = { edits: {}, ...NO_LABELS };

/** A test that stands in front of the member's own without touching it. It is never stored. */
type Overlay = { form: TestForm; labels: TestLabels } & (
  { mode: 'guest' } | { mode: 'correction'; record: TestRecord }
);

/** The test on Calculate. */
export type Draft = (Overlay | { mode: 'own'; form: TestForm; labels: TestLabels }) &
  Pick<FormContext, 'birthDate'>;

function parseDraft(json: string | undefined): OwnDraft {
  const { edits, tag, note } = parseStoredObject(json);
  return {
    edits: validEdits(edits),
    tag: tag === 'official' || tag === 'diagnostic' ? tag : null,
    note: typeof note === 'string' ? note : '',
  };
}

export const draftFor = perApp((app) => {
  const { device } = app;
  // Typing shows at once and storage follows. Until the first key, the stored draft is the draft.
  const typed = createWatched<OwnDraft | null>(null);
  const own = derive([typed, device.watchEntry(VALUES, KEY)], (draft, json) => draft ?? parseDraft(json));
  const overlay = createWatched<Overlay | null>(null);
  /** Why the latest keys are not in storage, if they are not. */
  const failure = createWatched<string | null>(null);

  const current = derive([own, overlay, profileFor(app)], ({ edits, tag, note }, front, profile): Draft => {
    if (front) return { ...front, birthDate: null };
    return {
      mode: 'own',
      form: { ...formFromProfile(profile), ...edits },
      labels: { tag, note },
      birthDate: profile.birthDate,
    };
  });

  /** Counts the times that another test, or an empty one, has taken the form. */
  const starts = createWatched(0);
  const start = (front: Overlay | null): void => {
    overlay.set(front);
    starts.set(starts.get() + 1);
  };

  let waiting = false;
  function keep(draft: OwnDraft): void {
    typed.set(draft);
    // Keys that arrive before the write's turn share it.
    if (waiting) return;
    waiting = true;
    device
      .transact((tx) => {
        waiting = false;
        tx.put(VALUES, KEY, own.get());
      })
      .then(
        () => failure.set(null),
        (error: Error) => {
          waiting = false;
          failure.set(error.message);
        },
      );
  }

  return {
    current,
    failure,
    starts,
    edit(changes: Partial<TestForm>): void {
      const front = overlay.get();
      if (front) overlay.set({ ...front, form: { ...front.form, ...changes } });
      else keep({ ...own.get(), edits: { ...own.get().edits, ...changes } });
    },
    label(changes: Partial<TestLabels>): void {
      const front = overlay.get();
      if (front) overlay.set({ ...front, labels: { ...front.labels, ...changes } });
      else keep({ ...own.get(), ...changes });
    },
    /** Empties the form, and returns the function that puts it back. */
    clear(): () => void {
      const front = overlay.get();
      const before = own.get();
      if (!front) keep(NEW_DRAFT);
      start(front && { ...front, form: nextPersonForm(front.form) });
      return () => (front ? overlay.set(front) : keep(before));
    },
    /** Someone else is scored at the same place, on the same day. */
    scoreSomeoneElse: (): void =>
      start({ mode: 'guest', form: nextPersonForm(current.get().form), labels: NO_LABELS }),
    correct: (record: TestRecord, input: TestInput): void =>
      start({
        mode: 'correction',
        record,
        form: formFromInput(input, record.date),
        labels: { tag: record.tag, note: record.note },
      }),
    returnToOwn: (): void => start(null),
    /** Removes the stored draft as part of a save. Call `forget` once that has been written. */
    discard: (tx: Transaction): void => tx.delete(VALUES, KEY),
    forget(): void {
      typed.set(null);
      start(null);
    },
  };
});

export type DraftActions = ReturnType<typeof draftFor>;

export const useDraftActions = (): DraftActions => draftFor(useApp());

export type ReadDraft = Draft & FormReading;

export function readDraft(draft: Draft, today: FormContext['today']): ReadDraft {
  const saved = draft.mode === 'correction' ? draft.record : undefined;
  return { ...draft, ...readForm(draft.form, { today, birthDate: draft.birthDate, saved }) };
}

/** The test on Calculate, read. It renders again on every key typed there. */
export function useDraft(): ReadDraft {
  const app = useApp();
  const draft = useWatched(draftFor(app).current);
  const today = app.today();
  return useMemo(() => readDraft(draft, today), [draft, today]);
}
