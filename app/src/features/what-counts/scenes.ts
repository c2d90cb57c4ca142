// The drawings of each event, on a stage of 140 by 84 whose floor is at y = 78.
import { at } from '@pfra/core/at';
import type { EventId } from '@pfra/core/terms';
import { fromSide, spreadFromAbove, type Body, type Limb, type Point, type Pose } from './body';

export interface Scene {
  caption: string;
  /** For someone who cannot see it. */
  description: string;
  body: Body;
  /** Places a body that was drawn about its own origin. */
  transform?: string;
  /** A dashed line to hold the body against. */
  guide?: string;
  /** Lines, cones and flags. */
  props?: string;
  /** A ring around the contact that is judged. */
  ring?: readonly [x: number, y: number];
  fromAbove?: boolean;
  /** It shows what not to do. */
  wrong?: boolean;
}

function points(text: string): Limb {
  const numbers = text.split(/[ ,]/).map(Number);
  const point = (index: number): Point => [at(numbers, index * 2), at(numbers, index * 2 + 1)];
  return [point(0), point(1), point(2)];
}

/** Joints as "x,y": the head, shoulder and hip; then each limb from its middle joint outwards. */
function pose(
  trunk: string,
  arm: string,
  leg: string,
  more: { farArm?: string; farLeg?: string } & Pick<Pose, 'waist'> = {},
): Body {
  const [head, shoulder, hip] = points(trunk);
  const { waist, farArm, farLeg } = more;
  return fromSide({
    head,
    shoulder,
    waist,
    hip,
    arm: points(arm),
    leg: points(leg),
    farArm: farArm ? points(farArm) : undefined,
    farLeg: farLeg ? points(farLeg) : undefined,
  });
}

/** Upright poses are drawn with the floor at y = 0. */
const standingAt = (x: number, lift = 0): string => `translate(${x} ${78 - lift}) scale(0.66)`;
const cone = (x: number): string => `M${x - 5} 78l4-13h2l4 13z`;
const line = (x: number): string => `M${x - 3} 77h6v5h-6z`;
const flag = (x: number): string => `M${x - 1} 78V14h2l17 7-17 7v50z`;

const UP: Scene = {
  caption: 'Start and finish: arms straight',
  description: 'A person on hands and toes, with straight arms and a straight body.',
  body: pose('117,36.5 103,41 70.5,51', '103.5,58 104,75.5 111,76', '45,59 19,67 22,76'),
  guide: 'M8 60L126 23',
};

const READY = pose('17,-98 11,-85 0,-53', '-3,-72 8,-59 12,-56', '15,-30 9,-3 19,-2', {
  farArm: '18,-67 33,-75 37,-78',
  farLeg: '-9,-28 -27,-9 -21,-2',
});
const RUNNING = pose('13,-99 8,-85 0,-53', '-9,-76 -3,-60 1,-57', '24,-41 17,-15 27,-12', {
  farArm: '19,-69 33,-80 36,-84',
  farLeg: '-14,-30 -38,-20 -41,-10',
});
const AT_THE_LINE: Scene = {
  caption: 'Start: behind the line',
  description: 'A person stands ready, with both feet behind the start line.',
  body: READY,
  transform: standingAt(62),
  props: line(84),
};

