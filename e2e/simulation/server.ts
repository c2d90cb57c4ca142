// Accounts and backups in memory, around the server's own rules for a push and an erase.
import { ApiError } from '../../core/src/api/contract';
import { noEntitlement } from '../../core/src/api/entitlement';
import { keyOf } from '../../core/src/records/envelope';
import { erase, push } from '../../server/src/sync/backup';
import { noFindings } from '../../app/src/services/billing-service';

export function createServer(now, onErased) {
  let count = 0;
  const unique = (prefix) => `${prefix}${(count += 1)}`;
  /** By id. `backup` is replaced at each change, so an earlier one can be restored. */
  const accounts = new Map();
  const sessions = new Map();
  const withEmail = (email) => [...accounts.values()].find((account) => account.email === email);
  function caller(token) {
    const account = accounts.get(sessions.get(token));
    if (!account) throw new ApiError('unauthenticated');
    return account;
  }
  function sessionFor({ id, email }) {
    const token = unique('session');
    sessions.set(token, id);
    return { token, user: { id, email } };
  }
  function locked(account) {
    const { token, records } = account.backup;
    return {
      token,
      get: async (addresses) => addresses.flatMap((address) => records.get(keyOf(address)) ?? []),
      live: async () => [...records.values()].filter(({ deleted }) => !deleted),
      size: async () => ({ rows: records.size, tests: 0 }),
      async put(changed) {
        const all = new Map([...records, ...changed.map((record) => [keyOf(record), record])]);
        account.backup = { token: unique('token'), records: all };
        return account.backup.token;
      },
    };
  }

  return {
    accounts,
    withEmail,
    endSessions: (id) => sessions.forEach((owner, token) => owner === id && sessions.delete(token)),
    auth: {
      async register({ email }) {
        const account = {
          id: unique('account'),
          email,
          pro: true,
          backup: { token: 'empty', records: new Map() },
        };
        accounts.set(account.id, account);
        return sessionFor(account);
      },
      signIn: async ({ email }) => sessionFor(withEmail(email)),
      signOut: async (token) => sessions.delete(token),
      exists: async (id) => accounts.has(id),
      deleteAccount: async (token) => accounts.delete(caller(token).id),
    },
    billing: {
      check: async (token) => ({
        ...noFindings(),
        answers: token ? [{ ...noEntitlement(now()), pro: caller(token).pro, willRenew: true }] : [],
      }),
    },
    sync: {
      async pull(token, since) {
        const { backup } = caller(token);
        return since === backup.token
          ? { unchanged: true }
          : { unchanged: false, token: backup.token, records: [...backup.records.values()] };
      },
      async push(token, since, records) {
        if (!caller(token).pro) throw new ApiError('subscription_required');
        return push(locked(caller(token)), since, records);
      },
      async erase(token, since) {
        const account = caller(token);
        await erase(locked(account), since, now());
        for (const { id } of account.backup.records.values()) onErased(account.id, id);
      },
    },
  };
}
