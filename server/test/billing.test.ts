import { describe, expect, test } from 'vitest';
import { ENGINES, refusal, startApp, useDatabase } from './support/harness';
import { DAY, startWithStore } from './support/stores';

const entitlement = (user) => user.call('GET', '/billing/entitlement');
const isPro = async (user) => (await entitlement(user)).body.pro;
const mayWrite = async (user) => (await user.call('PUT', '/sync/records', { records: [] })).status === 200;

describe.each(ENGINES)('billing on %s', (engine) => {
  const database = useDatabase(engine);
  async function subscribed(name, details, options) {
    const app = await startWithStore(database, name, options);
    const [user, item] = [await app.newUser(), app.buy(details)];
    return { ...app, user, item, verdict: await app.verify(item, user) };
  }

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
