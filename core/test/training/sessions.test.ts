import { expect, test } from 'vitest';
import { addDays } from '../../src/dates';
import { calendarFile } from '../../src/training/calendar';
import { circuitOf } from '../../src/training/sessions/circuits';
import { eventsOf, runningFor, suggestsProfile } from '../../src/training/sessions/events';
import { blocksOf, howFitted, trainingOf } from '../../src/training/sessions/plan';
import { planEvents } from '../../src/training/sessions/plan-events';
import { planPage } from '../../src/training/sessions/printout';
import { hamrOf, runningOf } from '../../src/training/sessions/running';
import { todayOf } from '../../src/training/sessions/today';
import { blockText } from '../../src/training/sessions/workout';
import { traineeOf } from '../../src/training/trainee';
import { exemptFrom, recordWith, testWith } from '../support';

const START = '2027-01-06';
const day = (count) => addDays(START, count);
const training = ({ programme, ...changes } = {}) =>
  trainingOf({ today: START, programme: { level: 'beginner', startedOn: START, ...programme }, ...changes });
const sources = (changes) => training(changes).plan.weeks.map(({ source }) => source);
const minutes = ({ steps }) => steps.reduce((sum, { seconds }) => sum + seconds, 0) / 60;
const TWELVE = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

test("each week's running lasts as long as the Playbook's figures add up to", () => {
  const lengths = (index) => TWELVE.map((week) => runningOf(week, index).timers.map(minutes)[0]);
  expect(lengths(0)).toEqual([21, 21, 30, 30, 40, 40, 24, 24, 24, 27, 27, 13.5]);
  expect(lengths(1)).toEqual([18, 18, 21, 21, 24, 24, 20, 24, 28, 32, 32, 25]);
  expect(lengths(2)).toEqual([21, 21, 30, 30, 40, 40, 24, 24, 24, 27, 27, undefined]);
  expect(runningOf(12, 2).attempt).toBe('run2mi');
  expect(blockText(hamrOf(4, 0))).toBe(
    'Track repeats: 5 × 200 m sprints, rest 60 s; 3 × 400 m sprints, rest 75 s; 3 × 30 m sprints, rest 30 s',
  );
});

test('an interval circuit has a minute for each move, and two between rounds', () => {
  const lengths = (level) => circuitOf(level, 1).timers.map(minutes);
  expect(['beginner', 'intermediate', 'advanced'].map(lengths)).toEqual([
    [19, 26],
    [26, 33],
    [30, 38],
  ]);
  expect(circuitOf('intermediate', 1).timers[0].steps.slice(0, 2)).toEqual([
    { label: 'Frog jumps', seconds: 25 },
    { label: 'Rest', seconds: 35 },
  ]);
});

test('the plan is fitted to the weeks left, and says how', () => {
  expect(sources()).toEqual(TWELVE);
  expect(howFitted(training().plan)).toMatch(/^No date is set/);
  expect(sources({ testDate: day(70) })).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 12]);
  expect(howFitted(training({ testDate: day(70) }).plan)).toBe(
    "Fitted to 10 weeks before your test, 17 Mar 2027. It takes the Playbook's weeks 1 to 9, leaves out weeks 10 to 11 and ends with its week 12.",
  );
  expect(sources({ testDate: day(98) }).slice(9)).toEqual([10, 11, 11, 11, 12]);
  expect(sources({ testDate: day(98), goal: { date: day(21) } })).toEqual([1, 2, 12]);
  expect(sources({ testDate: day(3) })).toEqual([1]);
  expect(sources({ testDate: day(-9), goal: { date: START } })).toEqual(TWELVE);
  expect(sources({ testDate: day(56), programme: { running: 'hamr' } })).toEqual([1, 2, 3, 4, 5, 6, 1, 2]);
  const { plan, week } = training({ programme: { running: 'none' } });
  expect(blocksOf(plan, week, 0).map(({ title }) => title)).toEqual(['Circuit']);
});

test('whatever the day and the date, a week keeps its number and its ids, and ends before the test', () => {
  const { weeks } = training({ testDate: day(200) }).plan;
  for (let length = 1; length < 110; length += 3) {
    const testDate = day(length);
    const { plan } = training({ testDate });
    for (let now = 0; now < length; now += 1) {
      const { week } = training({ testDate, today: day(now) });
      expect(week).toEqual(plan.weeks[Math.floor(now / 7)]);
    }
    for (const { number, source, sessions } of plan.weeks) {
      expect(sessions).toEqual(weeks[number - 1].sessions.slice(0, sessions.length));
      expect([weeks[number - 1].source, 12]).toContain(source);
      expect(sessions.at(-1).date < testDate).toBe(true);
    }
    expect(training({ testDate, today: testDate }).kind).toBe('over');
  }
});

