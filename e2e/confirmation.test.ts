// The app's own session and sync code, against a real server that asks for confirmed emails.
import { expect, test } from 'vitest';
import { createApi } from '../app/src/services/api';
import { createServices } from '../app/src/services/services';
import { createStoreBilling } from '../app/src/services/store-billing';
import { accountOf } from '../app/src/state/account/account';
import { billingFor } from '../app/src/state/account/billing';
import { confirmEmail } from '../app/src/state/account/confirmation';
import { register, requestReset, signIn, signOut } from '../app/src/state/account/session';
import { acceptUnowned, syncFor } from '../app/src/state/account/sync';
import { launch } from '../app/test/support/launch';
import { memoryStorage } from '../app/test/support/memory';
import { FORM, PASSWORD, useDatabase } from '../server/test/support/harness';
import { pull } from '../server/test/support/records';
import { startWithStore } from '../server/test/support/stores';

const database = useDatabase('PGlite');

/** A subscriber's phone with one test, signed in to a new account. */
async function setUp() {
  const world = await startWithStore(database, 'google');
  const api = createApi(await world.server.listen({ host: '127.0.0.1', port: 0 }));
  const { token } = world.buy();
  const storefront = {
    receipts: async () => [{ id: token, store: 'google', token, finish: async () => undefined }],
  };
  const phone = await launch(memoryStorage(), {
    now: () => world.time.now,
    loadServices: async () => createServices(api, createStoreBilling(storefront, api)),
  });
  const credentials = { email: `${crypto.randomUUID()}@example.com`, password: PASSWORD };
  await phone.save();
  await register(phone.app, credentials);
  await billingFor(phone.app).refresh();
  const { body } = await world.call('POST', '/auth/sign-in', null, credentials);
  const backup = async () =>
    (await pull({ call: (method, url) => world.call(method, url, body.token) })).records;
  const setConfirmed = (to) =>
    database.db.execute(`UPDATE users SET email_verified = ${to} WHERE id = '${body.user.id}'`);
  return { ...world, ...phone, ...credentials, backup, setConfirmed, sync: syncFor(phone.app) };
}

test('sync waits for the code and then backs up, also where the server begins to ask later', async () => {
  const { app, sync, email, codeFor, backup, setConfirmed, save } = await setUp();
  expect([await sync.run(), await backup()]).toEqual(['unconfirmed', []]);
  await confirmEmail(app, codeFor(email));
  expect(await sync.run()).toBe('synced');
  expect(await backup()).not.toEqual([]);

  await setConfirmed(false);
  await save();
  expect([await sync.run(), accountOf(app).mustConfirm]).toEqual(['unconfirmed', true]);
});

test('a member who resets an unconfirmed account is offered the tests that it left on the phone', async () => {
  const { app, sync, email, mail, call, codeFor, setConfirmed, tests } = await setUp();
  await confirmEmail(app, codeFor(email));
  await sync.run();
  await setConfirmed(false);
  await signOut(app);
  await requestReset(app, email);
  await call('POST', /\/reset-password\S+/.exec(mail.at(-1).text)[0], null, 'password=a+new+password', FORM);
  await signIn(app, { email, password: 'a new password' });
  expect(await tests()).toHaveLength(0);
  await acceptUnowned(app);
  expect(await tests()).toHaveLength(1);
});
