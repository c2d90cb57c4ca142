// The changes that a person makes. Each is stamped so that it beats the version that it replaces.
import { isLive, valuesOf, type Address, type Envelope, type Live, type Tombstone } from './envelope';
import { mergeFields, sameContent } from './merge';
import { nextStamp } from './stamp';

/** Stamps the fields whose value the patch changes. It returns `held` itself when there is none. */
export function patched<Held extends Live | undefined>(
  { kind, id }: Address,
  held: Held,
  patch: Record<string, unknown>,
  nowMs: number,
): Live | Held {
  const updatedAt = nextStamp(nowMs, held?.updatedAt);
  const changed = Object.entries(patch)
    .filter(([name, value]) => value !== undefined && !sameContent(value, held?.fields[name]?.value ?? null))
    .map(([name, value]) => [name, { value, updatedAt }]);
  if (changed.length === 0) return held;
  return { kind, id, updatedAt, deleted: false, fields: { ...held?.fields, ...Object.fromEntries(changed) } };
}

export function tombstoneOf({ kind, id, updatedAt }: Envelope, nowMs: number): Tombstone {
  return { kind, id, updatedAt: nextStamp(nowMs, updatedAt), deleted: true };
}

/** Every field emptied, the named ones too, so that no other device's older value comes back. */
export function emptied(address: Address, held: Envelope | undefined, names: string[], nowMs: number): Live {
  const updatedAt = nextStamp(nowMs, held?.updatedAt);
  const all = [...names, ...Object.keys(isLive(held) ? held.fields : {})];
  const fields = Object.fromEntries(all.map((name) => [name, { value: null, updatedAt }]));
  return { kind: address.kind, id: address.id, updatedAt, deleted: false, fields };
}

/**
 * A copy brought back by Undo, from a file, or into an account. That is a new change, so it beats a tombstone;
 * but its fields keep their stamps, so it undoes no later edit. It returns `held` itself when the copy adds nothing.
 */
export function restored(held: Envelope | undefined, copy: Live, nowMs: number): Live {
  const fields = isLive(held) ? mergeFields(held.fields, copy.fields) : copy.fields;
  if (isLive(held) && fields === held.fields) return held;
  const previous = held && held.updatedAt > copy.updatedAt ? held : copy;
  return { ...copy, fields, updatedAt: nextStamp(nowMs, previous.updatedAt) };
}

/**
 * What a copy of a single record, such as the profile, has to add: the values that `held` lacks, and with
 * `newer` those that were changed later. A blank never erases.
 */
export function additionsFrom(held: Live | undefined, copy: Live, newer: boolean): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(valuesOf(copy)).filter(([name]) => {
      const own = held?.fields[name];
      return !own || own.value === null || (newer && own.updatedAt < (copy.fields[name]?.updatedAt ?? ''));
    }),
  );
}
