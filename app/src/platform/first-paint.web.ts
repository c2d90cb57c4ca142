// The page arrives drawn as a new member's. These classes of web/page.css keep a returning one from seeing its blanks.
import { classed } from './dom-attributes';

export const FROM_STORE = classed('from-store');
export const FROM_SCORER = classed('from-scorer');
export const ON_FIRST_VISIT = classed('on-first-visit');
export const showStored = (): void => document.documentElement.classList.remove('opening');
