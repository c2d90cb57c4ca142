import { DRAFT, type DraftFields, type Front } from '@pfra/core/entry/draft';
import { nextPersonForm } from '@pfra/core/entry/form-defaults';
import { EMPTY_FORM, formFromInput, type TestForm } from '@pfra/core/entry/test-form';
import type { Patch } from '@pfra/core/records/kind';
import { sameContent } from '@pfra/core/records/merge';
import { PROFILE, type Profile } from '@pfra/core/records/profile';
import type { SavedTest, TestLabels } from '@pfra/core/records/types';
import type { TestInput } from '@pfra/core/scoring/types';
import { EVENT_COMPONENTS } from '@pfra/core/terms';
import { startTransition } from 'react';
import { newId } from '../../platform/ids';
import { perApp, useApp } from '../app';
import { valuesIn } from '../storage/cells';
import { useStoreValue } from '../storage/hooks';
import { draftOf, type Draft } from './read-draft';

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

export const draftFor = perApp(({ database, today }) => {
  const { store } = database;
  const stored = (): DraftFields => database.values(DRAFT, DRAFT.name);
  // Until Formik holds the form. It starts empty, as the page was drawn, if storage has not opened.
  let first: DraftFields = store.getValue('status') === 'opening' ? {} : stored();
  let holder: Holder = { get: () => first, set: (values) => (first = values) };
  const profile = (): Profile => valuesIn(store.getRow(PROFILE.name, PROFILE.name));
  const current = (): Draft => draftOf(holder.get(), profile());

  /** Takes what storage has: at the start, from another tab, for another owner, and after a save. */
  function follow(values: DraftFields = valuesIn(store.getRow(DRAFT.name, DRAFT.name))): void {
    if (sameContent(values, holder.get())) return;
    // Nobody is typing these values, so "Saved" can be painted before the emptied form is.
    if (store.getValue('status') === 'ready') startTransition(() => holder.set(values));
    else holder.set(values);
  }
  store.addRowListener(DRAFT.name, DRAFT.name, () => follow());
  store.addValueListener('owner', () => follow());

  /** Puts what was typed before storage opened where it belongs. */
  function settle(): void {
    const typed = holder.get().early;
    if (!typed || store.getValue('status') === 'opening') return;
    change({ early: null });
    // It was typed into what looked like a new test, so it must not rewrite a saved one.
    if (holder.get().front?.original) editOwn(typed);
    else edit(typed);
  }
  store.addValueListener('status', settle);

  function change(patch: Patch<DraftFields>): void {
    database.keep(DRAFT, DRAFT.name, patch);
    holder.set(given({ ...holder.get(), ...patch }));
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
    const { form } = draftOf({ ...own, front: undefined }, profile());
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
    if (store.getValue('status') !== 'opening') return editOwn(changes);
    change({ early: { ...holder.get().early, ...changes } });
  }

  return {
    current,
    edit,
    /** Calls back once, when something is next typed or chosen. An Undo is withdrawn then, since it would erase that. */
    onNextEdit: (listener: () => void): void => void (onEdit = listener),
    values: (): DraftFields => holder.get(),
    holdIn(next: Holder): void {
      [holder, first] = [next, {}];
      follow(stored());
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

/** Counts the times that another test, or an empty one, has taken the form. */
export const useDraftStarts = (): number => useStoreValue<number>('starts') ?? 0;
