import { isOnline, onConnectionChange } from '../platform/network';
import { afterPaint } from '../platform/paint';
import { whenQuiet } from '../platform/quiet';
import { reloadApp } from '../platform/updates';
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

/** A browser does not fetch again what once failed to load, so only a reload starts the backup and the offline copy. */
function offerReload(toast: (toast: Toast) => void): void {
  const offer = (online: boolean): void => {
    if (online)
      toast({ message: 'The app has not finished loading', action: { label: 'Reload', onPress: reloadApp } });
  };
  void isOnline().then(offer);
  onConnectionChange(offer);
}

/** Once Calculate is usable, starts the background work and loads what is likely to be opened next, between keys. */
export async function afterFirstScreen(app: App, toast: (toast: Toast) => void): Promise<void> {
  await new Promise<void>(afterPaint);
  const background = await import('./background').catch(() => null);
  if (!background) return offerReload(toast);
  void background.startBackground(app, toast);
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
