import { describe, expect, test } from 'vitest';
import { ENGINES, FORM, PASSWORD, refusal, startApp, useDatabase } from './support/harness';
import { push, testEnvelope } from './support/records';

describe.each(ENGINES)('accounts on %s', (engine) => {
  const database = useDatabase(engine);
  async function twoUsers(options) {
    const app = await startApp(database, options);
    const [a, b] = await Promise.all([app.newUser({ pro: true }), app.newUser({ pro: true })]);
    const signIn = (email, password = PASSWORD, extra = {}) =>
      app.call('POST', '/auth/sign-in', null, { email, password }, extra);
    const alive = (...users) =>
      Promise.all(users.map(async ({ token }) => (await app.call('GET', '/session', token)).status === 200));
    return { ...app, a, b, signIn, alive };
  }

  test('each session names its own user, however the email was typed', async () => {
    const { a, b, signIn, call } = await twoUsers();
    for (const { id, email } of [a, b]) {
      const { token } = (await signIn(` ${email.toUpperCase()} `)).body;
      expect((await call('GET', '/session', token)).body).toEqual({ user: { id, email } });
    }
    expect(
      await call('POST', '/auth/register', null, { email: a.email, password: 'another password' }),
    ).toMatchObject(refusal(409, 'email_taken'));
    for (const email of [a.email, 'nobody@example.com'])
      expect(await signIn(email, 'wrong')).toMatchObject(refusal(403, 'wrong_credentials'));
  });

  test('signing out ends that session alone', async () => {
    const { a, b, signIn, alive } = await twoUsers();
    const second = (await signIn(a.email)).body;
    await a.call('POST', '/auth/sign-out');
    expect(await alive(a, second, b)).toEqual([false, true, true]);
  });

  test('a session outlasts a year between launches, but not 400 days', async () => {
    const { a, time, alive } = await twoUsers();
    for (const [days, lives] of [
      [390, true],
      [390, true],
      [401, false],
    ]) {
      time.now += days * 86_400_000;
      expect(await alive(a)).toEqual([lives]);
    }
  });

  test('changing the password needs the old one and ends that user’s other sessions', async () => {
    const { a, b, signIn, alive } = await twoUsers();
    const change = (password) =>
      a.call('POST', '/auth/change-password', { password, newPassword: 'a new password' });
    expect(await change('wrong')).toMatchObject(refusal(403, 'wrong_credentials'));
    expect(await alive((await change(PASSWORD)).body, a, b)).toEqual([true, false, true]);
    expect([(await signIn(a.email, 'a new password')).status, (await signIn(b.email)).status]).toEqual([
      200, 200,
    ]);
  });

  test('a reset link works once, for its own user, and is never logged', async () => {
    const { a, b, call, mail, log, signIn, alive } = await twoUsers();
    for (const email of [a.email, 'nobody@example.com'])
      expect((await call('POST', '/auth/request-reset', null, { email })).body).toEqual({ ok: true });
    expect(mail.map(({ to }) => to)).toEqual([a.email]);
    const [, link, secret] = /https:\/\/pfra\.example(\S+=(\S+))/.exec(mail[0].text);
    expect((await call('GET', link)).body).toContain('<form');
    expect((await call('POST', link, null, 'password=short', FORM)).status).toBe(400);
    expect((await call('POST', link, null, 'password=a+new+password', FORM)).body).toContain(
      'Password changed',
    );
    expect((await call('POST', link, null, 'password=another+password', FORM)).body).toContain(
      'already used',
    );
    expect([await alive(a, b), (await signIn(a.email, 'a new password')).status]).toEqual([
      [false, true],
      200,
    ]);
    for (const hidden of [secret, a.token, a.email, PASSWORD]) expect(log.join()).not.toContain(hidden);
  });

  test.each(['app', 'web page'])(
    'deleting an account from the %s removes it and its backup alone',
    async (place) => {
      const { a, b, call, alive } = await twoUsers();
      const record = testEnvelope();
      for (const user of [a, b]) await push(user, [record]);
      const remove = (password) =>
        place === 'app'
          ? a.call('POST', '/auth/delete-account', { password })
          : call(
              'POST',
              '/delete-account',
              null,
              `${new URLSearchParams({ email: a.email, password })}`,
              FORM,
            );
      expect([(await remove('wrong')).status, (await remove(PASSWORD)).status, await alive(a, b)]).toEqual([
        403,
        200,
        [false, true],
      ]);
      expect(
        (await database.db.execute(`SELECT user_id FROM records WHERE id = '${record.id}'`)).rows,
      ).toEqual([{ user_id: b.id }]);
    },
  );

  test('a signed-out device can ask whether its account still exists', async () => {
    const { a, b, call } = await twoUsers();
    const ask = (id) => call('POST', '/auth/account-exists', null, { id });
    await a.call('POST', '/auth/delete-account', { password: PASSWORD });
    await b.call('POST', '/auth/sign-out');
    expect([(await ask(a.id)).body, (await ask(b.id)).body]).toEqual([{ exists: false }, { exists: true }]);
    for (const id of [b.email, '\0', undefined])
      expect(await ask(id)).toMatchObject(refusal(400, 'bad_request'));
  });

  test('guessing is stopped for that address and account, not for the base behind it', async () => {
    const { a, b, signIn, time } = await twoUsers({ trustedProxies: ['127.0.0.1'] });
    // Only the last address is the proxy's own word.
    const from = (address) => ({ headers: { 'x-forwarded-for': `${Math.random()}, ${address}` } });
    const guesses = await Promise.all(
      Array.from({ length: 14 }, () => signIn(a.email, 'wrong', from('192.0.2.1'))),
    );
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);
    const statuses = async () => [
      (await signIn(a.email, PASSWORD, from('192.0.2.1'))).status,
      (await signIn(b.email, PASSWORD, from('192.0.2.1'))).status,
      (await signIn(a.email, PASSWORD, from('192.0.2.2'))).status,
    ];
    expect(await statuses()).toEqual([429, 200, 200]);
    time.now += 15 * 60_000;
    expect(await statuses()).toEqual([200, 200, 200]);
  });

  test('reset emails are limited for each account, and a forwarded address counts only from a trusted proxy', async () => {
    for (const [trustedProxies, sent] of [
      [undefined, 3],
      [['127.0.0.1'], 6],
    ]) {
      const { a, call, mail } = await twoUsers({ trustedProxies });
      for (let host = 1; host <= 8; host += 1)
        await call(
          'POST',
          '/auth/request-reset',
          null,
          { email: a.email },
          { headers: { 'x-forwarded-for': `192.0.2.${host}` } },
        );
      expect(mail).toHaveLength(sent);
    }
  });

  test('without a mailer a reset says so', async () => {
    const { call } = await startApp(database, { mailer: null });
    expect(await call('POST', '/auth/request-reset', null, { email: 'a@example.com' })).toMatchObject(
      refusal(501, 'mail_not_configured'),
    );
  });
});
