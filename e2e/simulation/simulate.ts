// Three devices and a server, with a network that the seed controls. The devices run the app's own store and
// sync round, and the server its own batch merge; only storage and the wire are in memory.
import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { putMarks } from '../../app/src/state/account';
import { createApp } from '../../app/src/state/app';
import { readProfile, updateProfile } from '../../app/src/state/profile';
import { syncRound } from '../../app/src/state/sync-round';
import { readRow, readRows } from '../../app/src/state/test-rows';
import { addTests, deleteTest, restoreTest, reviseTest } from '../../app/src/state/tests';
import { memoryStorage } from '../../app/test/support/memory';
import { canonicalJson } from '../../core/src/records/merge';
import { mergeProfiles } from '../../core/src/records/profile';
import { recordWith } from '../../core/test/support';
import { mergeBatch } from '../../server/src/sync/merge-batch';

const ACCOUNT = { id: 'user', email: '', session: 'session' };
const STEPS = 150;
const RECORD = recordWith();

function randomFrom(seed) {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return (below) =>
    Math.floor(((state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32) * below);
}

function createServer() {
  let digests = 0;
  const server = {
    state: { rows: new Map(), profile: {}, digest: 'empty' },
    pull: (_token, since) =>
      since === server.state.digest
        ? { unchanged: true }
        : { unchanged: false, digest: server.state.digest, tests: [...server.state.rows.values()] },
    push(_token, tests) {
      const { changed, refused } = mergeBatch(server.state.rows, tests, { rows: 0, live: 0 });
      if (changed.length > 0)
        server.state = {
          ...server.state,
          digest: `d${(digests += 1)}`,
          rows: new Map([...server.state.rows, ...changed.map((row) => [row.id, row])]),
        };
      return { refused };
    },
    pullProfile: () => server.state.profile,
    pushProfile: (_token, profile) =>
      void (server.state = { ...server.state, profile: mergeProfiles(server.state.profile, profile) }),
  };
  return server;
}

/** The rule, written apart from the code under test. */
const rank = (version) =>
  `${version.updatedAt} ${Number(version.deleted ?? false)} ${canonicalJson(version)}`;

export async function simulate(seed) {
  const random = randomFrom(seed);
  const pick = (items) => items[random(items.length)];
  const server = createServer();
  const backups = [server.state];
  /** Requests and replies on their way, each a function that delivers it or, given true, loses it. */
  const wire = [];
  const over =
    (name) =>
    (...args) =>
      new Promise((resolve, reject) => {
        const lost = () => reject(new RangeError('lost'));
        wire.push(function request(lose) {
          if (lose) {
            // The device gives up, but the request may arrive after all.
            if (random(2)) wire.push(() => server[name](...args));
            return lost();
          }
          const reply = server[name](...args);
          wire.push((loseReply) => (loseReply ? lost() : resolve(reply)));
        });
      });
  const unreliable = Object.fromEntries(
    ['pull', 'push', 'pullProfile', 'pushProfile'].map((name) => [name, over(name)]),
  );

  let time = Date.UTC(2027, 0, 6);
  const skew = () => pick([0, 0, 1, -3_600_000, 86_400_000, -400 * 86_400_000]);
  const devices = [0, 1, 2].map(() => {
    const device = { skew: skew() };
    return Object.assign(device, {
      app: createApp({ storage: memoryStorage(), now: () => time + device.skew }),
    });
  });
  for (const { app } of devices) {
    await app.device.transact((tx) => {
      tx.put('values', 'account', ACCOUNT);
      putMarks(tx, { owner: ACCOUNT.id, digest: null, lastSyncedAt: null });
    });
  }

  const newest = new Map();
  const newestProfile = {};
  const made = [];
  const later = (held, version) => (!held || rank(version) > rank(held) ? version : held);
  async function change({ app }, record, act) {
    const before = await app.device.read((reader) => readRow(reader, record.id));
    await act(app, record);
    const after = await app.device.read((reader) => readRow(reader, record.id));
    assert(!before || after.updatedAt > before.updatedAt, 'a change must outrank what it replaces');
    newest.set(record.id, later(newest.get(record.id), after));
  }

  const rounds = [];
  const deliver = (lose) => () => wire.splice(random(wire.length), 1)[0]?.(lose);
  const edit = (act) => (device) => made.length > 0 && change(device, pick(made), act);
  const actions = [
    [
      2,
      (device) => {
        made.push({
          ...RECORD,
          id: `00000000-0000-4000-8000-${String(made.length).padStart(12, '0')}`,
          updatedAt: new Date(device.app.now()).toISOString(),
        });
        return change(device, made.at(-1), (app, record) => addTests(app, [record]));
      },
    ],
    [3, edit((app, record) => reviseTest(app, record, { note: String(random(100)) }))],
    [1, edit(deleteTest)],
    [1, edit(restoreTest)],
    [
      1,
      async ({ app }) => {
        await updateProfile(
          app,
          pick([{ heightIn: 60 + random(10) }, { sex: pick(['male', 'female', null]) }]),
        );
        for (const [field, version] of Object.entries(await app.device.read(readProfile)))
          newestProfile[field] = later(newestProfile[field], version);
      },
    ],
    // Rounds may overlap on one device, as they do in two browser tabs.
    [
      4,
      ({ app }) =>
        void rounds.push(
          syncRound(app, unreliable, '', ACCOUNT, true).catch((error) =>
            assert(error instanceof RangeError, error),
          ),
        ),
    ],
    [30, deliver(false)],
    [2, deliver(true)],
    [1, () => void backups.push(server.state)],
    [1, () => void (server.state = pick(backups))],
    [1, (device) => void (device.skew = skew())],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  for (let step = 0; step < STEPS || wire.length > 0; step += 1) {
    time += random(3);
    await (step < STEPS ? pick(actions) : deliver(false))(pick(devices));
    await setImmediate();
  }
  await Promise.all(rounds);
  for (const { app } of [...devices, ...devices]) await syncRound(app, server, '', ACCOUNT, true);

  assert.deepEqual(
    [server.state.rows, server.state.profile],
    [newest, newestProfile],
    `seed ${seed}: the server`,
  );
  for (const { app } of devices) {
    const held = await app.device.read((reader) =>
      Promise.all([readRows(reader), readProfile(reader), reader.getAll('pending')]),
    );
    assert.deepEqual(held, [newest, newestProfile, []], `seed ${seed}: a device`);
  }
  return newest.size;
}
