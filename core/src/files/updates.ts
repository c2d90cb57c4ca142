// What a file would change in something that is already here. It is shown first, and can be turned down.
import { nextStamp, type Stamp } from '../records/stamp';

export interface Difference {
  label: string;
  /** Empty where there is no value. */
  from: string;
  to: string;
}

export interface Update<T = unknown> {
  /** The same when the plan is made again. */
  key: string;
  title: string;
  differences: Difference[];
  /** False where it would replace what was entered here. It is then made only when asked for. */
  suggested: boolean;
  change: T;
}

/** What was said of each update, by its key. */
export type Answers = ReadonlyMap<string, boolean>;

export const isAccepted = ({ key, suggested }: Update, answers: Answers): boolean =>
  answers.get(key) ?? suggested;

export const acceptedOf = <U extends Update>(updates: U[], answers: Answers): U[] =>
  updates.filter((update) => isAccepted(update, answers));

/** Values under the labels that the app's screens give them. */
export type Described = Record<string, string | number | null | undefined>;

export function differences(before: Described, after: Described): Difference[] {
  return Object.keys(after)
    .map((label) => ({ label, from: String(before[label] ?? ''), to: String(after[label] ?? '') }))
    .filter(({ from, to }) => from !== to);
}

/** What is given, for one line: "Age 27", but "Female" and "Run 15:30", which need no label. */
export const detailsOf = (described: Described): string[] =>
  differences({}, described).map(({ label, to }) => {
    if (to === 'Exempt' || to === 'Did not finish') return `${label}: ${to.toLowerCase()}`;
    return /^\d/.test(to) || label === 'Flight' ? `${label} ${to}` : to;
  });

/** A change that comes from a file is stamped a millisecond on, so that it can be told from what a person typed. */
export const stampFromFile = (previous: Stamp): Stamp => nextStamp(0, previous);

/** Whether a field was typed here, given the stamp that it would have had from the file. */
export const isTyped = (stamp: Stamp, fromFile: Stamp): boolean =>
  Math.abs(Date.parse(stamp) - Date.parse(fromFile)) >= 1000;
