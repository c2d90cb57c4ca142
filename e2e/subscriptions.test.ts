// The app's own billing and session code, against the real server and both stores' stand-ins.
import { describe, expect, test } from 'vitest';
import { createApi } from '../app/src/services/api';
import { createServices } from '../app/src/services/services';
import { createStoreBilling } from '../app/src/services/store-billing';
import { accountFor } from '../app/src/state/account';
import { createApp } from '../app/src/state/app';
import { billingFor } from '../app/src/state/billing';
import { isPro } from '../app/src/state/entitlement';
import { checkSession, signIn, signOut } from '../app/src/state/session';
import { adoptDevice, syncFor } from '../app/src/state/sync';
import { readRows } from '../app/src/state/test-rows';
import { addTests } from '../app/src/state/tests';
import { memorySecrets, memoryStorage } from '../app/test/support/memory';
import { recordWith } from '../core/test/support';
import { PASSWORD, useDatabase } from '../server/test/support/harness';
import { DAY, startWithStore } from '../server/test/support/stores';

const database = useDatabase('PGlite');

async function setUp(store, options) {
  const world = await startWithStore(database, store, options);
  const url = await world.server.listen({ host: '127.0.0.1', port: 0 });
  /** The purchases of one store account, which every phone signed in to it sees. */
  const owned = [];
  async function newPhone() {
    const phone = { outcome: 'purchased', skew: 0, send: fetch, requests: [] };
    const api = createApi(url, (address, init) => {
      phone.requests.push(`${init.method} ${new URL(address).pathname}`);
      return phone.send(address, init);
    });
    const storefront = {
      buy: async (plan) => (phone.outcome === 'purchased' && owned.push(world.buy({ plan })), phone.outcome),
      restore: async () => undefined,
      receipts: async () =>
        owned.map((item) => ({
          id: item.token,
          store,
          token: item.token,
          finish: async () => void (item.finished = true),
        })),
    };
    const app = createApp({
      storage: memoryStorage(),
      secrets: memorySecrets(),
      now: () => world.time.now + phone.skew,
      loadServices: async () => createServices(api, createStoreBilling(storefront, api)),
    });
    await app.device.load('pending');
    const billing = billingFor(app);
    return Object.assign(phone, {
      app,
      billing,
      sync: syncFor(app),
      proAfterRefresh: () => billing.refresh().then(() => isPro(app)),
      signIn: ({ email }) => signIn(app, { email, password: PASSWORD }).then(() => billing.refresh()),
      rows: async () => [...(await app.device.read(readRows)).values()],
    });
  }
  return { ...world, owned, newPhone, phone: await newPhone() };
}
const offline = () => Promise.reject(new TypeError('Network request failed'));
const backupOf = async (user) => (await user.call('GET', '/sync/tests')).body.tests;

describe.each(['apple', 'google'])('buying from %s', (store) => {
  test('a cancel or a pending purchase changes nothing; a purchase grants signed out, and restores on a new phone', async () => {
    const { phone, owned, newPhone } = await setUp(store);
    await expect(phone.billing.restore()).rejects.toThrow(/No subscription was found/);
    for (const outcome of ['cancelled', 'pending', 'purchased']) {
      phone.outcome = outcome;
      expect([await phone.billing.purchase('yearly'), isPro(phone.app)]).toEqual([
        outcome,
        outcome === 'purchased',
      ]);
    }
    const next = await newPhone();
    await next.billing.restore();
    expect([isPro(next.app), owned[0].finished]).toEqual([true, true]);
  });

  test('closed between paying and verifying, it is granted at the next launch', async () => {
    const { phone, owned, buy } = await setUp(store);
    owned.push(buy());
    expect([isPro(phone.app), await phone.proAfterRefresh(), owned[0].finished]).toEqual([false, true, true]);
  });

  test('paid during an outage, it has one grace period and stays unfinished', async () => {
    const { phone, owned, shop, time } = await setUp(store);
    shop.host.outage = 503;
    await phone.billing.purchase('monthly');
    for (const [days, pro] of [
      [0, true],
      [6, true],
      [2, false],
    ]) {
      time.now += days * DAY;
      expect([await phone.proAfterRefresh(), owned[0].finished]).toEqual([pro, undefined]);
    }
    shop.host.outage = null;
    expect([await phone.proAfterRefresh(), owned[0].finished]).toEqual([true, true]);
  });

  test.each([
    [
      'for seven days',
      'active',
      2,
      [
        [6.9, true],
        [0.2, false],
      ],
    ],
    [
      'until a cancelled plan expires',
      'cancelled',
      2,
      [
        [1, true],
        [1.1, false],
      ],
    ],
    [
      'until the clock is set well back',
      'active',
      30,
      [
        [6, true],
        [-0.5, true],
        [-5, false],
      ],
    ],
  ])('offline, the last answer holds %s', async (_name, state, daysLeft, steps) => {
    const { phone, owned, buy, time } = await setUp(store);
    owned.push(buy({ state, until: time.now + daysLeft * DAY }));
    await phone.billing.refresh();
    phone.send = offline;
    for (const [days, pro] of steps) {
      phone.skew += days * DAY;
      expect(await phone.proAfterRefresh()).toBe(pro);
    }
  });

  test('a second account is told, and takes the subscription only when asked', async () => {
    const { phone, newPhone, newUser } = await setUp(store);
    const [a, b, second] = [await newUser(), await newUser(), await newPhone()];
    await phone.billing.purchase('monthly');
    await phone.signIn(a);
    expect((await second.signIn(b)).ownedElsewhere).toBe(true);
    await addTests(second.app, [recordWith()]);
    await second.sync.run();
    expect([isPro(second.app), second.sync.status.get().phase]).toEqual([true, 'paused']);
    await second.billing.refresh(true);
    await second.sync.run();
    expect([second.sync.status.get().phase, (await backupOf(b)).length]).toEqual(['synced', 1]);
  });

  test('a refund ends access at once, stops sync and deletes nothing', async () => {
    const { phone, owned, newUser } = await setUp(store);
    await phone.signIn(await newUser());
    await phone.billing.purchase('monthly');
    await addTests(phone.app, [recordWith()]);
    await phone.sync.run();
    owned[0].state = 'refunded';
    expect(await phone.proAfterRefresh()).toBe(false);
    await addTests(phone.app, [recordWith()]);
    await phone.sync.run();
    expect([phone.sync.status.get(), await phone.rows()]).toMatchObject([
      { phase: 'paused', pending: 1 },
      [{ deleted: false }, { deleted: false }],
    ]);
  });

  test('a server without that store gives its error, never a grant', async () => {
    const { phone } = await setUp(store, { stores: {} });
    await expect(phone.billing.purchase('monthly')).rejects.toThrow(/not set up for that store/);
    expect(isPro(phone.app)).toBe(false);
  });
});

