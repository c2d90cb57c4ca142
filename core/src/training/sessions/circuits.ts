// The 12-week programme's circuits: The Warfighter's Fitness Playbook 2.0, pages A2 to A4.
import type { EventId } from '../../terms';
import { LEVELS, type Level } from '../programme';
import { times, type Block, type Day, type Line } from './workout';

export const DAY_NAMES = ['Bodyweight day', 'Interval day', 'Hybrid day'] as const;

export const levelName = (level: Level): string => `Level ${LEVELS.indexOf(level) + 1}`;

export const WARM_UP = {
  brief: '10 minutes, with 10 reps or 10 yards of each drill',
  drills: [
    'Calf raise and dorsiflex',
    'Arm rotations, small to large',
    '4-way neck series',
    'Walk-outs',
    "World's greatest stretch",
    'Glute bridge',
    'Bird dog',
    'Air squats',
    'Reverse lunge and twist',
    'Single-leg Romanian deadlift',
    'Alternating lateral lunge',
    'Jumping jacks',
    'Butt kicks',
    'Vertical and side hops',
  ],
};

export const COOL_DOWN = {
  brief: 'Walk 3–5 minutes, then hold each stretch 20–30 seconds',
  drills: ['Hamstring', '90/90', 'Figure 4', 'Hip flexor', 'Chest', 'Frog'],
};

const EVENT_OF: Record<string, EventId> = {
  'Push-ups': 'pushup1m',
  'Push-up pyramid': 'pushup1m',
  'Hand-release push-ups': 'hrpushup2m',
  'Sit-ups': 'situp1m',
  'Cross-leg reverse crunch': 'clrc2m',
  'Forearm plank': 'plank',
};

const line = (name: string, amount: string): Line => ({ name, amount, event: EVENT_OF[name] });
const each = (amount: string, ...names: string[]): Line[] => names.map((name) => line(name, amount));

const BASICS = ['Air squats', 'Glute bridge', 'Push-ups', 'Inverted row'];
const BODYWEIGHT: Record<Level, Line[]> = {
  beginner: [
    ...each('8–12 reps', ...BASICS),
    line('Hollow body rock', '15–20 s'),
    line('Side planks', '15–20 s each'),
  ],
  intermediate: [
    ...each('10–15 reps', ...BASICS),
    ...each('25–30 s', 'Hollow body rock', 'Side planks'),
    ...each('10–15 reps', 'Hand-release push-ups', 'Split squats'),
  ],
  advanced: each(
    '15–20 reps',
    ...BASICS,
    'Side planks',
    'Hand-release push-ups',
    'Cross-leg reverse crunch',
    'Reverse lunge',
  ),
};

const HYBRID: Record<Level, Line[]> = {
  beginner: [
    line('Push-up pyramid', '1-10-1'),
    line('Goblet squat', '3 × 10'),
    line('RKC forearm plank', '3 × 20'),
    line('Seated dumbbell shoulder press', '3 × 10'),
    line('Alternating dumbbell lunge', '3 × 8 each'),
    line('Cross-leg reverse crunch', '3 × 20'),
    line('TRX row', '3 × 10'),
    line('Sit-ups', '3 × 20'),
  ],
  intermediate: [
    line('Push-up pyramid', '1-12-1'),
    line('Goblet squat', '3 × 12'),
    line('Cross-leg reverse crunch', '3 × 30'),
    line('Dumbbell chest press', '3 × 12'),
    line('Walking dumbbell lunge', '3 × 12 each'),
    line('Forearm plank', '3 × max hold'),
    line('Pull-ups', '3 × 3–6'),
    line('Sit-ups', '3 × 30'),
  ],
  advanced: [
    line('Push-up pyramid', '1-14-1'),
    line('1½ goblet squat', '3 × 12'),
    // The Playbook's text gives it no amount.
    line('One-arm forearm plank', ''),
    line('Dumbbell chest press, 3 s down', '3 × 12'),
    line('Alternating goblet drop lunge', '3 × 12 each'),
    line('Hollow body rock', '3 × 12'),
    line('Pull-ups', '3 × 5–8'),
    line('Sit-ups', '3 × 40'),
  ],
};

const STRENGTH_ROUNDS: Record<Level, string> = { beginner: '2–3', intermediate: '2–3', advanced: '3–4' };

const INTERVALS: Record<Level, { on: number; off: number; rounds: number[]; moves: string[] }> = {
  beginner: {
    on: 20,
    off: 40,
    rounds: [3, 4],
    moves: ['Air squats', 'Frog jumps', 'Push-ups', 'Forearm plank', 'Run in place'],
  },
  intermediate: {
    on: 25,
    off: 35,
    rounds: [4, 5],
    moves: ['Frog jumps', 'Push-ups', 'Forearm plank', 'Run in place', 'Reverse lunge'],
  },
  advanced: {
    on: 30,
    off: 30,
    rounds: [4, 5],
    moves: [
      'Run in place',
      'Reverse lunge',
      'Side hops',
      'Hand-release push-ups',
      'Cross-leg reverse crunch',
      'Side plank',
    ],
  },
};
const SECONDS_BETWEEN_ROUNDS = 120;

function intervalCircuit(level: Level): Block {
  const { on, off, rounds, moves } = INTERVALS[level];
  return {
    title: 'Circuit',
    brief: `${rounds.join('–')} rounds, ${on} s on and ${off} s off`,
    lines: each(`${on} s`, ...moves),
    note: `Fast, with good form. Rest ${SECONDS_BETWEEN_ROUNDS / 60} minutes between rounds.`,
    timers: rounds.map((count) => ({
      label: `Time ${count} rounds`,
      steps: times(count, (round) => [
        ...moves.flatMap((label) => [
          { label, seconds: on },
          { label: 'Rest', seconds: off },
        ]),
        ...(round < count
          ? [{ label: `Rest before round ${round + 1}`, seconds: SECONDS_BETWEEN_ROUNDS }]
          : []),
      ]),
    })),
  };
}

/** A day's circuit is the same in every week. */
export function circuitOf(level: Level, day: Day): Block {
  if (day === 1) return intervalCircuit(level);
  return {
    title: 'Circuit',
    brief: `${STRENGTH_ROUNDS[level]} rounds at your own pace`,
    lines: (day === 0 ? BODYWEIGHT : HYBRID)[level],
    timers: [],
  };
}
