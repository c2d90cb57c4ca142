import { plural } from '@pfra/core/format';
import { TEST } from '@pfra/core/records/schema';
import { CLOCKS } from '@pfra/core/training/clock';
import { onWake } from '../platform/lifecycle';
import { notifier } from '../platform/reminders';
import { watchForUpdates } from '../platform/updates';
import type { App } from '../state/app';
import { keepCurrent } from '../state/account/keep-current';
import { followEvents, loadHeats } from '../state/heats/follow-events';
import { importLegacyOnce } from '../state/tests/legacy-import';
import { protect } from '../state/tests/safe-copy';
import type { Toast } from '../ui/controls/toast';

/** A clock that was running when the app closed beeps on, without its screen being opened. */
async function soundClocks(app: App): Promise<void> {
  await app.database.load(CLOCKS);
  const { clocks = {}, heatsUntilMs = 0 } = app.database.values(CLOCKS, CLOCKS.name);
  if (Object.keys(clocks).length > 0) (await import('../state/training/clocks')).clocksFor(app);
  if (heatsUntilMs > app.now()) await loadHeats(app);
}

/** The work that has no screen. It starts once Calculate is usable. */
export async function startBackground(app: App, toast: (toast: Toast) => void): Promise<void> {
  const wake = keepCurrent(app);
  onWake(wake);
  // Also when a store that failed to open has opened after all.
  app.database.store.addValueListener('status', wake);
  wake();
  void app.database.load(TEST);
  protect(app, false);
  if (notifier) void import('../state/training/reminders').then(({ keepReminders }) => keepReminders(app));
  soundClocks(app).catch(() => undefined);
  followEvents(app);
  watchForUpdates((apply) =>
    toast({ message: 'A new version is ready', action: { label: 'Update', onPress: apply } }),
  );

  const { added = 0, problems: [problem] = [] } = (await importLegacyOnce(app).catch(() => null)) ?? {};
  const message = [
    added > 0 && `${plural(added, 'test')} from your earlier app added to History.`,
    problem && `Not all of an earlier app's data could be read. ${problem}`,
  ];
  if (added > 0 || problem) toast({ message: message.filter(Boolean).join(' ') });
}
