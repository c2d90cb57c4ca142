// The app's own billing and session code, against the real server and both stores' stand-ins.
import { describe, expect, test } from 'vitest';
import { createApi } from '../app/src/services/api';
import { createServices } from '../app/src/services/services';
import { createStoreBilling } from '../app/src/services/store-billing';
import { accountOf } from '../app/src/state/account/account';
import { billingFor } from '../app/src/state/account/billing';
import { checkBackup, deleteEverywhere } from '../app/src/state/account/deleting';
import { isPro } from '../app/src/state/account/entitlement';
import { checkSession, deleteAccount, register, signIn, signOut } from '../app/src/state/account/session';
import { acceptUnowned, syncFor } from '../app/src/state/account/sync';
import { updateProfile } from '../app/src/state/draft/profile';
import { applyImport, exportFile } from '../app/src/state/tests/transfer';
import { readImport } from '../core/src/files/import/read-import';
import { relabelTest } from '../app/src/state/tests/tests';
import { addTests, launch } from '../app/test/support/launch';
import { memoryStorage } from '../app/test/support/memory';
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
    const phone = { outcome: 'purchased', restoring: 'restored', skew: 0, send: fetch, requests: [] };
    const api = createApi(url, (address, init) => {
      phone.requests.push(`${init.method} ${new URL(address).pathname}`);
      return phone.send(address, init);
    });
    const storefront = {
      buy: async (plan) => (phone.outcome === 'purchased' && owned.push(world.buy({ plan })), phone.outcome),
      restore: async () => phone.restoring,
      receipts: async () =>
        owned.map((item) => ({
          id: item.token,
          store,
          token: item.token,
          lapsed: item.lapsed,
          finish: async () => void (item.finished = true),
        })),
    };
    const storage = memoryStorage();
    const { app, tests, draft, save } = await launch(storage, {
      now: () => world.time.now + phone.skew,
      loadServices: async () => createServices(api, createStoreBilling(storefront, api)),
    });
    const billing = billingFor(app);
    return Object.assign(phone, {
      app,
      storage,
      billing,
      sync: syncFor(app),
      proAfterRefresh: () => billing.refresh().then(() => isPro(app)),
      signIn: ({ email }) => signIn(app, { email, password: PASSWORD }).then(() => billing.refresh()),
      tests,
      draft,
      save,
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
    expect([isPro(second.app), await second.sync.run()]).toEqual([true, 'paused']);
    await second.billing.refresh(true);
    expect([await second.sync.run(), (await backupOf(b)).length]).toEqual(['synced', 1]);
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
    expect([
      await phone.sync.run(),
      phone.app.database.store.getRowCount('pending'),
      phone.tests().length,
    ]).toEqual(['paused', 1, 2]);
  });

  test('a server without that store gives its error, never a grant', async () => {
    const { phone } = await setUp(store, { stores: {} });
    await expect(phone.billing.purchase('monthly')).rejects.toThrow(/not set up for that store/);
    expect(isPro(phone.app)).toBe(false);
  });
});

