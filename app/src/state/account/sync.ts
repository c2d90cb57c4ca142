import { hasCode } from '@pfra/core/api/contract';
import { formatCount } from '@pfra/core/format';
import { MAX_TESTS } from '@pfra/core/records/types';
import { useRowIds } from 'tinybase/ui-react';
import { Unreachable } from '../../services/api';
import { perApp, useApp, type App } from '../app';
import { useNote, useStoreValue } from '../storage/hooks';
import { createLock } from '../storage/lock';
import type { Notes } from '../storage/space';
import { PENDING, type Account } from '../storage/tables';
import { accountOf, useAccount } from './account';
import { isPro } from './entitlement';
import { adopt } from './ownership';
import { backendOf, checkSession, withSession } from './session';
import { roundOf, Superseded, type Round } from './sync-round';

type Outcome =
  | { phase: 'syncing' | 'synced' | 'offline' | 'paused' | 'unconfirmed' }
  | { phase: 'failed'; message: string };

/** The store's value that says how the last round of a session went. */
const LAST_ROUND = 'last round';

export type SyncStatus = (Outcome | { phase: 'signedOut' | 'ended' }) & {
  /** Tests with a change that the backup has not had, and all such records. */
  pendingTests: number;
  pending: number;
  lastSyncedAt: number | null;
};

function outcomeOf(error: unknown): Outcome {
  if (error instanceof Unreachable) return { phase: 'offline' };
  if (hasCode(error, 'subscription_required')) return { phase: 'paused' };
  if (hasCode(error, 'email_unconfirmed')) return { phase: 'unconfirmed' };
  if (error instanceof Superseded || hasCode(error, 'unauthenticated')) return { phase: 'syncing' };
  return { phase: 'failed', message: (error as Error).message };
}

export const syncFor = perApp((app) => {
  const locked = createLock();

  /** Runs work with the server, while no other round of this tab does. */
  const withRound = <T>(work: (round: Round, token: string, account: Account) => Promise<T>): Promise<T> => {
    const { session } = accountOf(app) ?? {};
    return locked(() =>
      withSession(app, async (token, account) => {
        if (account.session !== session) throw new Superseded();
        return work(roundOf(app.database, (await backendOf(app)).sync, token, account), token, account);
      }),
    );
  };

  async function exchange(round: Round): Promise<Outcome> {
    if (!isPro(app)) return round.pull().then(() => ({ phase: 'paused' }));
    const [refused] = await round.exchange().catch(async (error: unknown) => {
      // The server may have begun to ask since the app last heard from it.
      if (hasCode(error, 'email_unconfirmed') && !accountOf(app)?.mustConfirm) await checkSession(app);
      throw error;
    });
    if (!refused) return { phase: accountOf(app)?.mustConfirm ? 'unconfirmed' : 'synced' };
    const full = `Your backup holds its limit of ${formatCount(MAX_TESTS)} tests.`;
    return {
      phase: 'failed',
      message: `${refused.code === 'account_full' ? full : 'The server refused a change.'} Everything is still on this device.`,
    };
  }

  /** The round that has not had its turn yet. Later calls share it. */
  let queued: { session: string; phase: Promise<Outcome['phase']> } | null = null;

  return {
    withRound,
    /** Syncs once more after whatever is under way. It never rejects. `asked` shows that a tap was heard. */
    async run(asked: boolean = false): Promise<Outcome['phase'] | null> {
      const session = accountOf(app)?.session;
      if (session === undefined) return null;
      const show = (outcome: Outcome): Outcome['phase'] => {
        if (accountOf(app)?.session === session)
          app.database.store.setValue(LAST_ROUND, { ...outcome, session });
        return outcome.phase;
      };
      if (asked) show({ phase: 'syncing' });
      if (queued?.session === session) return queued.phase;
      const begun = locked(async () => void (queued = null));
      queued = { session, phase: begun.then(() => withRound(exchange).catch(outcomeOf)).then(show) };
      return queued.phase;
    },
  };
});

/** Answers the question at sign-in with yes. The backup comes down first, so that what joins it is the later change. */
export function acceptUnowned(app: App): Promise<void> {
  return syncFor(app).withRound(async (round, _token, { id }) => {
    await round.pull();
    await app.database.update(adopt, id);
  });
}

export function declineUnowned({ database }: App): Promise<void> {
  return database.update(async (space) => {
    const question = await space.note('question');
    if (question.tests !== undefined)
      space.setNote('question', { ...(question as Notes['question']), declined: true });
  });
}

export function useSyncStatus(): SyncStatus {
  const account = useAccount();
  const last = useStoreValue<Outcome & { session: string }>(LAST_ROUND);
  const pending = useRowIds(PENDING, useApp().database.store);
  const outcome: Outcome = last && last.session === account?.session ? last : { phase: 'syncing' };
  return {
    ...(!account ? { phase: 'signedOut' } : account.session === undefined ? { phase: 'ended' } : outcome),
    pending: pending.length,
    pendingTests: pending.filter((key) => key.startsWith('test/')).length,
    lastSyncedAt: useNote('sync').lastSyncedAt ?? null,
  };
}
