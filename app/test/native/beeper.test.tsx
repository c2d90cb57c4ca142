import { started } from '@pfra/core/training/clock';
import { createAudioPlayer, play } from 'expo-audio';
import { createBeeper } from '../../src/state/training/beeper';

const PROGRAM = { leadInMs: 0, endsAtMs: 60_000, cues: [{ atMs: 60_000, sound: 'signal' }] };
const players = () => createAudioPlayer.mock.results.map(({ value }) => value);
const held = () => players().filter(({ release }) => release.mock.calls.length === 0);

beforeEach(() => jest.useFakeTimers());

test('the audio session lasts through a clock, and its players are released after it', async () => {
  let clocks = [];
  const beeper = createBeeper(Date.now, () => clocks);
  for (const round of [1, 2]) {
    clocks = [started('Push-ups', PROGRAM, Date.now())];
    beeper.follow();
    await jest.advanceTimersByTimeAsync(61_000);
    expect(play).toHaveBeenCalledTimes(round);
    // The last signal is still sounding.
    expect(held()).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(held()).toHaveLength(0);
  }
  for (const { remove } of players()) expect(remove).toHaveBeenCalledTimes(1);
  for (const [, options] of createAudioPlayer.mock.calls)
    expect(options).toEqual({ keepAudioSessionActive: true });
});

test('a clock that starts soon after another keeps the same players', async () => {
  let clocks = [started('Push-ups', PROGRAM, Date.now())];
  const beeper = createBeeper(Date.now, () => clocks);
  beeper.follow();
  await jest.advanceTimersByTimeAsync(62_000);
  clocks = [started('Sit-ups', PROGRAM, Date.now())];
  beeper.follow();
  await jest.advanceTimersByTimeAsync(61_000);
  expect([players().length, held().length, play.mock.calls.length]).toEqual([2, 2, 2]);
});
