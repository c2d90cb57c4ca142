import type { Stamp } from './stamp';

export interface Version {
  updatedAt: Stamp;
  deleted?: boolean;
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** The same text for the same content, whatever the order of its keys. */
export function canonicalJson(value: unknown): string {
  return JSON.stringify(value, sortKeys);
}

export function sameVersion(a: Version | undefined, b: Version | undefined): boolean {
  return a === b || (a?.updatedAt === b?.updatedAt && canonicalJson(a) === canonicalJson(b));
}

/**
 * The one merge rule of app, server and import: the newest wins; on a tie the tombstone, then a fixed
 * order of content. It returns `held` itself unless `incoming` differs and wins.
 */
export function merge<T extends Version>(held: T | undefined, incoming: T): T {
  if (held === undefined) return incoming;
  if (held.updatedAt !== incoming.updatedAt) return incoming.updatedAt > held.updatedAt ? incoming : held;
  if (held.deleted !== incoming.deleted) return incoming.deleted ? incoming : held;
  return canonicalJson(incoming) > canonicalJson(held) ? incoming : held;
}
