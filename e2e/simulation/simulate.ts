// Three devices, two people and a server, with a network and clocks that the seed controls. The devices run the
// app's own state, and the server its own rules; storage, accounts and the wire are in memory.
import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { Unreachable } from '../../app/src/services/api';
import { accountOf } from '../../app/src/state/account/account';
import { billingFor } from '../../app/src/state/account/billing';
import { checkBackup, deleteEverywhere, deleteFromDevice } from '../../app/src/state/account/deleting';
import { deleteAccount, register, signIn, signOut, withSession } from '../../app/src/state/account/session';
import { acceptUnowned, syncFor } from '../../app/src/state/account/sync';
import { roundOf } from '../../app/src/state/account/sync-round';
import { createApp } from '../../app/src/state/app';
import { draftFor } from '../../app/src/state/draft/draft';
import { groupsFor } from '../../app/src/state/groups/groups';
import { updateProfile } from '../../app/src/state/draft/profile';
import { Refusal } from '../../app/src/state/storage/storage-error';
import { addPastTest, correctTest, deleteTest, relabelTest } from '../../app/src/state/tests/tests';
import { applyImport, exportFile } from '../../app/src/state/tests/transfer';
import { memorySecrets, memoryStorage } from '../../app/test/support/memory';
import { ApiError } from '../../core/src/api/contract';
import { addDays } from '../../core/src/dates';
import { readImport, recordsIn } from '../../core/src/files/import/read-import';
import { legacyFacts } from '../../core/src/records/facts';
import { savedTestOf } from '../../core/src/records/flat-test';
import { TEST } from '../../core/src/records/schema';
import { createAudit, marksOf, survey } from './audit';
import { createServer } from './server';

const STEPS = 200;
const FLIGHT = { date: '2026-07-14', altitudeGroup: 0, standardsVersion: '2026-03' };
const EMAILS = ['a@example.com', 'b@example.com'];

