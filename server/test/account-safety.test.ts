import { describe, expect, test, vi } from 'vitest';
import { ENGINES, FORM, PASSWORD, refusal, startApp, useDatabase } from './support/harness';
import { pull, push, testEnvelope } from './support/records';
import { startWithStore } from './support/stores';

const NEW = 'a new password';
const newEmail = () => `${crypto.randomUUID()}@example.com`;

describe.each(ENGINES)('account safety on %s', (engine) => {
  const database = useDatabase(engine);
  async function start(options) {
    const app = await startApp(database, options);
    const post = (path, fields, extra) =>
      app.call('POST', path, null, `${new URLSearchParams(fields)}`, { ...FORM, ...extra });
    async function signIn(email, password = PASSWORD, extra = {}) {
      const reply = await app.call('POST', '/auth/sign-in', null, { email, password }, extra);
      return { ...reply, call: (method, url, body) => app.call(method, url, reply.body.token, body) };
    }
    async function resetLink(email) {
      await app.call('POST', '/auth/request-reset', null, { email });
      return /\/reset-password\S+/.exec(app.mail.at(-1).text)[0];
    }
    return { ...app, post, signIn, resetLink };
  }

  /** A subscriber with one test, backed up before the server asked anyone to confirm. */
  async function unconfirmedBackup() {
    const member = await (await start()).newUser({ pro: true });
    const record = testEnvelope();
    await push(member, [record]);
    const app = await start({ sandbox: false });
    member.call = (method, url, body) => app.call(method, url, member.token, body);
    return { ...app, member, record };
  }

  test('a reset by the owner of a mistyped address opens nothing, and costs the member nothing', async () => {
    const { member, record, call, post, signIn, resetLink } = await unconfirmedBackup();
    const link = await resetLink(member.email);
    const form = (await call('GET', link)).body;
    await post(link, { password: NEW });
    const stranger = await signIn(member.email, NEW);
    expect((await pull(stranger)).records).toEqual([]);
    expect(form).toContain('empty account');
    for (const device of [member, await signIn(member.email)])
      expect((await pull(device)).records).toEqual([record]);

    await stranger.call('POST', '/auth/change-password', { password: NEW, newPassword: PASSWORD });
    expect((await pull(await signIn(member.email))).records).toEqual([]);
    const email = newEmail();
    await member.call('POST', '/auth/change-email', { email, password: PASSWORD });
    expect((await pull(await signIn(email))).records).toEqual([record]);
  });

  test('nothing is uploaded before confirming, and a refused upload replaces an expired code once', async () => {
    const { newUser, buy, verify, mail, codeFor, time } = await startWithStore(database, 'google');
    const member = await newUser({ confirmed: false });
    await verify(buy(), member);
    time.now += 2 * 86_400_000;
    const uploads = async () => [
      await member.call('PUT', '/sync/records', { records: [testEnvelope()] }),
      await member.call('PUT', '/sync/tests', { tests: [] }),
      await member.call('PUT', '/sync/profile', {}),
    ];
    expect(await uploads()).toMatchObject(Array(3).fill(refusal(403, 'email_unconfirmed')));
    expect([mail.length, (await pull(member)).records]).toEqual([2, []]);
    await member.call('POST', '/auth/confirm-email', { code: codeFor(member.email) });
    expect((await uploads()).map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test('once an existing account has confirmed, a reset keeps its backup', async () => {
    const { member, record, post, signIn, resetLink, codeFor } = await unconfirmedBackup();
    expect((await member.call('GET', '/session')).body.user.mustConfirm).toBe(true);
    await member.call('POST', '/auth/send-code');
    await member.call('POST', '/auth/confirm-email', { code: codeFor(member.email) });
    await post(await resetLink(member.email), { password: NEW });
    expect((await pull(await signIn(member.email, NEW))).records).toEqual([record]);
  });

  test('a reset to the password that an unconfirmed member already has confirms the account, and lifts its lock', async () => {
    const { member, record, post, signIn, resetLink } = await unconfirmedBackup();
    for (let count = 0; count < 10; count += 1) await signIn(member.email, 'wrong');
    expect((await post(await resetLink(member.email), { password: PASSWORD })).body).toContain(
      'Email confirmed',
    );
    const again = await signIn(member.email);
    expect([again.body.user, (await pull(again)).records]).toEqual([
      { id: member.id, email: member.email },
      [record],
    ]);
  });

  test('whoever displaced an account cannot clear the count of guesses at it', async () => {
    const { member, post, signIn, resetLink } = await unconfirmedBackup();
    await post(await resetLink(member.email), { password: NEW });
    const stranger = await signIn(member.email, NEW);
    for (let count = 0; count < 10; count += 1) await signIn(member.email, 'wrong');
    await stranger.call('POST', '/auth/change-password', { password: NEW, newPassword: NEW });
    expect([(await signIn(member.email)).status, (await signIn(member.email, NEW)).status]).toEqual([
      429, 200,
    ]);
  });

  test('without mail, guesses from elsewhere do not lock out an address that has signed in', async () => {
    const { newUser, signIn, time } = await start({ sandbox: false, mailer: null });
    const { email } = await newUser();
    await signIn(email);
    time.now += 86_400_000;
    for (let count = 0; count < 30; count += 1)
      await signIn(email, 'wrong', { remoteAddress: `192.0.2.${count % 3}` });
    expect([
      (await signIn(email)).status,
      (await signIn(email, PASSWORD, { remoteAddress: '192.0.2.9' })).status,
    ]).toEqual([200, 429]);
  });

  test('a registration past its limit takes no place in the password queue', async () => {
    const { call } = await start({ passwordQueue: { slots: 1, places: 0, patienceMs: 0 } });
    const email = newEmail();
    const register = async () =>
      (await call('POST', '/auth/register', null, { email, password: PASSWORD })).status;
    for (let count = 0; count < 10; count += 1) await register();
    expect(await Promise.all([register(), register(), register()])).toEqual([429, 429, 429]);
  });

  test('codes that the mail server refused, and guesses at an earlier address’s code, do not count', async () => {
    const mailbox = { refusing: false, text: '' };
    const send = async ({ text }) =>
      mailbox.refusing ? Promise.reject(new Error('Refused')) : void (mailbox.text = text);
    const member = await (await start({ sandbox: false, mailer: { send } })).newUser({ confirmed: false });
    mailbox.refusing = true;
    for (let count = 0; count < 6; count += 1) await member.call('POST', '/auth/send-code');
    mailbox.refusing = false;
    expect((await member.call('POST', '/auth/send-code')).status).toBe(200);
    for (let count = 0; count < 10; count += 1)
      await member.call('POST', '/auth/confirm-email', { code: '00000000' });
    await member.call('POST', '/auth/change-email', { email: newEmail(), password: PASSWORD });
    expect(
      (await member.call('POST', '/auth/confirm-email', { code: /\d{4} \d{4}/.exec(mailbox.text)[0] }))
        .status,
    ).toBe(200);
  });

  test('the plain page mails another code when it is given none', async () => {
    const { newUser, post, mail } = await start({ sandbox: false });
    const { email } = await newUser({ confirmed: false });
    const { body } = await post('/confirm-email', { email, password: PASSWORD, code: '' });
    expect([body.includes('Code sent'), mail.length]).toEqual([true, 2]);
  });

  test('a reset of an unconfirmed account with no backup replaces it', async () => {
    const { newUser, post, signIn, resetLink } = await start({ sandbox: false });
    const { email, call } = await newUser({ confirmed: false });
    await post(await resetLink(email), { password: NEW });
    expect([(await call('GET', '/session')).status, (await signIn(email)).status]).toEqual([401, 403]);
    expect((await signIn(email, NEW)).body.user).toEqual({ id: expect.any(String), email });
  });

  test('a mistyped address is corrected, and what was sent to it stops working', async () => {
    const { newUser, call, resetLink, codeFor } = await start({ sandbox: false });
    const [member, other] = [await newUser({ confirmed: false }), await newUser()];
    const [code, link, email] = [codeFor(member.email), await resetLink(member.email), newEmail()];
    const change = (body) =>
      member.call('POST', '/auth/change-email', { email, password: PASSWORD, ...body });
    const confirm = (code) => member.call('POST', '/auth/confirm-email', { code });
    expect(await change({ password: 'wrong' })).toMatchObject(refusal(403, 'wrong_credentials'));
    expect(await change({ email: other.email })).toMatchObject(refusal(409, 'email_taken'));
    expect((await change()).body.user).toEqual({ id: member.id, email, mustConfirm: true });
    expect(await confirm(code)).toMatchObject(refusal(400, 'wrong_code'));
    expect((await call('GET', link)).status).toBe(400);
    expect((await confirm(codeFor(email))).body.user).toEqual({ id: member.id, email });
    expect(await change({ email: newEmail() })).toMatchObject(refusal(400, 'bad_request'));
  });

  test('the code confirms nothing without the password or the session, and cannot be guessed at length', async () => {
    const { newUser, post, codeFor } = await start({ sandbox: false });
    const [member, guesser] = [await newUser({ confirmed: false }), await newUser({ confirmed: false })];
    const fields = { email: member.email, code: codeFor(member.email) };
    const guess = (code) => guesser.call('POST', '/auth/confirm-email', { code });
    for (let count = 0; count < 10; count += 1) expect((await guess(fields.code)).status).toBe(400);
    expect((await guess(codeFor(guesser.email))).status).toBe(429);
    expect((await post('/confirm-email', { ...fields, password: 'wrong' })).status).toBe(403);
    expect((await post('/confirm-email', { ...fields, password: PASSWORD })).body).toContain(
      'Email confirmed',
    );
  });

  test('nothing in a dump works as a session or a link', async () => {
    const { newUser, call, resetLink } = await start();
    const member = await newUser();
    const secret = (await resetLink(member.email)).split('=')[1];
    const { rows } = await database.db.execute(
      `SELECT token FROM sessions WHERE user_id = '${member.id}'
       UNION SELECT identifier FROM verifications WHERE value = '${member.id}'`,
    );
    expect(rows).toHaveLength(2);
    for (const { token } of rows) {
      expect((await call('GET', '/session', token)).status).toBe(401);
      expect((await call('GET', `/reset-password?token=${token}`)).status).toBe(400);
      expect(token).not.toContain(secret);
    }
  });

  test.each(['a reset', 'a password change', 'an hour'])('an older link is dead after %s', async (event) => {
    const { newUser, call, post, resetLink, time } = await start();
    const member = await newUser();
    const [older, newer] = [await resetLink(member.email), await resetLink(member.email)];
    if (event === 'a reset') await post(newer, { password: NEW });
    else if (event === 'an hour') time.now += 3_600_000;
    else await member.call('POST', '/auth/change-password', { password: PASSWORD, newPassword: NEW });
    for (const { body } of [await post(older, { password: 'a third password' }), await call('GET', older)]) {
      expect(body).toContain('Ask for a new one');
      expect(body).not.toContain('<form');
    }
  });

  test('a mangled link says so in plain words, and a form keeps its email', async () => {
    const { newUser, call, post, resetLink } = await start();
    const { email } = await newUser();
    const link = await resetLink(email);
    for (const url of ['/reset-password', `${link}%3E.`, link.slice(0, -1), `${link}&token=%00`])
      for (const { body } of [await call('GET', url), await post(url, { password: 'short' })]) {
        expect(body).toContain('Ask for a new one');
        expect(body).not.toContain('<form');
      }
    expect((await post(link, { password: 'short' })).body).toContain('>Use 10 characters or more<');
    expect((await post('/delete-account', { email, password: 'wrong' })).body).toContain(`value="${email}"`);
  });

  test('a stranger’s guesses leave the owner every way in, and the message says how long', async () => {
    const { newUser, post, signIn, resetLink, time } = await start();
    const owner = await newUser();
    const lockOut = () => Promise.all(Array.from({ length: 10 }, () => signIn(owner.email, 'wrong')));
    await lockOut();
    time.now += 4 * 60_000;
    const { body, headers } = await signIn(owner.email);
    const change = { password: PASSWORD, newPassword: NEW };
    expect((await owner.call('POST', '/auth/change-password', change)).status).toBe(200);
    expect([body.message, headers['retry-after']]).toEqual([
      'Too many wrong passwords. Try again in 11 minutes, or reset your password to sign in now.',
      '660',
    ]);
    await lockOut();
    await post(await resetLink(owner.email), { password: PASSWORD });
    const device = await signIn(owner.email);
    await lockOut();
    expect((await device.call('POST', '/auth/delete-account', { password: PASSWORD })).status).toBe(200);
  });

  test('guesses from elsewhere after a reset do not shut out the address that made it', async () => {
    const { newUser, post, signIn, resetLink } = await start();
    const { email } = await newUser();
    await post(await resetLink(email), { password: NEW });
    const from = (host) => ({ remoteAddress: `192.0.2.${host}` });
    await Promise.all(Array.from({ length: 30 }, (_, host) => signIn(email, 'wrong', from(host))));
    expect([(await signIn(email, NEW, from(99))).status, (await signIn(email, NEW)).status]).toEqual([
      429, 200,
    ]);
  });

  test('a session cannot guess its password at length', async () => {
    const member = await (await start()).newUser();
    const remove = (password) => member.call('POST', '/auth/delete-account', { password });
    await Promise.all(Array.from({ length: 10 }, () => remove('wrong')));
    expect(await remove(PASSWORD)).toMatchObject(refusal(429, 'too_many_attempts'));
  });

  test('simultaneous correct sign-ins lock nothing', async () => {
    const { newUser, signIn } = await start();
    const { email } = await newUser();
    const replies = await Promise.all(Array.from({ length: 14 }, () => signIn(email)));
    expect(replies.map(({ status }) => status)).toEqual(Array(14).fill(200));
  });

  test('a sign-in beyond the queue is told when to retry, and is not counted', async () => {
    const { newUser, signIn } = await start({ passwordQueue: { slots: 1, places: 1, patienceMs: 60_000 } });
    const { email } = await newUser();
    const replies = await Promise.all(Array.from({ length: 20 }, () => signIn(email)));
    const refused = replies.filter(({ status }) => status !== 200);
    expect(refused.length).toBeGreaterThan(10);
    for (const reply of refused)
      expect(reply).toMatchObject({
        ...refusal(503, 'unavailable'),
        headers: { 'retry-after': expect.stringMatching(/^[1-9]\d*$/) },
      });
    expect((await signIn(email)).status).toBe(200);
  });

  test('a refused email is tried again, and the log says why without naming anyone', async () => {
    const member = await (await start()).newUser();
    const refused = Object.assign(new Error(`451 ${member.email}`), { code: 'EENVELOPE', responseCode: 451 });
    const send = vi.fn().mockRejectedValueOnce(refused).mockRejectedValueOnce(refused).mockResolvedValue();
    const { call, log } = await start({ mailer: { send }, mailRetriesMs: [1, 1] });
    await call('POST', '/auth/request-reset', null, { email: member.email });
    await vi.waitFor(() => expect(send).toHaveBeenCalledTimes(3), 5000);
    expect(log.join()).toMatch(/"smtpStatus":451.*SMTP_URL/);
    expect(log.join()).not.toContain(member.email);
  });

  test('a mail server that is down is admitted, alike for every address', async () => {
    const member = await (await start()).newUser();
    const down = () => Promise.reject(new Error('down'));
    const { call } = await start({ sandbox: false, mailer: { send: down, check: down } });
    for (const email of [member.email, newEmail()])
      expect(await call('POST', '/auth/request-reset', null, { email })).toMatchObject(
        refusal(503, 'unavailable'),
      );
    expect(await call('POST', '/auth/send-code', member.token)).toMatchObject(refusal(503, 'unavailable'));
  });
});
