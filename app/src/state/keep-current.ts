import { accountFor } from './account';
import type { App } from './app';
import { billingFor } from './billing';
import { profileFor } from './profile';
import { checkSession } from './session';
import { syncFor } from './sync';
import { TESTS } from './test-rows';

/** A note being typed is one sync, not one for each key. */
const SETTLE_MS = 400;
const RETRY_MS = { first: 2000, longest: 300_000 };

/** Keeps the session, the subscription and the backup current. It returns what to call on launch, resume and reconnect. */
export function keepCurrent(app: App): () => void {
  const billing = billingFor(app);
  const sync = syncFor(app);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = RETRY_MS.first;
  const later = (work: () => Promise<void>, delayMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(() => void work(), delayMs);
  };

  async function syncNow(): Promise<void> {
    await sync.run();
    const { phase } = sync.status.get();
    const unverified = billing.findings.get().purchases.some(({ answered }) => !answered);
    if (phase !== 'offline' && phase !== 'failed' && !unverified) return void (retryMs = RETRY_MS.first);
    // With jitter, so that devices do not all return at once after an outage.
    later(refreshAll, retryMs * (0.5 + Math.random()));
    retryMs = Math.min(retryMs * 2, RETRY_MS.longest);
  }
  // The subscription first: signing in claims it, and the server takes no write until then.
  const refreshAll = (): Promise<void> => billing.refresh().then(() => undefined, syncNow);

  billing.findings.subscribe(() => void syncNow());
  const changed = (): void => later(syncNow, SETTLE_MS);
  app.device.watchTable(TESTS).subscribe(changed);
  profileFor(app).subscribe(changed);
  accountFor(app).subscribe(() => void refreshAll());
  app.services().then(
    ({ billing: service }) => service.onPurchase?.(() => void refreshAll()),
    () => undefined,
  );

  return () => {
    retryMs = RETRY_MS.first;
    // An unreachable server changes nothing here, and a 401 has signed the user out.
    if (accountFor(app).get()) checkSession(app).catch(() => undefined);
    void refreshAll();
  };
}
