// The build puts this in the page's head. It looks after the drawn form until take-over.ts runs.
import { WIDE_FROM } from '../src/ui/controls/tokens';

const { classList } = document.documentElement;
const drawn = location.pathname === '/' && !matchMedia(`(min-width:${WIDE_FROM}px)`).matches;
classList.add(drawn ? 'drawn' : 'undrawn', 'first-frame');
try {
  // Every visit leaves the host's settings there.
  if (localStorage.length > 0) classList.add('visited', 'opening');
} catch {
  // A browser that blocks storage has nothing stored.
}

const inputs = (): HTMLInputElement[] => [...document.querySelectorAll('input')];

/** The last choice, each tick and the last button are marked, to be pressed once the code is here. */
function mark(control: Element | null | undefined): void {
  if (!control) return;
  const kind = control.getAttribute('role') ?? 'button';
  const unticks = kind === 'checkbox' && control.hasAttribute('data-tapped');
  const replaced = kind === 'checkbox' ? control : document.querySelector(`[data-tapped=${kind}]`);
  replaced?.removeAttribute('data-tapped');
  if (!unticks) control.setAttribute('data-tapped', kind);
  if (kind === 'radio' && inputs()[0]?.value === '') inputs()[0]?.focus();
}

addEventListener('click', ({ target }) => {
  if (!classList.contains('drawn')) return;
  if (target instanceof HTMLInputElement) target.select();
  else mark((target as Element).closest('button'));
});
addEventListener('keydown', ({ key, target }) => {
  if (!classList.contains('drawn') || key !== 'Enter' || !(target instanceof HTMLInputElement)) return;
  const next = inputs()[inputs().indexOf(target) + 1];
  next?.focus();
  next?.select();
  if (!next) mark(document.querySelector('[data-testid=score]'));
});

/** The code downloads meanwhile, but running it first would hold the form back. */
function start(): void {
  classList.remove('first-frame');
  const script = document.createElement('script');
  script.type = 'module';
  script.src = (document.getElementById('code') as HTMLLinkElement).href;
  document.head.append(script);
}
addEventListener('DOMContentLoaded', () =>
  drawn && !document.hidden ? requestAnimationFrame(() => setTimeout(start)) : start(),
);
