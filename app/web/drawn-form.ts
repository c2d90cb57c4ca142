// Scores the form that the build drew, until the screens' code has come and React adopts it.
import { fieldsOf, type TypedField } from '@pfra/core/entry/test-form';
import { EVENT_COMPONENTS, EVENT_INFO, SEXES, type Sex } from '@pfra/core/terms';
import { liveTestFor, type LiveTest } from '../src/features/calculate/live-test';
import { isEmpty, readBoard } from '../src/features/calculate/read-board';
import { readRows } from '../src/features/calculate/read-rows';
import { onLeave } from '../src/platform/leaving';
import { paintSlot } from '../src/platform/paint-slot';
import { followScheme } from '../src/platform/palette';
import type { App } from '../src/state/app';
import { draftFor } from '../src/state/draft/draft';
import { DARK, LIGHT, SLAB } from '../src/ui/controls/tokens';

const { classList } = document.documentElement;
const all = <E extends HTMLElement>(selector: string): E[] => [...document.querySelectorAll<E>(selector)];

/** Whether the page arrived with the screen that is wanted. */
export const isDrawn = (): boolean => classList.contains('drawn');

/** Which fields a form has, and what their captions say. */
const captionsOf = ({ form }: LiveTest): string =>
  JSON.stringify([
    form.exempt.bodyComp,
    EVENT_COMPONENTS.map((part) => [fieldsOf(form, part), EVENT_INFO[form[`${part}Event`]].unit]),
  ]);

const choiceOf = (sex: Sex | null): HTMLElement | null => document.querySelector(`[data-testid=sex-${sex}]`);

function createPainter(app: App): () => void {
  const live = liveTestFor(app);
  const [fields, places] = [all('input'), all('[data-slot]:not(input)')];
  const { only: colours = LIGHT } = followScheme(LIGHT, DARK);
  return () => {
    const test = live.read();
    // What is stored may change the chart, and so may a tick that web/early.ts has marked to be pressed later.
    const unread = test.status === 'opening' && classList.contains('visited');
    const asDrawn = test.mode === 'own' && captionsOf(test) === captionsOf(live.blank);
    const sure = asDrawn && !unread && !document.querySelector('[data-tapped=checkbox]');
    const [board, rows] = sure
      ? [live.board.read(), live.rows.read()]
      : [readBoard(live.blank), readRows(live.blank)];
    for (const place of places) {
      const { slot = '' } = place.dataset;
      paintSlot(place, board[slot] ?? rows[slot] ?? {}, slot in board ? SLAB : colours);
    }
    classList.toggle('scoring', sure && !isEmpty(test));

    // Keys do not go to an open correction, so its values stay out of the fields.
    if (test.mode === 'correction') return;
    for (const field of fields) {
      const name = field.dataset.slot as TypedField;
      paintSlot(field, live.rows.read()[name] ?? {}, colours);
      field.toggleAttribute('data-invalid', sure && Boolean(test.problems[name]));
    }
    if (!document.querySelector('[data-tapped=radio]'))
      choiceOf(test.form.sex)?.setAttribute('data-tapped', 'radio');
  };
}

/** Presses what was tapped early. That may act on the stored form, so it waits for it. */
async function pressMarked(app: App): Promise<void> {
  const marked = ['checkbox', 'button', 'tab'].map((kind) => all(`[data-tapped=${kind}]`));
  await app.database.flush();
  for (const control of marked.flat())
    setTimeout(() => {
      control.removeAttribute('data-tapped');
      control.click();
    });
}

/** Is given the function that has React adopt the form. */
export type HandOver = (hydrate: () => void) => void;

/** Takes all that was typed and chosen so far into the member's test, and what follows. */
export function scoreDrawnForm(app: App): HandOver {
  const live = liveTestFor(app);
  const { editAsNew } = draftFor(app);
  const paint = createPainter(app);

  function take(field: EventTarget | null): void {
    if (field instanceof HTMLInputElement)
      live.type(field.dataset.slot as TypedField, field.value, editAsNew);
  }
  function chosen(): Parameters<typeof editAsNew>[0] {
    const sex = SEXES.find((one) => choiceOf(one)?.dataset.tapped);
    return sex ? { sex } : {};
  }
  const typed = all<HTMLInputElement>('input').filter(({ value }) => value !== '');
  const sofar = {
    ...Object.fromEntries(typed.map(({ dataset, value }) => [dataset.slot, value])),
    ...chosen(),
  };
  if (Object.keys(sofar).length > 0) editAsNew(sofar);
  take(typed.find((field) => field === document.activeElement) ?? null);
  paint();

  const stopPainting = live.subscribe(paint);
  const stopKeeping = onLeave(app.database.leave);
  const listening = new AbortController();
  const { signal } = listening;
  function tapped({ target }: Event): void {
    if ((target as Element).closest('[role=radio]')) editAsNew(chosen());
    else paint();
  }
  addEventListener('input', ({ target }) => take(target), { signal });
  addEventListener('focusout', live.stopTyping, { signal });
  addEventListener('click', tapped, { signal });

  return (hydrate) => {
    listening.abort();
    stopPainting();
    stopKeeping();
    // A correction's values are about to take the fields, and the next key must not join one of them.
    if (live.read().mode === 'correction') (document.activeElement as HTMLElement).blur();
    const focused = document.activeElement;
    classList.remove('drawn', 'scoring');
    document.querySelector('[data-tapped=radio]')?.removeAttribute('data-tapped');
    void pressMarked(app);
    hydrate();
    if (focused instanceof HTMLInputElement)
      focused.dispatchEvent(new FocusEvent('focusin', { bubbles: true }));
  };
}