describe('the session', () => {
  async function syncing() {
    const world = await setUp('google');
    const user = await world.newUser();
    await world.phone.billing.purchase('monthly');
    await addTests(
      world.phone.app,
      Array.from({ length: 300 }, () => recordWith()),
    );
    await world.phone.sync.run();
    expect(world.phone.requests).toEqual(['POST /billing/verify']);
    await world.phone.signIn(user);
    await world.phone.sync.run();
    return { ...world, user };
  }

  test('ends at our own 401 alone, and keeps the tests', async () => {
    const { phone, user } = await syncing();
    for (const send of [
      offline,
      async () => new Response('<h1>Sign in to Wi-Fi', { status: 401 }),
      async () => Response.json({ error: 'proxy' }, { status: 401 }),
    ]) {
      phone.send = send;
      await phone.sync.run();
      expect(phone.sync.status.get().phase).toBe('offline');
    }
    phone.send = fetch;
    await user.call('POST', '/auth/change-password', { password: PASSWORD, newPassword: 'a new password' });
    await expect(checkSession(phone.app)).rejects.toThrow();
    expect([accountFor(phone.app).get(), (await phone.rows()).length]).toEqual([null, 300]);
  });

  test.each([
    [true, 300],
    [false, 0],
  ])('another account uploads nothing unasked; keeping the tests (%s) gives it %i', async (keep, count) => {
    const { phone, newUser } = await syncing();
    const other = await newUser();
    await signOut(phone.app);
    await phone.signIn(other);
    await phone.billing.refresh(true);
    await phone.sync.run();
    expect([phone.sync.status.get().phase, await backupOf(other)]).toEqual(['asking', []]);
    await adoptDevice(phone.app, keep);
    await phone.sync.run();
    expect([(await backupOf(other)).length, (await phone.rows()).length]).toEqual([count, count]);
  });

  test('a reply that arrives after signing out is dropped', async () => {
    const { newPhone, user } = await syncing();
    const phone = await newPhone();
    await phone.signIn(user);
    phone.send = async (...request) => {
      phone.send = offline;
      const reply = await fetch(...request);
      await signOut(phone.app);
      return reply;
    };
    await phone.sync.run();
    expect(await phone.rows()).toEqual([]);
  });

  test('deleting everywhere empties the other devices, which cannot refill it', async () => {
    const { phone, newPhone, user } = await syncing();
    const second = await newPhone();
    await second.signIn(user);
    await second.sync.run();
    await phone.sync.deleteAll(true);
    await second.sync.run();
    const live = (rows) => rows.filter(({ deleted }) => !deleted).length;
    expect([
      await phone.rows(),
      live(await second.rows()),
      live(await backupOf(user)),
      accountFor(phone.app).get(),
    ]).toEqual([[], 0, 0, null]);
  });
});
