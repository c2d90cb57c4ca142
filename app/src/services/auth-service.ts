import { ApiError, PATHS } from '@pfra/core/api/contract';
import {
  accountExistsReply,
  doneReply,
  sessionReply,
  whoReply,
  type Session,
  type User,
} from '@pfra/core/api/schemas';
import type { Api } from './api';

export interface Credentials {
  email: string;
  password: string;
}

export interface AuthService {
  register(credentials: Credentials): Promise<Session>;
  signIn(credentials: Credentials): Promise<Session>;
  check(token: string): Promise<User>;
  /** Whether the server still has the account with this id. */
  exists(id: string): Promise<boolean>;
  /** Whether a reset gave this account's unconfirmed email to a new one. */
  isDisplaced(id: string): Promise<boolean>;
  sendCode(token: string): Promise<unknown>;
  confirmEmail(token: string, code: string): Promise<User>;
  changeEmail(token: string, credentials: Credentials): Promise<User>;
  signOut(token: string): Promise<unknown>;
  /** Ends every session, and returns a new one. */
  changePassword(token: string, passwords: { password: string; newPassword: string }): Promise<Session>;
  requestReset(email: string): Promise<unknown>;
  deleteAccount(token: string, password: string): Promise<unknown>;
}

const LONGEST_WAIT_MS = 90_000;

/** Sends a request again when a busy server says when to. */
function patient(api: Api): Api {
  return async (...request) => {
    for (let waitedMs = 0; ;) {
      try {
        return await api(...request);
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'unavailable' && error.retryAfterSeconds))
          throw error;
        // The server's times are whole seconds, so the jitter spreads those who got the same one.
        const waitMs = (error.retryAfterSeconds + Math.random()) * 1000;
        waitedMs += waitMs;
        if (waitedMs > LONGEST_WAIT_MS) throw error;
        await new Promise((resolve) => setTimeout(resolve, waitMs));
      }
    }
  };
}

export function createAuthService(once: Api): AuthService {
  const api = patient(once);
  return {
    register: (credentials) => api('POST', PATHS.register, sessionReply, null, credentials),
    signIn: (credentials) => api('POST', PATHS.signIn, sessionReply, null, credentials),
    check: async (token) => (await api('GET', PATHS.session, whoReply, token)).user,
    exists: async (id) => (await api('POST', PATHS.accountExists, accountExistsReply, null, { id })).exists,
    isDisplaced: async (id) =>
      (await api('POST', PATHS.accountExists, accountExistsReply, null, { id })).displaced === true,
    sendCode: (token) => api('POST', PATHS.sendCode, doneReply, token),
    confirmEmail: async (token, code) =>
      (await api('POST', PATHS.confirmEmail, whoReply, token, { code })).user,
    changeEmail: async (token, credentials) =>
      (await api('POST', PATHS.changeEmail, whoReply, token, credentials)).user,
    signOut: (token) => api('POST', PATHS.signOut, doneReply, token),
    changePassword: (token, passwords) => api('POST', PATHS.changePassword, sessionReply, token, passwords),
    requestReset: (email) => api('POST', PATHS.requestReset, doneReply, null, { email }),
    deleteAccount: (token, password) => api('POST', PATHS.deleteAccount, doneReply, token, { password }),
  };
}