describe('on an iPhone', () => {
  test('a purchase that Apple cannot find yet stays unfinished until it can', async () => {
    const { phone, owned, shop } = await setUp('apple');
    shop.host.outage = [404, { errorCode: 4_040_006 }];
    await phone.billing.purchase('monthly');
    expect([isPro(phone.app), owned[0].finished]).toEqual([true, undefined]);
    shop.host.outage = null;
    expect([await phone.proAfterRefresh(), owned[0].finished]).toEqual([true, true]);
  });

  test('billing grace keeps Pro signed out, also offline, until Apple ends it', async () => {
    const { phone, owned, buy, time } = await setUp('apple');
    owned.push(buy({ state: 'grace', lapsed: true, until: time.now + DAY }));
    expect(await phone.proAfterRefresh()).toBe(true);
    phone.send = offline;
    expect(await phone.proAfterRefresh()).toBe(true);
    phone.send = fetch;
    owned[0].state = 'retry';
    time.now += DAY;
    expect(await phone.proAfterRefresh()).toBe(false);
  });

  test('a purchase that has ended earns nothing offline, and is not offered for moving', async () => {
    const { phone, owned, buy, verify, newUser } = await setUp('apple');
    owned.push(buy({ state: 'expired', lapsed: true }));
    phone.send = offline;
    expect(await phone.proAfterRefresh()).toBe(false);
    phone.send = fetch;
    await verify(owned[0], await newUser());
    expect((await phone.signIn(await newUser())).ownedElsewhere).toBe(false);
  });

  test('a cancelled restore says nothing, and a failed one matters only if the phone holds no purchase', async () => {
    const { phone, owned, buy } = await setUp('apple');
    phone.restoring = 'cancelled';
    await phone.billing.restore();
    phone.restoring = 'failed';
    await expect(phone.billing.restore()).rejects.toThrow(/did not finish/);
    owned.push(buy());
    await phone.billing.restore();
    expect(isPro(phone.app)).toBe(true);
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
    await acceptUnowned(world.phone.app);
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
      expect(await phone.sync.run()).toBe('offline');
    }
    phone.send = fetch;
    await user.call('POST', '/auth/change-password', { password: PASSWORD, newPassword: 'a new password' });
    await expect(checkSession(phone.app)).rejects.toThrow();
    expect([accountOf(phone.app), phone.tests().length]).toEqual([{ id: user.id, email: user.email }, 300]);
  });

  test('another account neither sees nor gets the first one’s tests, which wait with their unsynced changes', async () => {
    const { phone, newUser, user } = await syncing();
    const other = await newUser();
    await addTests(phone.app, [recordWith()]);
    await signOut(phone.app);
    await phone.signIn(other);
    await phone.billing.refresh(true);
    expect([await phone.sync.run(), phone.tests(), await backupOf(other)]).toEqual(['synced', [], []]);
    await signOut(phone.app);
    await phone.signIn(user);
    await phone.billing.refresh(true);
    await phone.sync.run();
    expect([phone.tests().length, (await backupOf(user)).length]).toEqual([301, 301]);
  });

  test('one save is one request, of about that save’s size', async () => {
    const { phone, user } = await syncing();
    const bytes = [];
    phone.send = async (address, init) => {
      const reply = await fetch(address, init);
      bytes.push((init.body ?? '').length + (await reply.clone().text()).length);
      return reply;
    };
    await addTests(phone.app, [recordWith()]);
    await phone.sync.run();
    expect([bytes.length, bytes[0] < 2000, (await backupOf(user)).length]).toEqual([1, true, 301]);
  });

  test('kinds and fields from a later version are kept, passed on, and stop nothing', async () => {
    const { phone, user } = await syncing();
    const updatedAt = '2027-01-01T00:00:00.000Z';
    const later = (kind, id) => ({
      kind,
      id,
      updatedAt,
      deleted: false,
      fields: { added: { value: [1], updatedAt } },
    });
    const [first] = (await user.call('GET', '/sync/records')).body.records;
    const test = {
      ...later('test', first.id),
      updatedAt: first.updatedAt > updatedAt ? first.updatedAt : updatedAt,
    };
    await user.call('PUT', '/sync/records', {
      records: [
        later('profile', 'profile'),
        later('meal', 'a'),
        { ...test, fields: { ...first.fields, ...test.fields } },
      ],
    });
    relabelTest(phone.app, first.id, { note: 'mine' });
    expect(await phone.sync.run()).toBe('synced');

    await database.db.execute(`DELETE FROM records WHERE user_id = '${user.id}'`);
    await user.call('PUT', '/sync/records', { records: [later('other', 'a')] });
    await phone.sync.run();
    const kept = (await user.call('GET', '/sync/records')).body.records.filter(({ fields }) => fields.added);
    expect(kept.map(({ kind, fields }) => `${kind} ${fields.note?.value}`).sort()).toEqual([
      'meal undefined',
      'other undefined',
      'profile undefined',
      'test mine',
    ]);
  });

  test.each([
    ['its own email takes', '', 300, undefined],
    ['another email is asked about', 'new-', 0, 300],
  ])(
    'a new account with %s the tests of an account that was deleted elsewhere',
    async (_name, prefix, taken, asked) => {
      const { phone, newPhone, user } = await syncing();
      const second = await newPhone();
      await second.signIn(user);
      await deleteAccount(second.app, PASSWORD);
      await phone.sync.run();
      await register(phone.app, { email: prefix + user.email, password: PASSWORD });
      expect([phone.tests().length, phone.app.database.store.getCell('notes', 'question', 'tests')]).toEqual([
        taken,
        asked,
      ]);
    },
  );

  test('a file restored on a device that has not yet heard of Delete everywhere stays, with its profile', async () => {
    const { phone, newPhone, user } = await syncing();
    updateProfile(phone.app, { heightIn: 70 });
    await phone.sync.run();
    const second = await newPhone();
    await second.signIn(user);
    await second.sync.run();
    const file = await readImport((await exportFile(second.app, { format: 'json' })).content, {
      today: '2027-01-06',
    });
    await deleteEverywhere(phone.app);
    expect([await applyImport(second.app, file), second.app.database.store.getRowCount('pending')]).toEqual([
      { tests: 0, groups: 0, people: 0, updates: 0, profile: false, practice: 0, training: false },
      0,
    ]);
    await second.sync.run();
    const live = (await backupOf(user)).filter(({ deleted }) => !deleted);
    expect([live.length, (await user.call('GET', '/sync/profile')).body.heightIn.value]).toEqual([300, 70]);
  });

  test('a save before the backup has come down leaves the account’s profile alone', async () => {
    const { phone, newPhone, user, time } = await syncing();
    updateProfile(phone.app, { sex: 'male' });
    await phone.sync.run();
    time.now += 1000;
    const second = await newPhone();
    await second.signIn(user);
    second.draft.edit({ sex: 'female', age: '30', strengthValue: '30' });
    await second.save();
    await second.sync.run();
    expect((await user.call('GET', '/sync/profile')).body.sex.value).toBe('male');
  });

  test('a slow sign-in does not displace the one that overtook it', async () => {
    const { newPhone, newUser, user } = await syncing();
    const [phone, other] = [await newPhone(), await newUser()];
    phone.send = async (...request) => {
      phone.send = fetch;
      await phone.signIn(other);
      return fetch(...request);
    };
    await expect(phone.signIn(user)).rejects.toThrow(/meanwhile/);
    expect([accountOf(phone.app).id, (await checkSession(phone.app)).user.id]).toEqual([other.id, other.id]);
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
    expect([...phone.storage.entries.keys()].filter((key) => key.includes('/test'))).toEqual([]);
  });

  test('deleting everywhere empties the other devices, which cannot refill it', async () => {
    const { phone, newPhone, user } = await syncing();
    const second = await newPhone();
    await second.signIn(user);
    await second.sync.run();
    await addTests(second.app, [recordWith()]);
    await second.sync.run();
    await expect(checkBackup(phone.app, 300)).rejects.toThrow(/new count/);
    await checkBackup(phone.app, 301);
    await deleteEverywhere(phone.app);
    await second.sync.run();
    const live = (await backupOf(user)).filter(({ deleted }) => !deleted);
    expect([phone.tests(), second.tests(), live, accountOf(phone.app)]).toEqual([[], [], [], null]);
  });

  test('a test that is saved while the server takes its time over deleting everywhere stays', async () => {
    const { phone } = await syncing();
    const saved = recordWith();
    phone.send = async (...request) => {
      phone.send = fetch;
      await addTests(phone.app, [saved]);
      return fetch(...request);
    };
    await deleteEverywhere(phone.app);
    expect(phone.tests()).toMatchObject([{ id: saved.id }]);
  });

  test('a file restored after deleting everywhere stays, although the device’s clock is behind', async () => {
    const { phone, user } = await syncing();
    const [copy] = await backupOf(user);
    await deleteEverywhere(phone.app);
    phone.skew = -DAY / 2;
    await addTests(phone.app, [copy]);
    await phone.signIn(user);
    await acceptUnowned(phone.app);
    await phone.sync.run();
    expect([phone.tests(), (await backupOf(user)).filter(({ deleted }) => !deleted)]).toMatchObject([
      [{ id: copy.id }],
      [{ id: copy.id }],
    ]);
  });
});
