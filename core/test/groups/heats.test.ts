import { describe, expect, test } from 'vitest';
import { scoreMember } from '../../src/groups/group';
import { countLaps, countShuttles, marksOf, warningsAt } from '../../src/groups/heats/count';
import { lanesOf } from '../../src/groups/heats/lanes';
import { nextUp } from '../../src/groups/heats/line-up';
import { needOf, tileWords } from '../../src/groups/heats/words';
import { editionOn } from '../../src/standards/editions';
import { crossingsOf, lapsOf, TRACKS } from '../../src/training/laps';
import { memberWith } from './members';

const edition = editionOn('2027-01-06');
const tapsAt = (...seconds) => seconds.map((second) => ({ lane: 0, atMs: second * 1000 }));

test.each([
  ['run2mi', 400, 8],
  ['run2mi', TRACKS['440 yd'], 8],
  ['run2mi', 300, 11],
  ['run2mi', 5000, 1],
  ['walk2km', 400, 5],
  ['walk2km', TRACKS['440 yd'], 5],
])('the %s on a track of %d m takes %i taps', (event, metres, taps) => {
  const course = lapsOf(event, metres);
  expect(crossingsOf(course)).toHaveLength(taps);
  expect(crossingsOf(course).at(-1)).toBe(course.metres);
});

describe('laps', () => {
  const count = (taps) => countLaps(taps, 'run2mi', marksOf(lapsOf('run2mi', 400)), edition);

  test('a tap at 0:40 is no lap, and the eighth lap is the finish, rounded up', () => {
    expect(count(tapsAt(40, 105, 210, 315, 420, 525, 630, 735)).result).toBeNull();
    expect(count(tapsAt(40, 105, 210, 315, 420, 525, 630, 735, 839.1)).result).toBe(840);
  });

  test('a runner whose laps were missed finishes at the tap that the leader names', () => {
    expect(count([...tapsAt(105, 315), { lane: 0, atMs: 840_000, as: 'finish' }]).result).toBe(840);
  });
});

describe('the HAMR', () => {
  /** A second after each of these beeps of the first level. */
  const warnedOn = (...shuttles) => tapsAt(...shuttles.map((shuttle) => shuttle * 9 + 1));
  const stopAfter = (shuttle) => ({ lane: 0, atMs: shuttle * 9000 + 3000, as: 'finish' });

  test.each([
    ['three warnings in a row score the shuttle before them', warnedOn(4, 5, 6), 3],
    ['a shuttle that is made starts the count again', warnedOn(1, 2, 4, 5), null],
    ['earlier warnings cost nothing', warnedOn(1, 2, 5, 6, 7), 4],
    ['two taps for one shuttle are one warning', tapsAt(37, 40, 46), null],
    ['a warning just before a beep is for that beep', tapsAt(37, 44.5, 55), 3],
    ['stepping off scores the last shuttle', [stopAfter(6)], 6],
    ['stepping off after two misses scores the last that was made', [...warnedOn(5, 6), stopAfter(6)], 4],
    ['missing the first three scores none', warnedOn(1, 2, 3), 0],
  ])('%s', (_name, taps, result) => {
    expect(countShuttles(taps, edition).result).toBe(result);
  });

  test('warnings stand until the next shuttle can no longer draw one', () => {
    const count = countShuttles(warnedOn(3, 4), edition);
    expect([38, 50, 54].map((second) => warningsAt(count, second * 1000, edition))).toEqual([2, 2, 0]);
  });
});

test('the next heat goes on down the roster, and skips whoever needs no run', () => {
  const group = { date: '2027-01-06', altitudeGroup: 0, standardsVersion: edition.version };
  const members = [
    {},
    {},
    { cardioValue: '1530' },
    { cardioEvent: 'hamr' },
    { exempt: { cardio: true } },
    { cardioEvent: 'walk2km' },
  ].map((form, index) => ({ id: `m${index}`, ...scoreMember(group, { name: '', birthDate: null, form }) }));
  expect(nextUp('run', members)).toEqual(['m0', 'm1', 'm5']);
  expect(nextUp('run', members, ['m1'])).toEqual(['m5']);
  expect(nextUp('hamr', members, ['m5'])).toEqual(['m3']);
});

describe('a finished runner’s tile says what the scorer says', () => {
  // Table A3.1 passes 22:46 here, and fails 22:45.
  const HIGH = { age: '42', altitudeGroup: 4, strengthValue: '70', coreValue: '70' };

  test.each([
    ['15:00', {}, 'Made it'],
    ['20:00', {}, 'Missed by 0:05'],
    ['17:00', { waist: '39' }, 'Tier 2 decides'],
    ['20:00', { waist: '39' }, expect.stringMatching(/^Missed by/)],
    ['22:45', HIGH, expect.stringMatching(/^Missed by/)],
    ['22:46', HIGH, 'Made it'],
    ['22:45', { ...HIGH, coreValue: '' }, 'Minimum missed'],
    ['22:46', { ...HIGH, coreValue: '' }, 'Minimum met'],
  ])('%s with %j', (cardioValue, form, text) => {
    const member = memberWith({ ...form, cardioValue });
    const heat = { event: 'run', memberIds: ['m'], finishOnly: true, taps: tapsAt(member.input.cardioValue) };
    const [lane] = lanesOf(heat, () => member, edition);
    expect(tileWords('run', lane, needOf(lane), null).standing.text).toEqual(text);
  });
});
