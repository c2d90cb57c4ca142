// The test on Calculate as it is typed. It needs no React Native, so the web's drawn page scores with it too.
import type { CalendarDate } from '@pfra/core/dates';
import { problemsOf, type Problems } from '@pfra/core/entry/missing';
import { fieldsOf, limitOf, type TypedField } from '@pfra/core/entry/test-form';
import { canContinue } from '@pfra/core/entry/typed';
import { scoreTest } from '@pfra/core/scoring/score';
import type { Score } from '@pfra/core/scoring/types';
import { EVENT_COMPONENTS, type EventComponent } from '@pfra/core/terms';
import type { Feed, Readout } from '../../platform/live-types';
import { perApp } from '../../state/app';
import { draftFor } from '../../state/draft/draft';
import { draftOf, readDraft, type Draft, type ReadDraft } from '../../state/draft/read-draft';
import { createSignal } from '../../state/signal';
import type { DatabaseStatus } from '../../state/storage/database';
import { readBoard } from './read-board';
import { readRows } from './read-rows';

interface Moment {
  today: CalendarDate;
  status: DatabaseStatus;
  /** The field that has had a key since it got the focus. */
  typing: TypedField | null;
  /** Score was pressed, and something still stands in the way. */
  refused: boolean;
}

export type LiveTest = ReadDraft &
  Pick<Moment, 'today' | 'status'> & {
    score: Score;
    /** What is wrong, except in a field that typing on could mend. What is missing joins it once Score is pressed. */
    problems: Problems;
    /** The component whose result is still being typed: the 5 on the way to 50 is not a missed minimum yet. */
    midway: EventComponent | undefined;
  };

/** The fields on screen, in the order of the test. */
export const typingOrder = ({ form, birthDate }: Draft): TypedField[] => [
  ...(birthDate === null ? (['age'] as const) : []),
  ...(form.exempt.bodyComp ? [] : (['height', 'waist'] as const)),
  ...EVENT_COMPONENTS.flatMap((component) => fieldsOf(form, component)),
];

function liveTestOf(typed: Draft, { today, status, typing, refused }: Moment): LiveTest {
  const draft = readDraft(typed, today);
  const { form, input } = draft;
  const unfinished =
    typing && canContinue(limitOf(form, typing, input.edition), form[typing]) ? typing : null;
  const problems = problemsOf(draft, refused);
  if (unfinished && form[unfinished] !== '') problems[unfinished] = undefined;
  const midway = EVENT_COMPONENTS.find((component) =>
    fieldsOf(form, component).some((field) => field === unfinished),
  );
  return Object.assign(draft, { today, status, score: scoreTest(input), problems, midway });
}

export const liveTestFor = perApp((app) => {
  const { store } = app.database;
  const draft = draftFor(app);
  const changed = createSignal();
  const { subscribe } = changed;
  const refresh = (): void => changed.send();
  draft.subscribe(refresh);
  store.addValueListener('status', refresh);
  let typing: Moment['typing'] = null;
  let refused = false;

  const read = changed.derive(() => {
    const status = store.getValue('status') as DatabaseStatus;
    return liveTestOf(draft.current(), { today: app.today(), status, typing, refused });
  });
  const feed = (readout: (test: LiveTest) => Readout): Feed => ({
    subscribe,
    read: changed.derive(() => readout(read())),
  });

  return {
    read,
    subscribe,
    /** Call it when the day may have changed. */
    refresh(): void {
      if (read().today !== app.today()) refresh();
    },
    board: feed(readBoard),
    rows: feed(readRows),
    /** The test that the web's page is drawn with. */
    blank: liveTestOf(draftOf({}, {}), { today: app.today(), status: 'opening', typing, refused }),
    type(field: TypedField, text: string, edit: typeof draft.edit = draft.edit): void {
      typing = field;
      edit({ [field]: text });
    },
    stopTyping(): void {
      if (typing === null) return;
      typing = null;
      refresh();
    },
    setRefused(now: boolean): void {
      if (refused === now) return;
      refused = now;
      refresh();
    },
  };
});
