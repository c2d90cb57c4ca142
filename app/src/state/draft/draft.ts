import { DRAFT, type DraftFields, type Front } from '@pfra/core/entry/draft';
import { nextPersonForm } from '@pfra/core/entry/form-defaults';
import { EMPTY_FORM, formFromInput, type TestForm } from '@pfra/core/entry/test-form';
import type { Patch } from '@pfra/core/records/kind';
import { sameContent } from '@pfra/core/records/merge';
import { PROFILE, type Profile } from '@pfra/core/records/profile';
import type { SavedTest, TestLabels } from '@pfra/core/records/types';
import type { TestInput } from '@pfra/core/scoring/types';
import { EVENT_COMPONENTS } from '@pfra/core/terms';
import { useMemo, useSyncExternalStore } from 'react';
import { newId } from '../../platform/ids';
import { perApp, useApp } from '../app';
import { createSignal } from '../signal';
import { valuesIn } from '../storage/cells';
import { useStoreValue } from '../storage/hooks';
import { draftOf, readDraft, type Draft, type ReadDraft } from './read-draft';

/** The patch that takes these values away. */
export const withoutAll = (values: object): Patch<DraftFields> =>
  Object.fromEntries(Object.keys(values).map((name) => [name, null]));

const given = <T extends object>(values: Patch<T>): T =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)) as T;

type Changes = Partial<TestForm & TestLabels>;

/** What holds the form's values while the app runs. */
export interface Holder {
  get(): DraftFields;
  set(values: DraftFields): void;
}

/** Puts back what an action took away. */
export type Undo = () => void;

