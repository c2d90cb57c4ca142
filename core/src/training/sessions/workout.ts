import type { EventId } from '../../terms';
import type { Step } from '../programs';

export interface Line {
  name: string;
  amount: string;
  /** The test event that this exercise is. */
  event?: EventId;
}

/** One part of a session: its circuit or its running. */
export interface Block {
  title: string;
  /** The whole of it in a few words. */
  brief: string;
  lines: Line[];
  note?: string;
  /** What can be run on the interval timer. */
  timers: { label: string; steps: Step[] }[];
  /** The event of which it asks a full attempt. */
  attempt?: EventId;
}

/** The three days of a week. */
export const DAYS = [0, 1, 2] as const;
export type Day = (typeof DAYS)[number];

export const times = <T>(count: number, make: (number: number) => T[]): T[] =>
  Array.from({ length: count }, (_, index) => make(index + 1)).flat();

const lineText = ({ name, amount }: Line): string =>
  amount ? `${name}${/^\d/.test(amount) ? '' : ','} ${amount}` : name;

export const blockText = ({ brief, lines }: Block): string =>
  lines.length === 0 ? brief : `${brief}: ${lines.map(lineText).join('; ')}`;
