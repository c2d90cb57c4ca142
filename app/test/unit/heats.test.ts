import { expect, onTestFinished, test, vi } from 'vitest';
import { chooseMemberEvent } from '../../../core/src/entry/choose-event';
import { EMPTY_FORM } from '../../../core/src/entry/test-form';
import { HEAT as HEAT_KIND, heatId } from '../../../core/src/groups/heat';
import { timedStands } from '../../../core/src/groups/heats/results';
import { redone, undone } from '../../../core/src/groups/heats/taps';
import { GROUP, MEMBER } from '../../../core/src/groups/kinds';
import { createApp } from '../../src/state/app';
import { followEvents, loadHeats } from '../../src/state/heats/follow-events';
import { launch } from '../support/launch';
import { memorySecrets, memoryStorage } from '../support/memory';

const play = vi.hoisted(() => vi.fn());
vi.mock('../../src/platform/sounds', () => ({
  openSpeaker: () => ({ wake: vi.fn(), hold: () => vi.fn(), play }),
}));
vi.mock('../../src/platform/keep-awake', () => ({ keepAwake: () => vi.fn() }));

const DETAILS = { name: 'Group', date: '2027-01-06', altitudeGroup: 0, standardsVersion: '2026-03' };
const HEAT = { groupId: 'g', event: 'run', number: 1, memberIds: ['m'], trackMetres: 400 };

async function device(storage) {
  const { app, flush } = await launch(storage);
  followEvents(app);
  const form = () => ({ ...EMPTY_FORM, ...app.database.values(MEMBER, 'm') });
  const edit = (patch) => app.database.change(MEMBER, 'm', patch);
  const choose = (event) => edit(chooseMemberEvent(form(), 'cardio', event));
  return { app, storage, flush, edit, choose, time: () => form().cardioValue };
}

/** One member in a running heat, in a group that the finish-line stopwatch once timed. */
async function running(finishOnly) {
  const phone = await device(memoryStorage());
  await phone.app.database.update(async (space) => {
    await space.patch(GROUP, 'g', { ...DETAILS, startedAtMs: 5 }, true);
    await space.patch(MEMBER, 'm', { groupId: 'g', name: 'Member 1', sex: 'male', age: '27' }, true);
  });
  const heats = await loadHeats(phone.app);
  await heats.open({ ...HEAT, finishOnly });
  heats.start(DETAILS, HEAT);
  return {
    ...phone,
    heats,
    tap: (...seconds) => seconds.forEach((second) => heats.tap(HEAT, { lane: 0, atMs: second * 1000 })),
    log: (change) => heats.changeLog(HEAT, (taps) => change(taps, 0)),
  };
}

test('a finish and its result are written together, also after a failed write', async () => {
  const { storage, flush, tap, time } = await running(true);
  await flush();
  const write = vi.spyOn(storage, 'write').mockRejectedValueOnce(new Error('Full'));
  tap(840);
  await flush();
  expect(time()).toBe('14:00');
  await flush();
  const writes = await write.mock.results[1].value;
  expect(writes.map(({ table }) => table)).toEqual(
    expect.arrayContaining(['nobody/records/heat', 'nobody/records/member']),
  );
  expect((await device(storage)).time()).toBe('14:00');
});

test.each(['13:58', '1400'])('undo and redo leave %s, which was typed since', async (typed) => {
  const { tap, edit, log, time } = await running(true);
  tap(840);
  edit({ cardioValue: typed });
  for (const change of [undone, redone, undone]) {
    log(change);
    expect(time()).toBe(typed);
  }
});

test('a finish replaces an earlier time only when asked, and undo brings that back', async () => {
  const { heats, tap, edit, log, time } = await running(true);
  edit({ cardioValue: '15:30' });
  tap(840);
  expect(time()).toBe('15:30');
  heats.decide(HEAT, 0, timedStands);
  expect(time()).toBe('14:00');
  log(undone);
  expect(time()).toBe('15:30');
});

test('a time that was cleared by hand stays cleared', async () => {
  const { heats, tap, edit, time } = await running(true);
  tap(840);
  edit({ cardioValue: '' });
  heats.settle(HEAT);
  expect(time()).toBe('');
});

test.each([
  ['at the finish only', true, [960]],
  ['for five laps', false, [192, 384, 576, 768, 960]],
  ['until the run was complete', false, [120, 240, 360, 480, 600, 720, 840, 960]],
])(
  'a walker tapped %s while on Run has their time on Walk, after a restart',
  async (_how, finishOnly, taps) => {
    const { storage, flush, tap } = await running(finishOnly);
    tap(...taps);
    await flush();
    const later = await device(storage);
    later.choose('walk2km');
    await vi.waitFor(() => expect(later.time()).toBe('16:00'));
  },
);

test('a run time is never written as shuttles', async () => {
  const { tap, choose, time } = await running(true);
  choose('hamr');
  tap(840);
  expect(time()).toBe('');
  choose('run2mi');
  await vi.waitFor(() => expect(time()).toBe('14:00'));
});

/** A device that is opened one second into a HAMR heat, whose first beep is at nine. */
async function restartedInHamr(others) {
  const [storage, key] = [memoryStorage(), { groupId: 'g', event: 'hamr', number: 1 }];
  const { app: before } = await launch(storage);
  const start = { atMs: Date.now() - 1000, standardsVersion: DETAILS.standardsVersion };
  await before.database.update(async (space) => {
    await space.patch(GROUP, 'g', DETAILS, true);
    await space.patch(MEMBER, 'm', { groupId: 'g', cardioEvent: 'hamr' }, true);
    for (let index = 0; index < others; index += 1)
      await space.patch(MEMBER, `past${index}`, { groupId: 'past' }, true);
    await space.patch(HEAT_KIND, heatId(key), { ...key, memberIds: ['m'], start }, true);
  });
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  play.mockClear();
  const app = createApp({ storage, secrets: memorySecrets(), now: () => Date.now(), afterPaint: vi.fn() });
  const [heats] = await Promise.all([loadHeats(app), vi.advanceTimersByTimeAsync(100)]);
  return { app, heats, key };
}

test.each([0, 300])('the HAMR beeps on after a restart, with %i members of past tests', async (others) => {
  await restartedInHamr(others);
  await vi.advanceTimersByTimeAsync(9000);
  expect(play.mock.calls).toEqual([['beep']]);
});

test('the HAMR beeps again once its last runner’s Did not finish is unticked', async () => {
  const { app, heats, key } = await restartedInHamr(0);
  for (const cardio of [true, false]) {
    app.database.change(MEMBER, 'm', { didNotFinish: { ...EMPTY_FORM.didNotFinish, cardio } });
    heats.settle(key);
    await vi.advanceTimersByTimeAsync(4500);
  }
  expect(play.mock.calls).toEqual([['beep']]);
});

test('a second finish takes the first away until one is chosen, but not a time that was typed', async () => {
  const { tap, edit, heats, time } = await running(true);
  tap(600, 900);
  expect(time()).toBe('');
  heats.changeLog(HEAT, (taps) => undone(taps, 1));
  expect(time()).toBe('10:00');
  edit({ cardioValue: '10:02' });
  tap(960);
  expect(time()).toBe('10:02');
});
