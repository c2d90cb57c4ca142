import type { Envelope, Live, Stamped } from './envelope';

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** The same text for the same content, whatever the order of its keys. */
const canonicalJson = (value: unknown): string => JSON.stringify(value, sortKeys);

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
