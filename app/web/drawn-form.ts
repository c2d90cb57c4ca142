// Scores the form that the build drew, until the screens' code has come and React adopts it.
import type { TypedField } from '@pfra/core/entry/test-form';
import { SEXES, type Sex } from '@pfra/core/terms';
import { liveTestFor, typingOrder, type LiveTest } from '../src/features/calculate/live-test';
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

/** Whether the page's fields are all that the test has. */
const fitsPage = (test: LiveTest, drawn: LiveTest): boolean =>
  test.mode === 'own' && String(typingOrder({ ...test, birthDate: null })) === String(typingOrder(drawn));

const choiceOf = (sex: Sex | null): HTMLElement | null => document.querySelector(`[data-testid=sex-${sex}]`);

function createPainter(app: App): () => void {
  const live = liveTestFor(app);
  const [fields, places] = [all<HTMLInputElement>('input'), all('[data-slot]:not(input)')];
  const { only: colours = LIGHT } = followScheme(LIGHT, DARK);
  return () => {
    const test = live.read();
    // What is stored may change the chart, and so may a tick that web/early.ts has marked to be pressed later.
    const unread = test.status === 'opening' && classList.contains('visited');
    const sure = fitsPage(test, live.blank) && !unread && !document.querySelector('[data-tapped=checkbox]');
    const [board, rows] = sure
      ? [live.board.read(), live.rows.read()]
      : [readBoard(live.blank), readRows(live.blank)];
    for (const place of places) {
      const { slot = '' } = place.dataset;
      const shown = slot.endsWith('-caption') ? live.rows.read()[slot] : (board[slot] ?? rows[slot]);
      paintSlot(place, shown ?? {}, slot in board ? SLAB : colours);
    }
    classList.toggle('scoring', sure && !isEmpty(test));

    // A field that the test does not have takes no keys, and nor does a correction that is not in sight.
    const open = test.mode === 'correction' ? [] : typingOrder(test);
    for (const field of fields) {
      const name = field.dataset.slot as TypedField;
      field.disabled = !open.includes(name);
      const known = name === 'age' && sure ? String(test.input.age ?? '') : '';
      paintSlot(field, { text: field.disabled ? known : test.form[name] }, colours);
      field.toggleAttribute('data-invalid', sure && Boolean(test.problems[name]));
    }
    if (!document.querySelector('[data-tapped=radio]'))
      choiceOf(test.form.sex)?.setAttribute('data-tapped', 'radio');
  };
}

function press(control: HTMLElement): void {
  control.removeAttribute('data-tapped');
  control.click();
}

/** Presses what was tapped early. That may act on the stored form, so it waits for it. */
async function pressMarked({ database }: App): Promise<void> {
  const [ticks = [], ...others] = ['checkbox', 'button', 'tab'].map((kind) => all(`[data-tapped=${kind}]`));
  if (database.store.getValue('status') === 'opening') await database.flush();
  // Before the next frame, which would show the score without them.
  ticks.forEach(press);
  for (const control of others.flat()) setTimeout(() => press(control));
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
    for (const field of all<HTMLInputElement>('input')) field.disabled = false;
    const focused = document.activeElement;
    classList.remove('drawn', 'scoring');
    document.querySelector('[data-tapped=radio]')?.removeAttribute('data-tapped');
    hydrate();
    void pressMarked(app);
    if (focused instanceof HTMLInputElement)
      focused.dispatchEvent(new FocusEvent('focusin', { bubbles: true }));
  };
}