export const draftFor = perApp(({ database, today, afterPaint }) => {
  const { store } = database;
  const stored = (): DraftFields => database.values(DRAFT, DRAFT.name);
  // Until Formik holds the form.
  let first = stored();
  let holder: Holder = { get: () => first, set: (values) => (first = values) };
  const storedProfile = (): Profile => valuesIn(store.getRow(PROFILE.name, PROFILE.name));
  let profile = storedProfile();
  const changed = createSignal();
  const current = changed.derive((): Draft => draftOf(holder.get(), profile));
  store.addRowListener(PROFILE.name, PROFILE.name, () => {
    profile = storedProfile();
    changed.send();
  });

  // The form takes what storage has: at the start, from another tab, for another owner, and after a save.
  function follow(values: DraftFields = valuesIn(store.getRow(DRAFT.name, DRAFT.name))): void {
    if (sameContent(values, holder.get())) return;
    holder.set(values);
    // Nobody is typing these values, so they wait for "Saved", which can miss the first frame.
    changed.send((tell) => afterPaint(() => afterPaint(tell)));
  }
  store.addRowListener(DRAFT.name, DRAFT.name, () => follow());
  store.addValueListener('owner', () => {
    follow();
    changed.send();
  });

  /** Puts what was typed before storage opened where it belongs. */
  function settle(): void {
    const typed = holder.get().early;
    if (!typed || store.getValue('status') === 'opening') return;
    // In this order the fields never lose their text.
    editAsNew(typed);
    change({ early: null });
  }
  store.addValueListener('status', settle);

  function change(patch: Patch<DraftFields>): void {
    database.keep(DRAFT, DRAFT.name, patch);
    holder.set(given({ ...holder.get(), ...patch }));
    changed.send();
  }
  /** Another test, or an empty one, takes the form. */
  function start(patch: Patch<DraftFields>): void {
    change(patch);
    store.setValue('starts', (count) => Number(count ?? 0) + 1);
  }
  /** The function that gives the form these values alone, unless someone else has signed in meanwhile. */
  function restoring(values: DraftFields): Undo {
    const owner = database.owner();
    return () => {
      if (owner === null || owner === database.owner()) change({ ...withoutAll(holder.get()), ...values });
    };
  }
  /** The id of the test that the member has said is their own. */
  let claimed: string | undefined;
  const nextGuest = (): Front => ({ edits: nextPersonForm(current().form) });

  function editOwn(changes: Changes): void {
    const { testId = newId(), ...own } = holder.get();
    const { form } = draftOf({ ...own, front: undefined }, profile);
    // A result stays with the event that it was typed for, whatever the profile's usual one becomes.
    const events = EVENT_COMPONENTS.filter((component) => `${component}Value` in changes).map((component) => [
      `${component}Event`,
      form[`${component}Event`],
    ]);
    const undated = Object.keys(changes).some((name) => /^(date|waist|hamr.+|.+Value)$/.test(name));
    change({
      ...Object.fromEntries(events),
      ...changes,
      testId,
      ...(undated && { scoredOn: null, typedOn: today() }),
    });
  }

  let onEdit: (() => void) | undefined;
  function edit(changes: Changes): void {
    onEdit?.();
    onEdit = undefined;
    const { front } = holder.get();
    if (front) return change({ front: { ...front, edits: { ...front.edits, ...changes } } });
    if (store.getValue('status') === 'opening') editAsNew(changes);
    else editOwn(changes);
  }

  /** For what was typed into what looked like a new test. It must not rewrite a saved one. */
  function editAsNew(changes: Changes): void {
    if (store.getValue('status') === 'opening') change({ early: { ...holder.get().early, ...changes } });
    else if (holder.get().front?.original) editOwn(changes);
    else edit(changes);
  }

  return {
    /** The same object until the form or the profile changes. */
    current,
    subscribe: changed.subscribe,
    edit,
    editAsNew,
    /** Calls back once, when something is next typed or chosen. An Undo is withdrawn then, since it would erase that. */
    onNextEdit: (listener: () => void): void => void (onEdit = listener),
    values: (): DraftFields => holder.get(),
    holdIn(next: Holder): void {
      next.set(holder.get());
      [holder, first] = [next, {}];
      settle();
    },
    /** The member's own test keeps this day, if it is saved after midnight. */
    scored(): void {
      const { front, testId, scoredOn } = holder.get();
      if (!front && testId && !scoredOn) change({ scoredOn: today() });
    },
    /** Empties the form. Someone else's keeps its events. */
    clear(): Undo {
      const before = holder.get();
      start(before.front ? { front: nextGuest() } : withoutAll(before));
      return restoring(before);
    },
    /**
     * What was typed becomes someone else's; what came from the profile does not. It returns the function that
     * takes it back. Once taken back it is the member's, and waits behind the next person's blank form.
     */
    scoreSomeoneElse(): Undo | null {
      const [before, blank] = [holder.get(), nextGuest()];
      if (claimed !== undefined && claimed === before.testId) return (start({ front: blank }), null);
      const own = { testId: null, tag: null, note: null, scoredOn: null, typedOn: null, early: null };
      const typed = given<Front['edits']>({ ...before, ...before.early, ...own } as object);
      start({ ...withoutAll(before), front: { edits: { ...blank.edits, ...typed } } });
      const restore = restoring(before);
      return () => {
        claimed = before.testId;
        restore();
      };
    },
    /** Leaves someone else's test. It comes back as the member's own if their form is empty, else as it was. */
    leaveGuest(): { undo: Undo; asOwn: boolean } {
      const before = holder.get();
      const asOwn = before.testId === undefined;
      start({ front: null });
      const typed = Object.entries(before.front?.edits ?? {}).filter(
        ([name, value]) =>
          !sameContent(value, EMPTY_FORM[name as keyof TestForm]) ||
          /Event$|^altitudeGroup$|^chart$/.test(name),
      );
      return { asOwn, undo: restoring(asOwn ? { ...Object.fromEntries(typed), testId: newId() } : before) };
    },
    /** If this takes the place of someone else's test or of another correction, it returns the way back. */
    correct(original: SavedTest, input: TestInput): Undo | null {
      const before = holder.get();
      start({ front: { edits: formFromInput(input, original.date), original } });
      return before.front ? restoring(before) : null;
    },
    returnToOwn(): void {
      follow(stored());
      if (holder.get().front) start({ front: null });
    },
  };
});

export type DraftActions = ReturnType<typeof draftFor>;

export const useDraftActions = (): DraftActions => draftFor(useApp());

/** The test on Calculate. It renders again on every key typed there. */
export function useDraft(): ReadDraft {
  const { subscribe, current } = useDraftActions();
  const draft = useSyncExternalStore(subscribe, current);
  const today = useApp().today();
  return useMemo(() => readDraft(draft, today), [draft, today]);
}

/** Counts the times that another test, or an empty one, has taken the form. */
export const useDraftStarts = (): number => useStoreValue<number>('starts') ?? 0;
