import { randomBytes } from 'node:crypto';
import { ApiError, PASSWORD_LENGTH, type ErrorCode } from '@pfra/core/api/contract';
import type { Session } from '@pfra/core/api/schemas';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { APIError } from 'better-auth/api';
import { betterAuth } from 'better-auth/minimal';
import { bearer } from 'better-auth/plugins/bearer';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { account, session, user, verification } from '../db/schema';
import { SESSION_SECONDS, type Caller } from './sessions';
import type { Throttle } from './throttle';

interface Credentials {
  email: string;
  password: string;
}

/** Each call that checks a password takes the client's address, for the throttle. */
export interface Accounts {
  register(credentials: Credentials, address: string): Promise<Session>;
  signIn(credentials: Credentials, address: string): Promise<Session>;
  /** Ends every session, and returns a new one. */
  changePassword(
    caller: Caller,
    passwords: { password: string; newPassword: string },
    address: string,
  ): Promise<Session>;
  requestReset(email: string, address: string): Promise<void>;
  reset(token: string, newPassword: string): Promise<void>;
  /** Removes the account, its sessions and its backup. Its subscriptions stay, without an owner. */
  remove(credentials: Credentials, address: string): Promise<void>;
  exists(id: string): Promise<boolean>;
}

const refusedAs =
  (code: ErrorCode) =>
  (error: unknown): never => {
    throw error instanceof APIError && error.statusCode < 500 ? new ApiError(code) : error;
  };

/** better-auth is called directly, so none of its own routes or cookies is exposed. */
export function createAccounts(
  db: Db,
  throttle: Throttle,
  sendReset: (email: string, token: string) => void,
): Accounts {
  const { api } = betterAuth({
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: { user, session, account, verification },
      transaction: true,
    }),
    // The secret signs cookies alone, and they never leave this process.
    secret: randomBytes(32).toString('base64'),
    baseURL: 'http://localhost',
    logger: { disabled: true },
    telemetry: { enabled: false },
    plugins: [bearer()],
    session: { expiresIn: SESSION_SECONDS },
    verification: { storeIdentifier: 'hashed' },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
      revokeSessionsOnPasswordReset: true,
      sendResetPassword: async ({ user: { email }, token }) => sendReset(email, token),
    },
  });

  const sessionOf = ({
    token,
    user: { id, email },
  }: {
    token: string | null;
    user: Session['user'];
  }): Session => ({ token: token ?? '', user: { id, email } });

  /** Only failures stay counted. */
  async function withPassword(
    email: string,
    address: string,
    check: () => Promise<Parameters<typeof sessionOf>[0]>,
  ): Promise<Session> {
    const takeBack = await throttle.attempt('password', email, address);
    const result = await check().catch(refusedAs('wrong_credentials'));
    await takeBack();
    return sessionOf(result);
  }
  const signIn: Accounts['signIn'] = (body, address) =>
    withPassword(body.email, address, () => api.signInEmail({ body }));

  return {
    signIn,
    async register(credentials, address) {
      await throttle.attempt('register', credentials.email, address);
      return sessionOf(
        await api.signUpEmail({ body: { ...credentials, name: '' } }).catch(refusedAs('email_taken')),
      );
    },
    changePassword: ({ email, token }, { password, newPassword }, address) =>
      withPassword(email, address, () =>
        api.changePassword({
          headers: new Headers({ authorization: `Bearer ${token}` }),
          body: { currentPassword: password, newPassword, revokeOtherSessions: true },
        }),
      ),
    async requestReset(email, address) {
      await throttle.attempt('reset', email, address);
      await api.requestPasswordReset({ body: { email } });
    },
    reset: async (token, newPassword) =>
      void (await api.resetPassword({ body: { token, newPassword } }).catch(refusedAs('invalid_reset_link'))),
    async remove(credentials, address) {
      const { id } = (await signIn(credentials, address)).user;
      await db.delete(user).where(eq(user.id, id));
    },
    exists: async (id) => (await db.$count(user, eq(user.id, id))) > 0,
  };
}
