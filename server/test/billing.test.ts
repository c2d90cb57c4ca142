import { APIError } from '@apple/app-store-server-library';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { playError } from './support/google';
import { ENGINES, refusal, startApp, useDatabase } from './support/harness';
import { standIn } from './support/stand-in';
import { DAY, startWithStore } from './support/stores';

const entitlement = (user) => user.call('GET', '/billing/entitlement');
const isPro = async (user) => (await entitlement(user)).body.pro;
const mayWrite = async (user) => (await user.call('PUT', '/sync/records', { records: [] })).status === 200;

const subscriberOn = (database) => async (name, details, options) => {
  const app = await startWithStore(database, name, options);
  const [user, item] = [await app.newUser(), app.buy(details)];
  return { ...app, user, item, verdict: await app.verify(item, user) };
};

describe.each(ENGINES)('billing on %s', (engine) => {
  const database = useDatabase(engine);
  const subscribed = subscriberOn(database);

  describe.each(['apple', 'google'])('%s', (name) => {
    test('a purchase grants to its buyer alone, and a renewal extends it, told or not', async () => {
      const { user, item, verdict, time, notify, newUser } = await subscribed(name);
      expect(verdict.body).toMatchObject({
        pro: true,
        willRenew: true,
        expiresAt: new Date(item.until).toISOString(),
      });
      expect([await mayWrite(user), await isPro(await newUser())]).toEqual([true, false]);
      for (const told of [true, false]) {
        time.now = item.until + 1;
        item.until += 30 * DAY;
        if (told) await notify(item);
        expect((await entitlement(user)).body).toMatchObject({
          pro: true,
          expiresAt: new Date(item.until).toISOString(),
        });
      }
    });

    test.each([
      ['cancelled', true],
      ['grace', true],
      ['retry', false],
      ['expired', false],
      ['refunded', false],
    ])('%s gives access: %s, and none past its date', async (state, pro) => {
      const { user, item, time, notify, verify } = await subscribed(name);
      item.state = state;
      expect((await notify(item)).status).toBe(200);
      expect([await isPro(user), await mayWrite(user), (await verify(item)).body.pro]).toEqual([
        pro,
        pro,
        pro,
      ]);
      time.now = item.until;
      expect([await isPro(user), await mayWrite(user)]).toEqual([false, false]);
    });

    test('a plan change keeps the owner, and the old plan does not outlive the new one', async () => {
      const { user, item, shop, notify, verify } = await subscribed(name);
      const changed = shop.changePlan(item, 'yearly');
      await notify(changed);
      expect((await entitlement(user)).body).toMatchObject({
        pro: true,
        productId: expect.stringContaining('yearly'),
      });
      changed.state = 'refunded';
      await notify(changed);
      expect([(await verify(item, user)).body.pro, await isPro(user)]).toEqual([false, false]);
    });

    test('a purchase made signed out is claimed on signing in, and moves only when asked', async () => {
      const { buy, verify, newUser } = await startWithStore(database, name);
      const [item, a, b] = [buy(), await newUser(), await newUser()];
      expect([(await verify(item)).body.pro, await isPro(a)]).toEqual([true, false]);
      await verify(item, a);
      expect(await verify(item, b)).toMatchObject(refusal(409, 'owned_elsewhere'));
      expect([await isPro(a), await isPro(b)]).toEqual([true, false]);
      await verify(item, b, true);
      expect([await isPro(a), await isPro(b)]).toEqual([false, true]);
    });

    test.each(['otherApp', 'otherProduct', 'forged'])('a receipt that is %s is refused', async (fault) => {
      const { user, verdict } = await subscribed(name, { [fault]: true });
      expect([verdict, await isPro(user)]).toMatchObject([refusal(422, 'invalid_receipt'), false]);
    });

    test('repeated, late and forged notifications change nothing', async () => {
      const { user, item, shop, send, notify } = await subscribed(name);
      const early = shop.notification(item);
      item.state = 'refunded';
      expect([401, 422]).toContain((await notify(item, { forged: true })).status);
      expect(await isPro(user)).toBe(true);
      for (const message of [shop.notification(item), early, early])
        expect((await send(message)).status).toBe(200);
      expect(await isPro(user)).toBe(false);
    });

    test.each([500, 401, 429])(
      'while the store answers %i the app gets 503, and writes go on for seven days',
      async (status) => {
        const { user, item, shop, time, verify } = await subscribed(name);
        shop.host.outage = status;
        time.now += 6 * DAY;
        for (const reply of [await entitlement(user), await verify(item, user)])
          expect(reply).toMatchObject(refusal(503, 'store_unavailable'));
        expect(await mayWrite(user)).toBe(true);
        time.now += 2 * DAY;
        expect(await mayWrite(user)).toBe(false);
        shop.host.outage = null;
        expect(await mayWrite(user)).toBe(true);
      },
    );

    test('a hung or failed call is tried again', async () => {
      const { buy, shop, verify } = await startWithStore(database, name);
      shop.host.faults.push('hang', 503);
      expect((await verify(buy())).body.pro).toBe(true);
    });

    test('a store that is not configured gives an error, never a grant', async () => {
      const { call } = await startApp(database);
      expect(await call('POST', '/billing/verify', null, { store: name, token: 'x' })).toMatchObject(
        refusal(501, 'store_not_configured'),
      );
    });
  });

  test('App Review’s sandbox purchase is checked in Apple’s sandbox, and Xcode’s is refused', async () => {
    const { verdict, buy, verify } = await subscribed('apple', { environment: 'Sandbox' });
    expect([verdict.body.pro, (await verify(buy({ environment: 'Xcode' }))).status]).toEqual([true, 422]);
  });

  test('Play is acknowledged after saving, again after a failure, and never while pending', async () => {
    const { item, verdict, buy, verify } = await subscribed(
      'google',
      { refusesAcknowledgement: true },
      { choresEveryMs: 20 },
    );
    expect([verdict.body.pro, item.acknowledged]).toEqual([true, false]);
    item.refusesAcknowledgement = false;
    await expect.poll(() => item.acknowledged, { timeout: 20_000 }).toBe(true);
    for (const other of [buy({ state: 'pending' }), buy({ state: 'SOMETHING_NEW' })])
      expect([(await verify(other)).body.pro, other.acknowledged]).toEqual([false, undefined]);
  });

  test('a Play push must name our audience, our service account and our app', async () => {
    const { user, item, notify } = await subscribed('google');
    item.state = 'expired';
    for (const claims of [{ aud: 'other' }, { email: 'other@example.com' }, { email_verified: false }])
      expect((await notify(item, { claims })).status).toBe(401);
    await notify(item, { packageName: 'app.other' });
    expect(await isPro(user)).toBe(true);
  });
});

