import { hasCode } from '@pfra/core/api/contract';
import { formatCount } from '@pfra/core/format';
import { MAX_TESTS } from '@pfra/core/records/types';
import { useEffect } from 'react';
import { Unreachable } from '../services/api';
import { ACCOUNT, accountFor, marksFor, putMarks } from './account';
import { perApp, useApp, type App } from './app';
import { isPro } from './entitlement';
import { backendOf, signOut, withSession } from './session';
import { Superseded, syncRound } from './sync-round';
import { PENDING } from './test-rows';
import { createWatched, derive, useWatched } from './watched';
import { wipeDevice } from './wipe';
import { createTurns } from './in-turn';

type Outcome = { phase: 'syncing' | 'synced' | 'offline' | 'paused' } | { phase: 'failed'; message: string };

export type SyncStatus = (Outcome | { phase: 'signedOut' | 'asking' }) & {
  pending: number;
  lastSyncedAt: number | null;
};

function outcomeOf(error: unknown): Outcome {
  if (error instanceof Unreachable) return { phase: 'offline' };
  if (hasCode(error, 'subscription_required')) return { phase: 'paused' };
  if (error instanceof Superseded || hasCode(error, 'unauthenticated')) return { phase: 'syncing' };
  return { phase: 'failed', message: (error as Error).message };
}

export const syncFor = perApp((app) => {
  const outcome = createWatched<Outcome>({ phase: 'syncing' });
  const status = derive(
    [outcome, accountFor(app), marksFor(app), app.device.watchTable(PENDING)],
    (last, account, { owner, lastSyncedAt }, pending): SyncStatus => ({
      ...(!account ? { phase: 'signedOut' } : owner !== account.id ? { phase: 'asking' } : last),
      pending: pending?.size ?? 0,
      lastSyncedAt,
    }),
  );

  async function round(download: boolean): Promise<Outcome> {
    const upload = isPro(app);
    // Without a subscription the backup comes down once after signing in, and when asked for.
    if (!upload && !download && marksFor(app).get().lastSyncedAt !== null) return { phase: 'paused' };
    const [refused] = await withSession(app, async (token, account) =>
      syncRound(app, (await backendOf(app)).sync, token, account, upload),
    );
    if (!refused) return { phase: upload ? 'synced' : 'paused' };
    const full = `Your backup holds its limit of ${formatCount(MAX_TESTS)} tests.`;
    return {
      phase: 'failed',
      message: `${refused.code === 'account_full' ? full : 'The server refused a test.'} Everything is still on this device.`,
    };
  }

  const inTurn = createTurns();
  let waiting: Promise<void> | null = null;

  return {
    status,
    /** Syncs once more after whatever is under way. It never rejects: see `status`. */
    run(download: boolean = false): Promise<void> {
      const next = (): Promise<void> =>
        inTurn(async () => {
          waiting = null;
          const { phase } = status.get();
          if (phase === 'signedOut' || phase === 'asking') return outcome.set({ phase: 'syncing' });
          if (download) outcome.set({ phase: 'syncing' });
          outcome.set(await round(download).catch(outcomeOf));
        });
      return download ? next() : (waiting ??= next());
    },
    /** No round runs meanwhile, so none can refill what is being deleted. */
    deleteAll: (everywhere: boolean): Promise<void> =>
      inTurn(async () => {
        if (everywhere) await withSession(app, async (token) => (await backendOf(app)).sync.erase(token));
        await signOut(app);
        await wipeDevice(app);
      }),
  };
});

/** Answers the question that a change of account raises: the device's tests join this account, or leave the device. */
export async function adoptDevice(app: App, keepTests: boolean): Promise<void> {
  const account = accountFor(app).get();
  if (!account) return;
  if (!keepTests) await wipeDevice(app, [ACCOUNT]);
  await app.device.transact((tx) => putMarks(tx, { owner: account.id, digest: null, lastSyncedAt: null }));
  void syncFor(app).run();
}

export function useSyncStatus(): SyncStatus {
  const app = useApp();
  useEffect(() => void app.device.load(PENDING), [app]);
  return useWatched(syncFor(app).status);
}
