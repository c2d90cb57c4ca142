import { afterPaint } from '../platform/paint';
import { whenQuiet } from '../platform/quiet';
import { isPro } from '../state/account/entitlement';
import type { App } from '../state/app';
import type { Toast } from '../ui/controls/toast';
import type { Lazy } from '../ui/navigation/lazy';
import type { Routes } from '../ui/navigation/routes';
import { SCREENS } from './routes';
import { tabScreens } from './tabs';

const named = (...names: (keyof Routes)[]): Lazy[] =>
  names.flatMap((wanted) => SCREENS.find(({ name }) => name === wanted)?.Component ?? []);

async function preload(screens: Lazy[]): Promise<void> {
  for (const screen of screens) {
    // A screen that cannot load now says so when it is opened.
    await screen.preload().catch(() => undefined);
    await whenQuiet();
  }
}

/** Once Calculate is usable, starts the background work and loads what is likely to be opened next, between keys. */
export async function afterFirstScreen(app: App, toast: (toast: Toast) => void): Promise<void> {
  await new Promise<void>(afterPaint);
  void (await import('./background')).startBackground(app, toast);
  await preload([...named('Result', 'SavedTest'), ...tabScreens(isPro(app))]);
  app.database.store.setValue('warm', true);
  await preload(
    named(
      'Train',
      'Practice',
      'LogPractice',
      'Goal',
      'NextTest',
      'Sessions',
      'Timers',
      'TestDay',
      'WhatCounts',
    ),
  );
  await (await import('../state/training/load').catch(() => null))?.loadTraining(app);
}
