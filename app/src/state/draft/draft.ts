import { DRAFT, type DraftFields } from '@pfra/core/entry/draft';
import { formFromProfile, nextPersonForm } from '@pfra/core/entry/form-defaults';
import {
  EMPTY_FORM,
  formFromInput,
  readForm,
  type FormContext,
  type FormReading,
  type TestForm,
} from '@pfra/core/entry/test-form';
import type { Patch } from '@pfra/core/records/kind';
import { PROFILE, type Profile } from '@pfra/core/records/profile';
import type { SavedTest, TestLabels } from '@pfra/core/records/types';
import type { TestInput } from '@pfra/core/scoring/types';
import { useMemo } from 'react';
import { useCell, useRowListener } from 'tinybase/ui-react';
import { newId } from '../../platform/ids';
import { perApp, useApp } from '../app';
import { rowOf, valuesIn } from '../storage/cells';
import { useStoreValue, useValues } from '../storage/hooks';
import { useProfile } from './profile';

/** A table of one row, in memory only: a test that stands in front of the member's own without touching it. */
const FRONT = 'front';
type Front = Partial<DraftFields & { mode: 'guest' | 'correction'; original: SavedTest }>;

/** The test on Calculate. */
export type Draft = Pick<FormContext, 'birthDate'> & {
  form: TestForm;
  /** A correction holds only the labels that were changed in it. */
  labels: Partial<TestLabels>;
} & ({ mode: 'own'; testId?: string } | { mode: 'guest' } | { mode: 'correction'; original: SavedTest });

/** In a correction "no tag" is a change too, and a cell cannot hold null. */
const NO_TAG = 'none';

function draftOf(own: DraftFields, profile: Profile, { mode, original, ...front }: Front): Draft {
  const { tag, note, testId, ...edits } = mode ? front : own;
  const labels = {
    ...(tag !== undefined && { tag: (tag as string) === NO_TAG ? null : tag }),
    ...(note !== undefined && { note }),
  };
  if (!mode)
    return {
      mode: 'own',
      testId,
      labels,
      form: { ...formFromProfile(profile), ...edits },
      birthDate: profile.birthDate ?? null,
    };
  const test = { labels, form: { ...EMPTY_FORM, ...edits }, birthDate: null };
  return original ? { ...test, mode: 'correction', original } : { ...test, mode: 'guest' };
}

/** The patch that takes these values away. */
export const withoutAll = (values: object): Patch<DraftFields> =>
  Object.fromEntries(Object.keys(values).map((name) => [name, null]));

export const draftFor = perApp(({ database }) => {
  const { store } = database;
  const single = <V>(table: string): V => valuesIn<V>(store.getRow(table, table));
  const own = (): DraftFields => single(DRAFT.name);
  const front = (): Front => single(FRONT);
  const current = (): Draft => draftOf(own(), single(PROFILE.name), front());

  const show = (test: object | null): void =>
    void (test ? store.setRow(FRONT, FRONT, rowOf(test)) : store.delRow(FRONT, FRONT));
  /** Another test, or an empty one, takes the form. */
  function start(test: object | null): void {
    store.transaction(() => {
      show(test);
      store.setValue('starts', (count) => Number(count ?? 0) + 1);
    });
  }
  const changeOwn = (patch: Patch<DraftFields>): void => database.change(DRAFT, DRAFT.name, patch);
  function edit(changes: Partial<TestForm & TestLabels>): void {
    if (front().mode) show({ ...front(), ...changes, ...(changes.tag === null && { tag: NO_TAG }) });
    else changeOwn(own().testId ? changes : { ...changes, testId: newId() });
  }

  return {
    current,
    edit,
    /** Empties the form, and returns the function that puts it back. */
    clear(): () => void {
      const [before, mine, owner] = [front(), own(), database.owner()];
      if (!before.mode) changeOwn(withoutAll(mine));
      start(before.mode ? { ...nextPersonForm(current().form), mode: before.mode } : null);
      return () => {
        if (owner !== null && owner !== database.owner()) return;
        if (before.mode) show(before);
        else changeOwn(mine);
      };
    },
    /** Someone else is scored at the same place, on the same day. */
    scoreSomeoneElse: (): void => start({ ...nextPersonForm(current().form), mode: 'guest' }),
    correct: (original: SavedTest, input: TestInput): void =>
      start({ ...formFromInput(input, original.date), mode: 'correction', original }),
    returnToOwn: (): void => start(null),
  };
});

export type DraftActions = ReturnType<typeof draftFor>;

export const useDraftActions = (): DraftActions => draftFor(useApp());

export const useDraftMode = (): Draft['mode'] =>
  (useCell(FRONT, FRONT, 'mode', useApp().database.store) as Front['mode']) ?? 'own';

/** Counts the times that another test, or an empty one, has taken the form. */
export const useDraftStarts = (): number => useStoreValue<number>('starts') ?? 0;

/** Calls back whenever the test on Calculate changes. Give it the same function on each render. */
export function useOnDraftChange(listener: () => void): void {
  const { store } = useApp().database;
  useRowListener(DRAFT.name, null, listener, [listener], false, store);
  useRowListener(PROFILE.name, null, listener, [listener], false, store);
  useRowListener(FRONT, null, listener, [listener], false, store);
}

export type ReadDraft = Draft & FormReading;

export function readDraft(draft: Draft, today: FormContext['today']): ReadDraft {
  const saved = draft.mode === 'correction' ? draft.original : undefined;
  return { ...draft, ...readForm(draft.form, { today, birthDate: draft.birthDate, saved }) };
}

/** The test on Calculate, as typed. It renders again on every key typed there. */
export function useTypedDraft(): Draft {
  const own = useValues<DraftFields>(DRAFT.name, DRAFT.name);
  const profile = useProfile();
  const front = useValues<Front>(FRONT, FRONT);
  return useMemo(() => draftOf(own, profile, front), [own, profile, front]);
}

/** The same, read. */
export function useDraft(): ReadDraft {
  const draft = useTypedDraft();
  const today = useApp().today();
  return useMemo(() => readDraft(draft, today), [draft, today]);
}
