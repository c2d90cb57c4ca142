// Turns the joints of a pose into the outlines of a person.

export type Point = readonly [x: number, y: number];
/** Elbow, wrist and fingertips; or knee, ankle and toes. */
export type Limb = readonly [Point, Point, Point];

/** A person seen from the side. The far arm and leg are given only where the near ones do not hide them. */
export interface Pose {
  head: Point;
  shoulder: Point;
  /** Where the back is curled. */
  waist?: Point;
  hip: Point;
  arm: Limb;
  leg: Limb;
  farArm?: Limb;
  farLeg?: Limb;
}

/** SVG paths, from the back to the front. */
export interface Body {
  far: string;
  trunk: string;
  arms: string;
}

type Joint = readonly [at: Point, radius: number];

/** Two circles and the band between them. Every one winds the same way, so that overlaps stay filled. */
function bone([[ax, ay], from]: Joint, [[bx, by], to]: Joint): string {
  const angle = Math.atan2(by - ay, bx - ax);
  const [nx, ny] = [Math.sin(angle), -Math.cos(angle)];
  const edge = (x: number, y: number, by: number): string =>
    `${(x + nx * by).toFixed(1)} ${(y + ny * by).toFixed(1)}`;
  return `M${edge(ax, ay, from)}L${edge(bx, by, to)}A${to} ${to} 0 0 1 ${edge(bx, by, -to)}L${edge(ax, ay, -from)}A${from} ${from} 0 0 1 ${edge(ax, ay, from)}z`;
}

const chain = (...joints: Joint[]): string =>
  joints.map((joint, index) => (index === 0 ? '' : bone(joints[index - 1] ?? joint, joint))).join('');

const between = ([ax, ay]: Point, [bx, by]: Point, share: number): Point => [
  ax + (bx - ax) * share,
  ay + (by - ay) * share,
];

const armFrom = (shoulder: Point, [elbow, wrist, fingers]: Limb): string =>
  chain([shoulder, 3.9], [elbow, 2.8], [wrist, 2.1], [fingers, 1.8]);

const legFrom = (hip: Point, [knee, ankle, toes]: Limb): string =>
  chain([hip, 6.8], [knee, 4.3], [between(knee, ankle, 0.3), 4.4], [ankle, 2.6]) +
  chain([ankle, 3.1], [toes, 1.9]);

const headOn = (shoulder: Point, head: Point): string =>
  chain([shoulder, 3], [head, 3]) + chain([head, 6.8], [head, 6.8]);

export function fromSide({
  head,
  shoulder,
  hip,
  waist = between(shoulder, hip, 0.65),
  arm,
  leg,
  farArm,
  farLeg,
}: Pose): Body {
  return {
    far: (farArm ? armFrom(shoulder, farArm) : '') + (farLeg ? legFrom(hip, farLeg) : ''),
    trunk:
      headOn(shoulder, head) +
      chain([between(shoulder, waist, 0.15), 7.6], [waist, 6.2], [hip, 6.8]) +
      legFrom(hip, leg),
    arms: armFrom(shoulder, arm),
  };
}

/** Face down with the arms straight out, seen from above. The head is to the right, and the spine lies along y = 0. */
export function spreadFromAbove(): Body {
  const sides = [-1, 1];
  const half = (side: number): string =>
    chain([[29, 5 * side], 7], [[12, 3 * side], 6], [[0, 4.5 * side], 6.5]) +
    legFrom(
      [0, 4.5 * side],
      [
        [-27, 5.5 * side],
        [-53, 5.5 * side],
        [-57, 6 * side],
      ],
    );
  return {
    far: '',
    trunk: headOn([32, 0], [46, 0]) + sides.map(half).join(''),
    arms: sides
      .map((side) =>
        armFrom(
          [31, 11 * side],
          [
            [31, 28 * side],
            [31, 43 * side],
            [31, 49 * side],
          ],
        ),
      )
      .join(''),
  };
}
