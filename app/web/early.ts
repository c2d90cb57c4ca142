// The build puts this in the page's head. It looks after the drawn form until React adopts it, and starts the code.
import { WIDE_FROM } from '../src/ui/controls/tokens';

const { classList } = document.documentElement;
const drawn = location.pathname === '/' && !matchMedia(`(min-width:${WIDE_FROM}px)`).matches;
classList.add(drawn ? 'drawn' : 'undrawn', 'first-frame', 'visited', 'opening');

/** Every visit leaves the host's settings in local storage. Opening that blocks the page, so it waits for the first frame. */
function hasVisited(): boolean {
  try {
    return localStorage.length > 0;
  } catch {
    // A browser that blocks storage has nothing stored.
    return false;
  }
}

const inputs = (): HTMLInputElement[] => [...document.querySelectorAll<HTMLInputElement>('input:enabled')];

/** The last choice, each tick and the last button are marked, to be pressed once the code is here. */
function mark(control: Element | null | undefined): void {
  if (!control) return;
  const kind = control.getAttribute('role') ?? 'button';
  const unticks = kind === 'checkbox' && control.hasAttribute('data-tapped');
  const replaced = kind === 'checkbox' ? control : document.querySelector(`[data-tapped=${kind}]`);
  replaced?.removeAttribute('data-tapped');
  if (!unticks) control.setAttribute('data-tapped', kind);
  const age = document.querySelector('input');
  if (kind === 'radio' && age?.value === '') age.focus();
}

/** Listens while the form is as it was drawn. */
function whileDrawn<K extends 'click' | 'input' | 'keydown'>(
  type: K,
  listener: (event: WindowEventMap[K]) => void,
): void {
  addEventListener(type, function heard(event) {
    if (classList.contains('drawn')) listener(event);
    else removeEventListener(type, heard);
  });
}

whileDrawn('click', ({ target }) => {
  if (target instanceof HTMLInputElement) target.select();
  else mark((target as Element).closest('button'));
});
// A button that waited would act on what is typed after it.
whileDrawn('input', () => {
  for (const control of document.querySelectorAll('[data-tapped=button],[data-tapped=tab]'))
    control.removeAttribute('data-tapped');
});
whileDrawn('keydown', ({ key, target }) => {
  if (key !== 'Enter' || !(target instanceof HTMLInputElement)) return;
  const next = inputs()[inputs().indexOf(target) + 1];
  next?.focus();
  next?.select();
  if (!next) mark(document.querySelector('[data-testid=score]'));
});

/** The build gives the entry's address, then those of the code that it and the screens need. */
declare const CODE: string[];

/** Even downloading and compiling the code would hold the form's first frame back. */
function start(): void {
  classList.remove('first-frame');
  const [src, ...rest] = CODE;
  document.head.append(
    Object.assign(document.createElement('script'), {
      type: 'module',
      src,
      onerror: () => classList.add('unloaded'),
    }),
    ...rest.map((href) => Object.assign(document.createElement('link'), { rel: 'modulepreload', href })),
  );
  if (!hasVisited()) classList.remove('visited', 'opening');
}
addEventListener('DOMContentLoaded', () =>
  drawn && !document.hidden ? requestAnimationFrame(() => setTimeout(start)) : start(),
);
