// Text of any length as a run of QR codes, which one phone shows in turn and another reads in any order.
import { base32nopad } from '@scure/base';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { idFrom } from '../files/import/legacy-record';

/** With its head this fits a code of 69 modules a side, which a phone reads from a phone at a glance. */
const LETTERS_IN_FRAME = 450;
/** Showing more would take over half a minute. */
export const MAX_FRAMES = 200;
const MAX_BYTES = 2_000_000;

/** Only the characters that a QR code packs most tightly: format, the text's mark, place, count, content. */
const FRAME = /^PFRA1:([0-9A-F]{8}):(\d{1,3}):(\d{1,3}):([A-Z2-7]+)$/;

const markOf = (letters: string): string => idFrom(letters).slice(0, 8).toUpperCase();

/** Null for a text that needs more than `MAX_FRAMES`. */
export function framesOf(text: string): string[] | null {
  const bytes = strToU8(text);
  if (bytes.length > MAX_BYTES) return null;
  const letters = base32nopad.encode(deflateSync(bytes, { level: 9 }));
  const count = Math.ceil(letters.length / LETTERS_IN_FRAME);
  if (count > MAX_FRAMES) return null;
  const [mark, size] = [markOf(letters), Math.ceil(letters.length / count)];
  return Array.from(
    { length: count },
    (_, index) => `PFRA1:${mark}:${index}:${count}:${letters.slice(index * size, (index + 1) * size)}`,
  );
}

export type Scan =
  /** The code is not one of ours, or is damaged. */
  | { kind: 'foreign' }
  | { kind: 'newer' }
  | { kind: 'partial'; read: number; count: number }
  | { kind: 'whole'; text: string };

function unpack(letters: string): Scan {
  try {
    const bytes = inflateSync(base32nopad.decode(letters), { out: new Uint8Array(MAX_BYTES) });
    return { kind: 'whole', text: strFromU8(bytes) };
  } catch {
    return { kind: 'foreign' };
  }
}

/** Give it each code that the camera sees. The frames of two texts never mix. */
export function createFrameReader(): (code: string) => Scan {
  const texts = new Map<string, Map<number, string>>();
  return (code) => {
    if (Number(/^PFRA(\d+):/.exec(code)?.[1]) > 1) return { kind: 'newer' };
    const [, mark, place, total, content] = FRAME.exec(code) ?? [];
    const count = Number(total);
    if (!mark || !content || Number(place) >= count || count > MAX_FRAMES) return { kind: 'foreign' };
    const frames = texts.get(mark) ?? new Map<number, string>();
    texts.set(mark, frames.set(Number(place), content));
    if (frames.size < count) return { kind: 'partial', read: frames.size, count };
    texts.delete(mark);
    const letters = Array.from({ length: count }, (_, index) => frames.get(index)).join('');
    return markOf(letters) === mark ? unpack(letters) : { kind: 'foreign' };
  };
}