describe('asking a store', () => {
  const database = useDatabase('PGlite');
  const subscribed = subscriberOn(database);
  const UNAVAILABLE = refusal(503, 'store_unavailable');
  const HASTY = { timeoutMs: 100, retryAfterMs: [0, 0] };
  const appleError = (errorCode) => [Math.floor(errorCode / 10_000), { errorCode }];

  test('of all the errors in Apple’s library, only those about the purchase refuse it', async () => {
    const { shop } = await startWithStore(database, 'apple');
    const found = { refused: [], retried: [] };
    for (const [name, code] of Object.entries(APIError).filter(([, code]) => typeof code === 'number')) {
      Object.assign(shop.host, { outage: appleError(code), calls: 0 });
      const error = await shop.store
        .status({ environment: 'Production', reference: '1' })
        .catch((error) => error);
      if (error.code !== 'store_unavailable') found.refused.push(name);
      if (shop.host.calls > 1) found.retried.push(code);
    }
    expect(found).toEqual({
      refused: [
        'INVALID_TRANSACTION_ID',
        'INVALID_ORIGINAL_TRANSACTION_ID',
        'ACCOUNT_NOT_FOUND',
        'ORIGINAL_TRANSACTION_ID_NOT_FOUND',
        'TRANSACTION_ID_NOT_FOUND',
      ],
      retried: [4_040_002, 4_040_004, 4_040_006, 5_000_000, 5_000_001],
    });
  });

  test.each([
    ...[4_040_002, 4_040_004, 4_040_006, 4_040_003].map((code) => ['apple', appleError(code)]),
    ['google', playError(404, 'applicationNotFound')],
    ['google', playError(409, 'concurrentUpdate')],
    ...['apple', 'google'].flatMap((name) => [400, 404, 410, 200].map((status) => [name, status])),
  ])('%s answering %j neither removes Pro nor refuses a new purchase', async (name, outage) => {
    const { user, shop, time, buy, verify } = await subscribed(name);
    shop.host.outage = outage;
    time.now += DAY;
    expect([await entitlement(user), await verify(buy()), await mayWrite(user)]).toMatchObject([
      UNAVAILABLE,
      UNAVAILABLE,
      true,
    ]);
    shop.host.outage = null;
    expect(await isPro(user)).toBe(true);
  });

  test.each([
    [400, 'purchaseTokenDoesNotMatchPackageName'],
    [404, 'purchaseTokenNotFound'],
    [410, 'subscriptionPurchaseNoLongerAvailable'],
  ])('Play’s %i %s refuses the purchase', async (status, reason) => {
    const { shop, buy, verify } = await startWithStore(database, 'google');
    shop.host.outage = playError(status, reason);
    expect(await verify(buy())).toMatchObject(refusal(422, 'invalid_receipt'));
  });

  test('Play’s 409 is tried again', async () => {
    const { shop, buy, verify } = await startWithStore(database, 'google');
    shop.host.faults.push(playError(409, 'concurrentUpdate'));
    expect((await verify(buy())).body.pro).toBe(true);
  });

  test.each(['hang', 503, 200])(
    'a certificate check that meets %s is an outage, told within the time-out',
    async (outage) => {
      const responder = Object.assign(await standIn(), { outage });
      const patience = outage === 'hang' ? HASTY : undefined;
      const { buy, verify, notify } = await startWithStore(database, 'apple', {
        shop: { responder: responder.url, patience },
      });
      expect([await verify(buy()), await notify(buy())]).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
    },
    20_000,
  );

  test('Google’s sign-in and key list failing are outages, told within the time-out', async () => {
    const { shop, buy, verify, notify } = await startWithStore(database, 'google', {
      shop: { patience: HASTY },
    });
    shop.host.outage = 404;
    expect(await notify(buy())).toMatchObject(UNAVAILABLE);
    shop.credentials.getAccessToken = () => new Promise(() => undefined);
    expect(await verify(buy())).toMatchObject(UNAVAILABLE);
  }, 20_000);

  test('a request waits ten seconds at most for all of a store’s tries', async () => {
    const { shop, buy, verify } = await startWithStore(database, 'google');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    onTestFinished(() => vi.useRealTimers());
    shop.store.status = () => new Promise(() => setImmediate(() => vi.advanceTimersByTime(10_000)));
    expect(await verify(buy())).toMatchObject(UNAVAILABLE);
  }, 20_000);

  test.each(['apple', 'google'])('a fresh %s row answers signed out, and through an outage', async (name) => {
    const { user, item, shop, time, verify } = await subscribed(name);
    shop.host.calls = 0;
    expect([(await verify(item)).body.pro, shop.host.calls]).toEqual([true, 0]);
    shop.host.outage = 503;
    expect((await verify(item, user)).body.pro).toBe(true);
    shop.host.outage = null;
    item.state = 'refunded';
    time.now += DAY / 4 + 1;
    expect((await verify(item)).body.pro).toBe(false);
  });

  test('a fresh row hides neither a payment nor an upgrade that came after it', async () => {
    const { item, shop, time, verify } = await subscribed('apple', { state: 'expired' });
    item.state = 'active';
    expect((await verify(item)).body.pro).toBe(true);
    time.now += 1000;
    Object.assign(item, { plan: 'yearly', boughtAt: time.now });
    expect((await verify(shop.receiptOf(item))).body.productId).toBe('pfra.pro.yearly');
  });

  async function flooded(from, signedIn = false) {
    const app = await subscribed('google');
    app.time.now += DAY;
    Object.assign(app.shop.host, { calls: 0, quota: 100 });
    const sender = signedIn ? await app.newUser() : undefined;
    const replies = await Promise.all(
      Array.from({ length: 150 }, (_, index) =>
        app.verify({ token: `junk${index}` }, sender, false, from(index)),
      ),
    );
    expect(new Set(replies.map(({ body }) => body.code))).toEqual(
      new Set(['invalid_receipt', 'too_many_attempts']),
    );
    return app;
  }

  test.each([
    ['one address', () => '192.0.2.1', false],
    ['one account', (index) => `192.0.2.${index}`, true],
  ])('junk tokens from %s leave the quota to other buyers', async (_name, from, signedIn) => {
    const { buy, verify, newUser } = await flooded(from, signedIn);
    for (const user of [undefined, await newUser()]) expect((await verify(buy(), user)).body.pro).toBe(true);
  });

  test.each([
    ['the buyer’s own address', () => undefined],
    ['many addresses', (index) => `192.0.2.${index}`],
  ])(
    'junk from %s stops no subscriber, and a new buyer only until Play’s notice, a sign-in or a minute',
    async (_name, from) => {
      const { item, user, time, buy, verify, notify } = await flooded(from);
      const [told, waiting] = [buy(), buy()];
      expect(await verify(told)).toMatchObject(refusal(429, 'too_many_attempts'));
      await notify(told);
      const replies = [await verify(item), await verify(told), await verify(buy(), user)];
      time.now += 60_000;
      replies.push(await verify(waiting));
      expect(replies.map(({ body }) => body.pro)).toEqual([true, true, true, true]);
    },
  );

  test.each(['apple', 'google'])(
    'real %s buyers at one address are not limited, and one receipt sent over and over is',
    async (name) => {
      const { shop, buy, verify } = await startWithStore(database, name);
      for (let buyer = 0; buyer < 12; buyer += 1) expect((await verify(buy())).body.pro).toBe(true);
      const ended = buy({ state: 'expired' });
      shop.host.calls = 0;
      for (let again = 0; again < 20; again += 1) await verify(ended);
      expect(shop.host.calls).toBeLessThan(12);
    },
  );
});
