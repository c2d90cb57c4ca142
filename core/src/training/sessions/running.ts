// The Warfighter's Fitness Playbook 2.0: the 12-week programme's running (pages A2 to A4) and the HAMR programme (C1).
import { at } from '../../at';
import { formatTime } from '../../format';
import type { Step } from '../programs';
import { times, type Block, type Day, type Line } from './workout';

export const RUN_WEEKS = 12;
export const HAMR_WEEKS = 6;

const EASY = 'Easy: you can hold a conversation.';
const MEDIUM = 'Medium: talking takes a little effort.';
const LOW_IMPACT = 'For low impact, keep the same times and efforts on a cardio machine.';

const timed = (brief: string, pace: string, steps: Step[]): Block => ({
  title: 'Running',
  brief,
  lines: [],
  note: `${pace} ${LOW_IMPACT}`.trim(),
  timers: [{ label: 'Time the running', steps }],
});

function jogAndWalk(count: number, jog: number, walk: number, effort: string, pace = ''): Block {
  const [on, off] = [formatTime(jog), formatTime(walk)];
  return timed(
    `${count} × ${on} ${effort} jog, ${off} walk`,
    pace,
    times(count, (number) => [
      { label: `Jog ${number} of ${count}, ${effort}`, seconds: jog },
      { label: 'Walk', seconds: walk },
    ]),
  );
}

function threePaces(count: number, seconds: number): Block {
  const paces = ['Medium', 'Easy', 'Hard'];
  const amount = `${count} × ${formatTime(seconds)}`;
  return timed(
    `${amount} each medium, easy, hard; 1:00 off`,
    `Do all ${count} at one pace before the next: ${count * paces.length} in all.`,
    paces.flatMap((pace) =>
      times(count, (number) => [
        { label: `${pace} ${number} of ${count}`, seconds },
        { label: 'Off', seconds: 60 },
      ]),
    ),
  );
}

const steady = (minutes: number, effort: 'easy' | 'medium'): Block =>
  timed(`${minutes} min steady run, ${effort}`, effort === 'easy' ? EASY : MEDIUM, [
    { label: `Steady run, ${effort}`, seconds: minutes * 60 },
  ]);

function intervalDay(week: number): Block {
  if (week <= 4) return jogAndWalk(12, week <= 2 ? 30 : 45, 60, 'medium-hard', 'Run or jog.');
  if (week <= 6) return threePaces(4, 60);
  return week === 12 ? steady(25, 'easy') : steady(at([20, 24, 28, 32, 32], week - 7), 'medium');
}

/** `week` runs from 1 to 12. The running is the same at every level. */
export function runningOf(week: number, day: Day): Block {
  if (day === 1) return intervalDay(week);
  if (week <= 2) return jogAndWalk(7, 120, 60, 'easy', EASY);
  if (week <= 4) return jogAndWalk(5, 240, 120, 'easy', EASY);
  if (week <= 6) return jogAndWalk(5, 360, 120, 'medium', MEDIUM);
  if (week <= 11) return threePaces(4, week <= 9 ? 60 : 75);
  if (day === 0) return threePaces(2, 75);
  return { title: 'Running', brief: 'Mock 2-mile run', lines: [], timers: [], attempt: 'run2mi' };
}

/** How many, of what, and the recovery where the Playbook gives one. */
type Repeats = [count: number, what: string, recovery?: string];

const [REST_30, REST_60, REST_75, WALK] = ['rest 30 s', 'rest 60 s', 'rest 75 s', 'walk back'];

const HAMR: { track: Repeats[]; minutes: number; afterRun: Repeats[]; shuttles: number }[] = [
  {
    track: [
      [4, '200 m', REST_60],
      [2, '400 m', REST_75],
      [3, '30 m sprints'],
    ],
    minutes: 20,
    afterRun: [
      [5, '100 m strides'],
      [2, '200 m sprints', REST_60],
    ],
    shuttles: 4,
  },
  {
    track: [
      [4, '200 m', REST_60],
      [2, '400 m', REST_75],
      [3, '30 m sprints'],
    ],
    minutes: 20,
    afterRun: [
      [5, '100 m sprints', WALK],
      [2, '200 m sprints', REST_60],
    ],
    shuttles: 4,
  },
  {
    track: [
      [5, '200 m', REST_60],
      [3, '400 m', REST_75],
      [3, '30 m sprints'],
    ],
    minutes: 25,
    afterRun: [
      [6, '100 m strides'],
      [3, '200 m sprints', REST_60],
    ],
    shuttles: 5,
  },
  {
    track: [
      [5, '200 m sprints', REST_60],
      [3, '400 m sprints', REST_75],
      [3, '30 m sprints', REST_30],
    ],
    minutes: 25,
    afterRun: [
      [6, '100 m strides', WALK],
      [3, '200 m', REST_60],
    ],
    shuttles: 5,
  },
  {
    track: [
      [6, '200 m', REST_60],
      [4, '400 m', REST_75],
      [3, '30 m sprints', REST_60],
    ],
    minutes: 30,
    afterRun: [
      [8, '100 m', WALK],
      [4, '200 m', REST_60],
    ],
    shuttles: 6,
  },
  {
    track: [
      [6, '200 m sprints', REST_60],
      [4, '400 m sprints', REST_75],
      [3, '30 m sprints', REST_60],
    ],
    minutes: 30,
    afterRun: [
      [8, '100 m sprints', WALK],
      [4, '200 m', REST_60],
    ],
    shuttles: 6,
  },
];

const repeated = ([count, what, recovery = '']: Repeats): Line => ({
  name: `${count} × ${what}`,
  amount: recovery,
});

/** `week` runs from 1 to 6. */
export function hamrOf(week: number, day: Day): Block {
  const { track, minutes, afterRun, shuttles } = at(HAMR, week - 1);
  const title = 'HAMR training';
  if (day === 0) return { title, brief: 'Track repeats', lines: track.map(repeated), timers: [] };
  if (day === 1)
    return {
      title,
      brief: `${minutes} min sustained run, then repeats`,
      lines: afterRun.map(repeated),
      timers: [{ label: 'Time the run', steps: [{ label: 'Sustained run', seconds: minutes * 60 }] }],
    };
  return {
    title,
    brief: 'A full HAMR, then sprints',
    lines: [repeated([shuttles, '20 m sprints', REST_30])],
    timers: [],
    attempt: 'hamr',
  };
}
