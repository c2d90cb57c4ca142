// How each event is judged: Attachment 2 of the manual, in our own words.
import type { EventId } from '../terms';

export const RULES_SOURCE = 'AFMAN 36-2905, 24 March 2026, Attachment 2';

export interface EventRules {
  /** The whole event in a line. */
  gist: string;
  start: string[];
  /** What makes a repetition, a shuttle or a time. */
  counts: string[];
  /** What is not counted or earns a warning, without ending the event. */
  faults: string[];
  rest: string[];
  ends: string[];
}

const PUSH_UP_REST = [
  'Only in the up position. There you may lift a hand or a foot, or bridge or bow your back.',
  'No other part of your body may rest on the floor.',
];
const RESTING_DOWN = 'You rest in the down position. You keep the correct repetitions done so far.';
const WARM_UP = 'You may warm up for up to 3 minutes.';
const COURSE_START = [WARM_UP, 'Line up behind the start line, and go when the stopwatch starts.'];
const UNAIDED = [
  'Cover the whole marked course, with no physical help from anyone or anything.',
  'Someone may pace you, if they do not touch you or get in the way of others.',
];
const COURSE_REST = [
  'No rest is set aside: your time runs to the finish line, and you must stay on the course.',
];
const COURSE_ENDS = [
  'You cross the finish line, where your time is taken. A cool-down of about 5 minutes is required.',
  'You leave the course, which disqualifies you.',
  'You feel unwell. Stop at once, and you will be helped.',
];

