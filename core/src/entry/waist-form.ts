import { LIMITS } from '../scoring/limits';
import { waistFromReadings, type WaistFromReadings } from '../scoring/waist-readings';
import type { TestForm } from './test-form';
import { readTyped } from './typed';

/** The fields' labels, and their keys in a form's `guide`. */
const READINGS = ['Reading 1', 'Reading 2', 'Reading 3', 'Reading 4'] as const;
export type ReadingField = (typeof READINGS)[number];

export const FOURTH_NEEDED =
  'Two readings are more than an inch apart. Take a fourth; the three closest count.';

export interface WaistReadings {
  /** Three, or four where the first three disagree. */
  fields: ReadingField[];
  needsFourth: boolean;
  /** Null until each of those fields can be read. */
  waist: Extract<WaistFromReadings, { status: 'done' }> | null;
}

type WaistForm = Pick<TestForm, 'guide' | 'waist'>;

const inchesOf = (typed: string = ''): number | null => readTyped(LIMITS.waist, typed).value;

export function readWaistReadings(guide: TestForm['guide']): WaistReadings {
  const [first, second, third, fourth = null] = READINGS.map((field) => inchesOf(guide[field]));
  const three: [number, number, number] | null = first && second && third ? [first, second, third] : null;
  const needsFourth = three !== null && waistFromReadings(three, null).status === 'needsFourth';
  const waist = three && waistFromReadings(three, fourth);
  return {
    fields: READINGS.slice(0, needsFourth ? 4 : 3),
    needsFourth,
    waist: waist?.status === 'done' ? waist : null,
  };
}

function isFromReadings({ guide, waist }: WaistForm): boolean {
  const result = readWaistReadings(guide).waist;
  return result !== null && result.waistHalves / 2 === inchesOf(waist);
}

/** The waist follows its readings. One that was given by itself stands until they are complete. */
export function typeReading(form: WaistForm, field: ReadingField, text: string): Partial<WaistForm> {
  const guide = { ...form.guide, [field]: text };
  const { waist } = readWaistReadings(guide);
  if (waist) return { guide, waist: String(waist.waistHalves / 2) };
  return isFromReadings(form) ? { guide, waist: '' } : { guide };
}

/** "Readings 34, 34.5, 34". It adds why they are not the waist, if so, unless more typing could mend that. Null for none. */
export function describeReadings(form: WaistForm, typing: boolean = false): string | null {
  const { fields, needsFourth, waist } = readWaistReadings(form.guide);
  const taken = fields.flatMap((field) => form.guide[field]?.trim() || []);
  if (taken.length === 0) return null;
  const list = `Readings ${taken.join(', ')}`;
  if (waist) return isFromReadings(form) ? list : `${list} (not used)`;
  return typing ? list : `${list} (${needsFourth ? 'needs a fourth' : 'unfinished'})`;
}
