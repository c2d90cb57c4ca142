import type { Credentials } from '../../services/auth-service';
import type { App } from '../app';
import { backendOf, learnUser, withSession } from './session';

export const sendCode = (app: App): Promise<unknown> =>
  withSession(app, async (token) => (await backendOf(app)).auth.sendCode(token));

export const confirmEmail = (app: App, code: string): Promise<unknown> =>
  learnUser(app, (auth, token) => auth.confirmEmail(token, code));

export const changeEmail = (app: App, credentials: Credentials): Promise<unknown> =>
  learnUser(app, (auth, token) => auth.changeEmail(token, credentials));
