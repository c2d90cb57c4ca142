// The build runs this in Node, to draw the first screen into the page.
import { createElement } from 'react';
import { renderToString } from 'react-dom/server';
import { StyleSheet } from 'react-native';
import type { Storage } from '../src/platform/storage-types';
import { Root } from '../src/shell/root';
import { createApp } from '../src/state/app';

/** In the browser, too, the first screen is drawn before anything has answered. */
const unanswered = (): Promise<never> => new Promise(() => undefined);
const storage: Storage = {
  read: unanswered,
  write: unanswered,
  isPersistent: unanswered,
  onWrittenElsewhere: () => undefined,
};

export function draw(): { html: string; sheet: { id: string; textContent: string } } {
  const app = createApp({
    storage,
    secrets: { get: unanswered, set: unanswered },
    loadServices: unanswered,
    now: Date.now,
  });
  const html = renderToString(createElement(Root, { app, drawn: true }));
  // react-native-web's own addition, for rendering on a server.
  const { getSheet } = StyleSheet as unknown as { getSheet(): ReturnType<typeof draw>['sheet'] };
  return { html, sheet: getSheet() };
}