export const EVENT_RULES: Record<EventId, EventRules> = {
  // A2.3
  pushup1m: {
    gist: 'Upper arms level with the floor, then back up.',
    start: [
      'Palms or fists on the floor, a little wider than your shoulders, with your arms straight.',
      'Feet at most 12 inches apart, and not crossed, braced or supported.',
      'Body rigid from head to heels.',
    ],
    counts: [
      'Go down until your upper arms are at least parallel to the floor.',
      'Come back up until your arms are fully extended, but not locked. That is one.',
      'Your chest may touch the floor, but not rest or bounce on it. Do not hold your breath.',
    ],
    faults: [
      'A push-up that stops short of parallel. Your counter repeats the last number and says what is wrong.',
    ],
    rest: PUSH_UP_REST,
    ends: ['The minute is up.', RESTING_DOWN],
  },
  // A2.4
  hrpushup2m: {
    gist: 'Down flat, arms out to a T, then up in one piece.',
    start: [
      'In the up position, with your hands flat and your index fingers inside the outer edges of your shoulders.',
      'Body generally straight from head to ankles, and kept so throughout.',
    ],
    counts: [
      'Go down so that your chest, hips and thighs touch the ground together.',
      'With your head, body and legs still, reach both arms straight out at 90 degrees to your trunk, hands off the ground.',
      'Put your hands back flat under your shoulders, as at the start.',
      'Push your whole body up as one unit until your elbows are fully extended. That is one.',
    ],
    faults: [],
    rest: PUSH_UP_REST,
    ends: ['The 2 minutes are up.', RESTING_DOWN],
  },
  // A2.5
  situp1m: {
    gist: 'Elbows to knees or thighs, then shoulder blades down.',
    start: [
      'On your back, knees bent to 90 degrees, feet or heels on the floor. On a mat, your head, shoulders and buttocks stay on it.',
      'Arms crossed, with open hands or fingers on your shoulders or upper chest.',
      'Hook your feet under a bolted toe bar or, without one, ask to have them held by hands or knees. The holder may not stand on them or grip your calves.',
      'If you ask for a holder of your own sex, you must be given one.',
    ],
    counts: [
      'Sit up until your elbows touch your knees or thighs.',
      'Go back down until your shoulder blades touch the floor. That is one.',
      'Keep some part of your hands on your shoulders or upper chest throughout, without holding your shirt.',
    ],
    faults: [
      'Your hands completely leave your chest or shoulders.',
      'Your buttocks or heels leave the ground.',
    ],
    rest: ['Only in the up position, and without propping yourself on your knees or on anything else.'],
    ends: [
      'The minute is up.',
      'You rest anywhere but in the up position. You keep the correct repetitions done so far.',
    ],
  },
  // A2.6
  clrc2m: {
    gist: 'Both legs in, elbow to the opposite thigh, legs out.',
    start: [
      'On your back, legs straight and feet on the ground. A mat is optional.',
      'Arms crossed, with open hands or fingers on your shoulders or upper chest. Do not hold your shirt.',
    ],
    counts: [
      'With your lower back on the floor, draw both legs toward your chest and touch your left elbow to your right thigh. Return to the start. That is one.',
      'Do the same with your right elbow and left thigh. That is two.',
      'Your head need not touch the ground.',
    ],
    faults: [
      'Your hands leave your shoulders or upper chest, even at rest.',
      'Your lower back lifts.',
      'Your elbow misses the opposite thigh.',
      'Your legs do not straighten fully on the way back.',
      'You keep moving more than a foot out of place after a warning.',
    ],
    rest: ['In the start position, with your hands still on your shoulders or upper chest.'],
    ends: ['The 2 minutes are up.'],
  },
  // A2.7
  plank: {
    gist: 'Straight from head to heels, elbows under shoulders.',
    start: [
      'Face down on your forearms, with your elbows right under your shoulders and bent to 90 degrees.',
      'Palms flat, or fists with the little finger down. Forearms may be parallel or angled in, but your hands may not be clasped.',
      'Feet hip-width apart. Be wholly on a mat or wholly off it.',
    ],
    counts: [
      'The time that you hold a straight line from head to heels: hips up, back flat, knees straight.',
      'Only your forearms, hands and toes touch the floor, and they stay on it.',
      'Shaking is allowed while you hold the position. The time is called every 15 seconds.',
    ],
    faults: [],
    rest: ['There is no rest position: it is one unbroken hold.'],
    ends: [
      'You stop, or reach the maximum time.',
      'Anything but your hands, forearms or feet touches the floor.',
      'You lower your head to your hands.',
      'You lift a hand, a forearm or a foot.',
      'You shift forward or back, so that your elbows leave 90 degrees.',
      'Your form is corrected a third time. The time at that moment is your score.',
    ],
  },
  // A2.8
  run2mi: {
    gist: 'The whole marked course, with no physical help.',
    start: COURSE_START,
    counts: UNAIDED,
    faults: [],
    rest: COURSE_REST,
    ends: COURSE_ENDS,
  },
  // A2.9
  hamr: {
    gist: 'Leave on the beep. A foot on the far line before the next.',
    start: [WARM_UP, 'Stand behind the first of two lines, 20 meters apart, and go when the recording says.'],
    counts: [
      'Leave on the beep, and touch the far line with one foot before the next beep. That is one shuttle.',
      'The beeps come faster at each level.',
      'Your score is the last shuttle that you made before three warnings in a row, or before you stopped.',
    ],
    faults: [
      'You are short of the line at the beep. You must still reach it before you turn.',
      'You leave before the beep.',
      'Making the next shuttle in time sets your warnings back to zero.',
    ],
    rest: ['If you reach the line early, wait there for the beep. You may not sit out a shuttle.'],
    ends: [
      'You get three warnings in a row.',
      'You turn back before reaching the line.',
      'You rest through a shuttle, or skip one.',
      'You choose to stop, and step off the court.',
    ],
  },
  // A2.10
  walk2km: {
    gist: 'As fast as you can, with one foot always on the ground.',
    start: COURSE_START,
    counts: ['Walk, and never run: at least one foot is on the ground at all times.', ...UNAIDED],
    faults: [],
    rest: COURSE_REST,
    ends: COURSE_ENDS,
  },
};