function randomFrom(seed) {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return (below) =>
    Math.floor(((state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32) * below);
}

/** A refusal that the member is told of. Any other error is a fault. */
const told = (error) =>
  assert(
    [Unreachable, ApiError, Refusal].some((type) => error instanceof type),
    error,
  );

/** It adds to `counts` how often each action had an effect. */
export async function simulate(seed, counts) {
  const random = randomFrom(seed);
  const pick = (items) => items[random(items.length)];
  let time = Date.UTC(2027, 0, 6);
  const audit = createAudit();
  const server = createServer(() => time, audit.mayDelete);

  /** Requests and replies on their way, each a function that delivers it or, given true, loses it. */
  const wire = [];
  const over =
    (name) =>
    (...args) =>
      new Promise((resolve, reject) => {
        const send = () => server.sync[name](...structuredClone(args));
        wire.push(async (lose) => {
          // The device gives up, but the request may arrive after all.
          if (lose && random(2)) wire.push(() => send().catch(told));
          if (lose) return reject(new Unreachable());
          const reply = send();
          await reply.catch(told);
          wire.push((loseReply) => (loseReply ? reject(new Unreachable()) : resolve(reply)));
        });
      });
  const sync = { pull: over('pull'), push: over('push'), erase: over('erase') };

  const skew = () => pick([0, 0, 0, 1, -3_600_000, 86_400_000, -400 * 86_400_000]);
  const devices = ['phone', 'tablet', 'laptop'].map((name) => {
    const device = { name, storage: memoryStorage(), skew: skew(), undos: [], ended: 0, doomed: [] };
    const app = createApp({
      storage: device.storage,
      secrets: memorySecrets(),
      now: () => time + device.skew,
      afterPaint: queueMicrotask,
      loadServices: async () => ({ backend: { auth: server.auth, sync }, billing: server.billing }),
    });
    return Object.assign(device, { app, store: app.database.store, nobody: `nobody on ${name}` });
  });
  for (const { app } of devices) await app.database.load(TEST);

  let world = [];
  let written = 0;
  /** The copies that this step may destroy, and the device on which it may change their owner. */
  let forfeit;
  let mover;
  const running = [];
  const files = [];
  const snapshots = [];
  const ownerOf = (device) => accountOf(device.app)?.id ?? device.nobody;
  const heldBy = (device, owner) =>
    world.filter((item) => item.place === device.name && item.owner === owner);
  const grantAll = (device, from, to) =>
    audit.grant(
      to,
      heldBy(device, from).flatMap(({ record }) => marksOf(record)),
    );
  function mark(device, make) {
    const value = make((written += 1));
    audit.grant(ownerOf(device), [value]);
    return value;
  }
  const shown = ({ store }, id) => savedTestOf(id, store.getRow('test', id));
  const onTest = (act) => (device) => {
    const ids = device.store
      .getRowIds('test')
      .sort((a, b) => shown(device, a).cardioValue - shown(device, b).cardioValue);
    return ids.length > 0 && act(device, pick(ids));
  };
  const signedIn = (act) => (device) =>
    accountOf(device.app)?.session !== undefined && act(device, ownerOf(device));
  const onAccount = (act) => () => server.accounts.size > 0 && act(pick([...server.accounts.values()]));
  /** Work that ends in a later step, and may move data when it does. */
  function begin(device, work) {
    running.push(work.catch(told).then(() => (device.ended += 1)));
  }

  /** Returns the function that promises these tests will outlive the deletes that the server has now. */
  function promise(device, tests) {
    const account = server.accounts.get(ownerOf(device));
    const { backup, restores } = account ?? {};
    const tombstones = tests
      .map(({ id }) => backup?.records.get(`test/${id}`))
      .filter((record) => record?.deleted);
    const kept = () => account.restores === restores && device.doomed.length === 0;
    return () =>
      tombstones.forEach((tombstone) => kept() && audit.mustOutlive(device.name, account.id, tombstone));
  }

  async function enter(device, email) {
    const known = server.withEmail(email);
    for (const { owner } of world.filter(({ place }) => place === device.name))
      if (!server.accounts.has(owner)) grantAll(device, owner, device.nobody);
    const unowned = world.filter(({ place, owner }) => place === device.name && !server.accounts.has(owner));
    const draft = unowned.flatMap(({ record }) => (record.kind === 'draft' ? marksOf(record) : []));
    mover = device.name;
    await (known ? signIn : register)(device.app, { email });
    // A draft goes to no backup, and stays on the form.
    audit.grant(ownerOf(device), draft);
    if (!known)
      audit.grant(
        ownerOf(device),
        unowned.flatMap(({ record }) => marksOf(record)),
      );
    await billingFor(device.app).refresh();
  }

  const deliver = (lose) => () => wire.length > 0 && wire.splice(random(wire.length), 1)[0](lose);
  const ACTIONS = {
    save: [
      8,
      (device) =>
        addPastTest(device.app, {
          ...legacyFacts('2025-01-01'),
          cardioValue: mark(device, Number),
          tag: null,
          note: '',
        }),
    ],
    note: [
      6,
      onTest((device, id) => {
        const note = mark(device, (count) => `note ${count}`);
        relabelTest(device.app, id, { note });
        assert.equal(shown(device, id).note, note);
      }),
    ],
    tag: [3, onTest(({ app }, id) => relabelTest(app, id, { tag: pick(['official', 'diagnostic', null]) }))],
    correct: [
      3,
      onTest((device, id) =>
        correctTest(device.app, shown(device, id), { cardioValue: mark(device, Number) }, false),
      ),
    ],
    profile: [
      3,
      (device) =>
        updateProfile(
          device.app,
          pick([
            { birthDate: mark(device, (count) => addDays('1990-01-01', count)) },
            { heightIn: 60 + random(9) },
            { birthDate: null },
          ]),
        ),
    ],
    draft: [2, (device) => draftFor(device.app).edit({ waist: mark(device, (count) => `waist ${count}`) })],
    group: [
      1,
      (device) =>
        groupsFor(device.app).create({ ...FLIGHT, name: mark(device, (count) => `group ${count}`) }, null),
    ],
    delete: [
      3,
      onTest(async (device, id) => {
        audit.mayDelete(ownerOf(device), id);
        audit.excuse(id);
        device.undos.push(await deleteTest(device.app, id));
      }),
    ],
    undo: [2, (device) => device.undos.length > 0 && device.undos.pop()().catch(told)],
    export: [
      2,
      async ({ app }) =>
        files.push((await exportFile(app, { format: pick(['json', 'json', 'csv']) })).content),
    ],
    restore: [
      2,
      async (device) => {
        if (files.length === 0) return false;
        const found = await readImport(pick(files), { today: '2027-01-06' });
        audit.grant(ownerOf(device), recordsIn(found).flatMap(marksOf));
        await applyImport(device.app, found);
        promise(device, found.tests)();
        for (const { id } of found.tests)
          assert(device.store.hasRow('test', id), 'a restored test must show');
      },
    ],
    signIn: [14, (device) => !accountOf(device.app)?.session && enter(device, pick([EMAILS[0], ...EMAILS]))],
    signOut: [2, signedIn(({ app }) => signOut(app))],
    accept: [
      4,
      signedIn((device, owner) => {
        if (!device.store.hasRow('notes', 'question')) return false;
        grantAll(device, device.nobody, owner);
        const unowned = heldBy(device, device.nobody).flatMap(({ record }) => (record.deleted ? [] : record));
        begin(device, acceptUnowned(device.app).then(promise(device, unowned)));
      }),
    ],
    sync: [
      14,
      signedIn(({ app }) =>
        running.push(
          syncFor(app)
            .run()
            .then((phase) => assert.notEqual(phase, 'failed')),
        ),
      ),
    ],
    // A second tab's rounds overlap the first's.
    overlap: [
      4,
      signedIn(({ app }) =>
        running.push(
          withSession(app, (token, account) => roundOf(app.database, sync, token, account).exchange()).catch(
            told,
          ),
        ),
      ),
    ],
    deleteHere: [
      1,
      (device) => {
        const account = accountOf(device.app);
        forfeit = ({ place, owner }) => place === device.name && (!account || owner === account.id);
        device.undos = [];
        audit.excuse(device.name);
        return deleteFromDevice(device.app);
      },
    ],
    deleteEverywhere: [
      1,
      signedIn((device, owner) => {
        const confirmed = () => {
          if (ownerOf(device) !== owner) return undefined;
          const doomed = {
            owner,
            ids: survey(server, [device])
              .filter((item) => item.place === device.name && item.owner === owner)
              .map(({ record }) => record.id),
          };
          device.doomed.push(doomed);
          audit.excuse(device.name);
          return deleteEverywhere(device.app).finally(() => (doomed.over = true));
        };
        begin(device, checkBackup(device.app, Infinity).then(confirmed));
      }),
    ],
    deleteAccount: [
      1,
      signedIn((device, account) => {
        if (random(3) > 0) return false;
        grantAll(device, account, device.nobody);
        forfeit = ({ place, owner }) => place === 'server' && owner === account;
        mover = device.name;
        return deleteAccount(device.app, '').catch(told);
      }),
    ],
    lapse: [2, onAccount((account) => (account.pro = random(3) > 0))],
    hearOfPlan: [4, ({ app }) => billingFor(app).refresh()],
    resetPassword: [1, onAccount(({ id }) => server.endSessions(id))],
    dumpServer: [2, onAccount((account) => snapshots.push([account, account.backup]))],
    restoreServer: [
      1,
      () => {
        if (snapshots.length === 0) return false;
        const [account, backup] = pick(snapshots);
        forfeit = ({ place, owner }) => place === 'server' && owner === account.id;
        account.backup = backup;
        account.restores = (account.restores ?? 0) + 1;
        audit.excuse(account.id);
      },
    ],
    setClock: [1, (device) => (device.skew = skew())],
    deliver: [80, deliver(false)],
    lose: [5, deliver(true)],
  };
  const weighted = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name));

  async function step(act) {
    time += random(3);
    [forfeit, mover] = [() => false, null];
    const result = await act();
    await setImmediate();
    const deviceAt = (place) => devices.find(({ name }) => name === place);
    // What is saved while "Delete everywhere" waits for the server stays, as nobody's.
    for (const device of devices)
      for (const { owner, ids } of device.doomed)
        audit.grant(
          device.nobody,
          heldBy(device, owner).flatMap(({ record }) => (ids.includes(record.id) ? [] : marksOf(record))),
        );
    const after = survey(server, devices);
    audit.nothingLeaked(after);
    audit.nothingLost(
      world,
      after,
      (item) =>
        forfeit(item) ||
        deviceAt(item.place)?.doomed.some(
          ({ owner, ids, over }) => over && owner === item.owner && ids.includes(item.record.id),
        ),
      ({ place }) => place === mover || deviceAt(place)?.ended > 0,
    );
    world = after;
    for (const device of devices) {
      Object.assign(device, { ended: 0, doomed: device.doomed.filter(({ over }) => !over) });
      const live = heldBy(device, ownerOf(device)).filter(
        ({ record }) => record.kind === 'test' && !record.deleted,
      );
      assert.deepEqual(
        device.store.getRowIds('test').sort(),
        live.map(({ record }) => record.id).sort(),
        'the screen',
      );
    }
    return result;
  }
  async function settle(act) {
    await step(act);
    while (wire.length > 0) await step(deliver(false));
  }

  for (let turn = 0; turn < STEPS; turn += 1) {
    const name = pick(weighted);
    if ((await step(() => ACTIONS[name][1](pick(devices)))) !== false) counts[name] = (counts[name] ?? 0) + 1;
  }
  await settle(() => undefined);
  await Promise.all(running);

  // In the end each person signs in everywhere: first with the subscription lapsed, then with it back.
  for (const account of server.accounts.values()) {
    const recordsAt = (place) =>
      new Map(
        world
          .filter(
            (item) =>
              item.place === place &&
              item.owner === account.id &&
              ['test', 'profile'].includes(item.record.kind),
          )
          .map(({ record }) => [record.id, record]),
      );
    const syncAll = async () => {
      for (const { app } of devices)
        await settle(async () => void (await billingFor(app).refresh(), syncFor(app).run()));
    };
    account.pro = false;
    for (const device of devices)
      await settle(() => signOut(device.app).then(() => enter(device, account.email)));
    await syncAll();
    for (const { name } of devices)
      for (const [id, { updatedAt }] of recordsAt('server'))
        assert(recordsAt(name).get(id).updatedAt >= updatedAt, 'a lapsed device must hear of every change');
    account.pro = true;
    for (let turn = 0; turn < 2; turn += 1) await syncAll();
    for (const { name, store } of devices)
      assert.deepEqual(
        [recordsAt(name), store.getRowIds('pending')],
        [recordsAt('server'), []],
        `${name} in the end`,
      );
  }
  return Object.keys(ACTIONS);
}
