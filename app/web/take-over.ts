import type { App } from '../src/state/app';
import { draftFor } from '../src/state/draft/draft';

const { classList } = document.documentElement;

/** Whether the page arrived with the screen that is wanted. */
export const isDrawn = (): boolean => classList.contains('drawn');

/** Has React adopt the drawn form, with all that was typed and tapped in it. */
export function takeOver(app: App, hydrate: () => void): void {
  const typed = [...document.querySelectorAll('input')].filter(({ value }) => value !== '');
  const changes = Object.fromEntries(typed.map(({ id, value }) => [id, value]));
  const [choice, button] = ['choice', 'button'].map((kind) => {
    const control = document.querySelector<HTMLElement>(`[data-tapped=${kind}]`);
    control?.removeAttribute('data-tapped');
    return control;
  });
  const focused = document.activeElement as HTMLElement;
  classList.remove('drawn');
  hydrate();

  // A field's id is its name in the form.
  if (typed.length > 0) draftFor(app).edit(changes);
  choice?.click();
  if (focused instanceof HTMLInputElement) {
    focused.focus();
    focused.dispatchEvent(new FocusEvent('focusin', { bubbles: true }));
  }
  // A button may act on the stored form, so it waits for that.
  if (button) void app.database.flush().then(() => setTimeout(() => button.click()));
}
