import { PATHS } from '@pfra/core/api/contract';
import { accountExistsReply, doneReply, sessionReply, userReply, type Session } from '@pfra/core/api/schemas';
import { z } from 'zod';
import type { Api } from './api';

export interface Credentials {
  email: string;
  password: string;
}

export interface AuthService {
  register(credentials: Credentials): Promise<Session>;
  signIn(credentials: Credentials): Promise<Session>;
  check(token: string): Promise<unknown>;
  /** Whether the server still has the account with this id. */
  exists(id: string): Promise<boolean>;
  signOut(token: string): Promise<unknown>;
  /** Ends every session, and returns a new one. */
  changePassword(token: string, passwords: { password: string; newPassword: string }): Promise<Session>;
  requestReset(email: string): Promise<unknown>;
  deleteAccount(token: string, password: string): Promise<unknown>;
}

export function createAuthService(api: Api): AuthService {
  return {
    register: (credentials) => api('POST', PATHS.register, sessionReply, null, credentials),
    signIn: (credentials) => api('POST', PATHS.signIn, sessionReply, null, credentials),
    check: (token) => api('GET', PATHS.session, z.object({ user: userReply }), token),
    exists: async (id) => (await api('POST', PATHS.accountExists, accountExistsReply, null, { id })).exists,
    signOut: (token) => api('POST', PATHS.signOut, doneReply, token),
    changePassword: (token, passwords) => api('POST', PATHS.changePassword, sessionReply, token, passwords),
    requestReset: (email) => api('POST', PATHS.requestReset, doneReply, null, { email }),
    deleteAccount: (token, password) => api('POST', PATHS.deleteAccount, doneReply, token, { password }),
  };
}
