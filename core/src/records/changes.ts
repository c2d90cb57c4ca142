// The changes that a person makes. Each is stamped so that it beats the version that it replaces.
import {
  isLive,
  liveWith,
  valuesOf,
  type Stamped,
  type Address,
  type Envelope,
  type Live,
  type Tombstone,
} from './envelope';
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

const where = ({ fields }: Live, keep: (name: string, field: Stamped) => boolean): Live['fields'] =>
  Object.fromEntries(Object.entries(fields).filter(([name, field]) => keep(name, field)));

/**
 * A copy brought back by Undo, from a file, or into an account. That is a new change, so it beats a tombstone;
 * but its fields keep their stamps, so it undoes no later edit. It returns `held` itself when the copy adds nothing.
 */
export function restored(held: Envelope | undefined, copy: Live, nowMs: number): Live {
  // A file spells out a blank where a record simply has no such field.
  const fields = isLive(held)
    ? mergeFields(
        held.fields,
        where(copy, (name, { value }) => value !== null || Object.hasOwn(held.fields, name)),
      )
    : copy.fields;
  if (isLive(held) && fields === held.fields) return held;
  const previous = held && held.updatedAt > copy.updatedAt ? held : copy;
  return { ...copy, fields, updatedAt: nextStamp(nowMs, previous.updatedAt) };
}

/**
 * The same for a single record, such as the profile. The copy fills the blanks, and with `newer` its later values
 * win too. A blank in the copy never erases.
 */
export function filledFrom(
  held: Live | undefined,
  copy: Live,
  newer: boolean,
  nowMs: number,
): Live | undefined {
  const own = held?.fields ?? {};
  const given = where(copy, (name, { value }) => value !== null && (newer || !Object.hasOwn(own, name)));
  const fields = mergeFields(own, given);
  const merged = fields === own ? held : liveWith(copy, fields);
  // A value that was taken away has a stamp, which only a new change can beat.
  const blanks = Object.entries(valuesOf(copy)).filter(([name]) => fields[name]?.value === null);
  return patched(copy, merged, Object.fromEntries(blanks), nowMs);
}