export const SCENES: Record<EventId, Scene[]> = {
  pushup1m: [
    UP,
    {
      caption: 'Down: upper arms level',
      description:
        'The same person lowered, with the upper arms parallel to the floor and the chest clear of it.',
      body: pose('124,59 110,60.5 76,63', '92,60.5 103,75.5 110,76', '49,65 22,67 23,76'),
      guide: 'M74 49h58',
    },
  ],
  hrpushup2m: [
    { ...UP, caption: '1. Start: arms straight' },
    {
      caption: '2. Chest, hips and thighs down',
      description: 'The person lies face down, with the hands flat under the shoulders.',
      body: pose('123,68 109,70 75,71', '92,58 101,75.5 109,76', '48,73 22,68 22,76'),
    },
    {
      caption: '3. Arms out, hands off the ground',
      description: 'Seen from above, the person lies with both arms straight out, in a T.',
      body: spreadFromAbove(),
      transform: 'translate(72 42) scale(0.78)',
      fromAbove: true,
    },
    { ...UP, caption: '4. Hands in, and up as one' },
  ],
  situp1m: [
    {
      caption: 'Start and finish: shoulder blades down',
      description:
        'A person lies face up, with the knees bent, the feet down and the arms crossed on the chest.',
      body: pose('21,70.5 35,70.5 69,71', '53,59 38,57.5 33,60', '88,52 107,73 117,76'),
    },
    {
      caption: 'Up: elbows touch knees or thighs',
      description: 'The person sits up, with the elbows at the knees and the hands still on the shoulders.',
      body: pose('72,24 67,37 63,71', '81,48 74,35 70,32', '82,52 101,73 111,76', { waist: [60, 58] }),
      ring: [82, 49],
    },
  ],
  clrc2m: [
    {
      caption: 'Start and finish: legs straight',
      description: 'A person lies face up, with straight legs and the arms crossed on the chest.',
      body: pose('17,70.5 31,70.5 65,71', '49,59 34,57.5 29,60', '92,73 119,74.5 123,65'),
    },
    {
      caption: 'In: elbow to the opposite thigh',
      description:
        'With the lower back on the floor, the person draws both knees in and touches an elbow to the far thigh.',
      body: pose('42,44 49,56 77,71', '67,53 54,47 49,48', '75,44 102,45 107,36', {
        waist: [64, 71.5],
        farLeg: '68,45 95,39 99,30',
      }),
      ring: [68, 53],
    },
  ],
  plank: [
    {
      caption: 'Hold: one straight line',
      description:
        'A person on forearms and toes, straight from head to heels, with the elbows under the shoulders.',
      body: pose('118,53 104,55 70,59.5', '104,74.7 120,75.5 126,76', '43,63.5 17,67 19,76'),
      guide: 'M8 57L128 40',
    },
    {
      caption: 'Over: a knee touches',
      description: 'The person has dropped to the knees, which ends the plank.',
      body: pose('118,54 104,55 70,60', '104,74.7 120,75.5 126,76', '47,73.5 21,67 21,76'),
      ring: [47, 74],
      wrong: true,
    },
  ],
  run2mi: [
    AT_THE_LINE,
    {
      caption: 'Finish: across the line',
      description: 'A runner in full stride crosses the finish line.',
      body: RUNNING,
      transform: standingAt(72, -2),
      props: line(34) + flag(34),
    },
  ],
  hamr: [
    { ...AT_THE_LINE, caption: 'Start: leave on the beep', props: line(84) + cone(96) },
    {
      caption: '20 m on: a foot on the line',
      description: 'A runner lunges to put one foot on the far line, ready to turn back.',
      body: pose('2,-87 0,-73 -3,-41', '-16,-63 -10,-48 -7,-45', '20,-27 38,-5 48,-2', {
        farArm: '13,-60 29,-66 33,-68',
        farLeg: '-20,-21 -42,-9 -36,-2',
      }),
      transform: standingAt(62),
      props: line(91) + cone(110),
      ring: [91, 75],
    },
  ],
  walk2km: [
    {
      caption: 'Walk: a foot always down',
      description: 'A walker in a long stride, with the front heel and the back toes on the ground.',
      body: pose('5,-101 3,-87 0,-54', '-11,-74 -4,-59 -1,-56', '12,-29 23,-4 32,-9', {
        farArm: '12,-70 28,-74 32,-76',
        farLeg: '-9,-29 -26,-9 -19,-2',
      }),
      transform: standingAt(70),
      ring: [85, 75],
    },
    {
      caption: 'Not allowed: both feet in the air',
      description: 'A person running, with both feet off the ground.',
      body: RUNNING,
      transform: standingAt(72, 2),
      wrong: true,
    },
  ],
};