test('today is a session, a missed one, done, or rest', () => {
  const on = (count, ticks = {}) => {
    const { title, detail } = todayOf(
      training({ today: day(count) }),
      new Map(Object.entries(ticks)),
      day(count),
    );
    return `${title}. ${detail}`;
  };
  const first = { [`${START}-1`]: START };
  expect(on(0)).toBe('Bodyweight day. Circuit, then 7 × 2:00 easy jog, 1:00 walk');
  expect(on(0, first)).toBe('Bodyweight day done. Next: Interval day, Fri 8 Jan');
  expect(on(1, first)).toBe('Rest day. Next: Interval day, Fri 8 Jan');
  expect(on(1)).toMatch(/^Bodyweight day\./);
  expect(on(2)).toMatch(/^Interval day\./);
  expect(on(2, { [`${START}-2`]: day(2) })).toMatch(/^Interval day done/);
});

test('a profile or a hold takes the sessions away while it lasts', () => {
  const status = { kind: 'hold', date: day(3) };
  expect(training({ programme: { medical: true } })).toEqual({ kind: 'medical', until: null });
  expect(training({ status, today: day(3) })).toEqual({ kind: 'medical', until: day(3) });
  expect(training({ status, today: day(4) }).kind).toBe('active');
  expect(training({ status: { ...status, kind: 'deployed' } }).kind).toBe('active');
});

const trainee = (form, tests = []) =>
  traineeOf({ today: START, profile: {}, tests, practice: [], form: testWith(form) });

test("the running follows the goal's event, or else the member's own", () => {
  const goal = { date: day(30), targets: { cardio: { exercise: 'hamr', value: 50 } } };
  expect(runningFor(eventsOf(trainee()))).toBe('run2mi');
  expect(runningFor(eventsOf(trainee(), goal))).toBe('hamr');
  expect(suggestsProfile(eventsOf(trainee()))).toBe(false);
  for (const form of [{ cardioEvent: 'walk2km' }, { exempt: exemptFrom('cardio') }]) {
    const events = eventsOf(trainee(form));
    expect([runningFor(events), suggestsProfile(events)]).toEqual(['none', true]);
  }
});

test('the printout has the saved score, the test, the targets and checkpoints, as text', () => {
  const saved = recordWith();
  const page = planPage({
    ...training({ testDate: day(70) }),
    trainee: trainee({}, [saved]),
    ticks: new Map([[`${START}-1`, START]]),
    goal: { date: day(70), tenths: 900, targets: { cardio: { exercise: 'run2mi', value: 870 } } },
    test: { date: day(70), booked: true },
    checkpoints: [{ date: day(70), text: '<b>last</b>' }],
  });
  for (const text of [
    `${saved.composite.toFixed(1)}, ${saved.category}`,
    'booked for 17 March 2027',
    'Run 14:30',
    '90.0',
    '17 Mar: &#60;b&#62;last',
    'Playbook 2.0',
  ])
    expect(page).toContain(text);
  expect([page.match(/☑/g).length, page.match(/☐/g).length]).toEqual([1, 29]);
});

test('a calendar file escapes, folds by bytes, and keeps its uids when the plan changes', () => {
  const description = '×😀'.repeat(60);
  const file = calendarFile(
    [{ uid: 'a', date: '2027-12-31', title: 'a,b;c\\\r\nEND:VEVENT', description }],
    Date.UTC(2027, 0, 6),
  );
  expect(file).toContain('SUMMARY:a\\,b\\;c\\\\\\nEND:VEVENT\r\n');
  expect(file).toContain('DTEND;VALUE=DATE:20280101\r\n');
  for (const line of file.split('\r\n')) {
    expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    expect(String(Buffer.from(line))).toBe(line);
  }
  expect(file.replaceAll('\r\n ', '')).toContain(description);
  const uids = (programme) => planEvents(training({ programme }).plan, START).map(({ uid }) => uid);
  expect(new Set(uids()).size).toBe(36);
  expect(uids({ level: 'advanced', running: 'hamr', startedOn: day(1) })).toEqual(uids());
});
