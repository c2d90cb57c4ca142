import type { Envelope, Live, Stamped } from './envelope';

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** The same text for the same content, whatever the order of its keys. */
export const canonicalJson = (value: unknown): string => JSON.stringify(value, sortKeys);

export function sameContent(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b) || canonicalJson(a) === canonicalJson(b);
}

/** The newest wins, and on a tie a fixed order of content. */
function wins(incoming: Stamped, held: Stamped | undefined): boolean {
  if (incoming.updatedAt !== held?.updatedAt) return !held || incoming.updatedAt > held.updatedAt;
  return (
    !sameContent(incoming.value, held.value) && canonicalJson(incoming.value) > canonicalJson(held.value)
  );
}

/** It returns `held` itself when no incoming field wins. */
export function mergeFields(held: Live['fields'], incoming: Live['fields']): Live['fields'] {
  const winners = Object.entries(incoming).filter(([name, field]) =>
    wins(field, Object.hasOwn(held, name) ? held[name] : undefined),
  );
  return winners.length === 0 ? held : { ...held, ...Object.fromEntries(winners) };
}

/**
 * The one merge of two versions of a record: field by field, whatever the kind. A tombstone beats a record
 * that has not changed since, and loses to one that has. It returns `held` itself when `incoming` adds nothing.
 */
export function merge(held: Envelope | undefined, incoming: Envelope): Envelope {
  if (!held) return incoming;
  const later = incoming.updatedAt > held.updatedAt;
  if (held.deleted) return later ? incoming : held;
  if (incoming.deleted) return incoming.updatedAt >= held.updatedAt ? incoming : held;
  const fields = mergeFields(held.fields, incoming.fields);
  if (later) return { ...held, fields, updatedAt: incoming.updatedAt };
  return fields === held.fields ? held : { ...held, fields };
}

/** A value on one of two phones whose clocks need not agree. Marks stand in for stamps: each names one exchange. */
export interface Version<V> {
  value: V;
  /** The exchanges that first carried this value. Empty where none was ever given. */
  marks: string[];
  /** Every mark that this phone has had for the record. */
  seen: ReadonlySet<string>;
}

export const hasSeen = (seen: ReadonlySet<string>, marks: string[]): boolean =>
  marks.length === 0 || marks.some((mark) => seen.has(mark));

/** Whether `a` was given by a phone that had `b`, and so corrects it. */
export const corrects = <V>(a: Version<V>, b: Version<V>): boolean =>
  hasSeen(a.seen, b.marks) && !hasSeen(b.seen, a.marks);

/**
 * The merge between two phones, where "newest" is decided by who had seen what. A correction wins, and otherwise the
 * value that `covers` the other by saying all that it says. Null is a real disagreement.
 */
export function mergeVersions<V>(
  held: Version<V>,
  incoming: Version<V>,
  covers: (a: V, b: V) => boolean,
): Pick<Version<V>, 'value' | 'marks'> | null {
  if (corrects(held, incoming)) return held;
  if (corrects(incoming, held)) return incoming;
  const [keep, take] = [covers(held.value, incoming.value), covers(incoming.value, held.value)];
  if (!keep || !take) return keep ? held : take ? incoming : null;
  // Both phones settle on one spelling: the fuller, then a fixed order of content.
  const [a, b] = [canonicalJson(held.value), canonicalJson(incoming.value)];
  const { value } = (a.length === b.length ? a >= b : a.length > b.length) ? held : incoming;
  return { value, marks: [...new Set([...held.marks, ...incoming.marks])] };
}
