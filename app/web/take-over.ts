import type { App } from '../src/state/app';
import { draftFor } from '../src/state/draft/draft';

const { classList } = document.documentElement;

/** Whether the page arrived with the screen that is wanted. */
export const isDrawn = (): boolean => classList.contains('drawn');

/** Has React adopt the drawn form, with all that was typed and tapped in it. */
export function takeOver(app: App, hydrate: () => void): void {
  const typed = [...document.querySelectorAll('input')].filter(({ value }) => value !== '');
  const changes = Object.fromEntries(typed.map(({ id, value }) => [id, value]));
  const [choices, ticks, buttons, tabs] = ['radio', 'checkbox', 'button', 'tab'].map((kind) => [
    ...document.querySelectorAll<HTMLElement>(`[data-tapped=${kind}]`),
  ]);
  function press(controls: HTMLElement[] = []): void {
    for (const control of controls) {
      control.removeAttribute('data-tapped');
      control.click();
    }
  }
  const focused = document.activeElement as HTMLElement;
  classList.remove('drawn');
  hydrate();

  // A field's id is its name in the form.
  if (typed.length > 0) draftFor(app).edit(changes);
  press(choices);
  if (focused instanceof HTMLInputElement) {
    focused.focus();
    focused.dispatchEvent(new FocusEvent('focusin', { bubbles: true }));
  }
  // The others may act on the stored form, so they wait for it.
  void app.database
    .flush()
    .then(() => [ticks, buttons, tabs].forEach((controls) => setTimeout(() => press(controls))));
}
