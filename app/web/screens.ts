import { createElement } from 'react';
import { flushSync } from 'react-dom';
import { createRoot, hydrateRoot } from 'react-dom/client';
import { Root } from '../src/shell/root';
import type { App } from '../src/state/app';
import type { HandOver } from './drawn-form';

const root = document.getElementById('root') as HTMLElement;

export function adoptDrawnForm(app: App, handOver: HandOver): void {
  handOver(() => flushSync(() => hydrateRoot(root, createElement(Root, { app, drawn: true }))));
}

export function drawAfresh(app: App): void {
  root.replaceChildren();
  document.documentElement.classList.remove('undrawn');
  createRoot(root).render(createElement(Root, { app }));
}
