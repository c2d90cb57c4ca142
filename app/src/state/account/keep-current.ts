import type { App } from '../app';
import { ACCOUNT, META } from '../storage/tables';
import { accountOf } from './account';
import { billingFor, LAST_CHECK, type LastCheck } from './billing';
import { checkSession } from './session';
import { syncFor } from './sync';

/** A note being typed is one sync, not one for each key. */
const SETTLE_MS = 400;
const RETRY_MS = { first: 2000, longest: 300_000 };

/** Keeps the session, the subscription and the backup current. It returns what to call on launch, resume and reconnect. */
export function keepCurrent(app: App): () => void {
  const { store } = app.database;
  const billing = billingFor(app);
  const sync = syncFor(app);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = RETRY_MS.first;
  const later = (work: () => Promise<void>, delayMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(() => void work(), delayMs);
  };

  async function syncNow(): Promise<void> {
    const phase = await sync.run();
    const unverified = (store.getValue(LAST_CHECK) as LastCheck | undefined)?.unverified;
    if (phase !== 'offline' && phase !== 'failed' && !unverified) return void (retryMs = RETRY_MS.first);
    // With jitter, so that devices do not all return at once after an outage.
    later(refreshAll, retryMs * (0.5 + Math.random()));
    retryMs = Math.min(retryMs * 2, RETRY_MS.longest);
  }
  // The subscription first: signing in claims it, and the server takes no write until then.
  const refreshAll = (): Promise<void> => billing.refresh().then(() => undefined, syncNow);

  store.addValueListener(LAST_CHECK, () => void syncNow());
  store.addValueListener('toSync', () => later(syncNow, SETTLE_MS));
  store.addRowListener(META, ACCOUNT, () => void refreshAll());
  app.services().then(
    ({ billing: service }) => service.onPurchase?.(() => void refreshAll()),
    () => undefined,
  );

  return () => {
    retryMs = RETRY_MS.first;
    // An unreachable server changes nothing here, and a 401 has ended the session.
    if (accountOf(app)?.session) checkSession(app).catch(() => undefined);
    void refreshAll();
  };
}
