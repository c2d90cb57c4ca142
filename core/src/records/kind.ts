import type { ZodMiniType } from 'zod/mini';
import { isLive, valuesOf, type Address, type Envelope, type Live } from './envelope';

/** A change to some of a record's fields. Null takes a value away. */
export type Patch<V> = { [F in keyof V]?: V[F] | null };

/** A kind of record, whose given fields have the values `V`. Adding a kind is adding one of these. */
export interface Kind<V> {
  name: string;
  /** Whether it goes to the backup. */
  synced: boolean;
  /** A person has one, whose id is the kind's name. Its first change makes it, and it is emptied, never deleted. */
  single?: boolean;
  /** It holds something under way on this device, such as a half-typed form. No file carries it. */
  passing?: boolean;
  fields: { [F in keyof V]-?: Pick<ZodMiniType<Exclude<V[F], undefined>>, 'safeParse'> };
  /** The fields without which a record cannot be read. Damage to any other costs only that field. */
  required?: readonly string[];
}

export type AnyKind = Kind<Record<string, unknown>>;

export const singleOf = ({ name }: Pick<AnyKind, 'name'>): Address => ({ kind: name, id: name });

/** Undefined for a field that this version does not know. */
function fits({ fields }: AnyKind, name: string, value: unknown): boolean | undefined {
  return Object.hasOwn(fields, name) ? fields[name]?.safeParse(value).success : undefined;
}

/** The values that this version knows and can use. Undefined when a required one is not among them. */
export function readValues<V>(kind: Kind<V>, values: Record<string, unknown>): V | undefined {
  const usable = Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== null && fits(kind as AnyKind, name, value)),
  );
  return (kind.required ?? []).every((name) => name in usable) ? (usable as V) : undefined;
}

/** The same of a record. Undefined too for one that is absent or deleted. */
export const readRecord = <V>(kind: Kind<V>, record: Envelope | undefined): V | undefined =>
  isLive(record) ? readValues(kind, valuesOf(record)) : undefined;

/** The first field that the kind's schema refuses. Fields that it does not know pass. */
export function faultIn(kind: AnyKind, patch: Record<string, unknown>): string | undefined {
  return Object.entries(patch).find(([name, value]) =>
    value === null ? kind.required?.includes(name) : fits(kind, name, value) === false,
  )?.[0];
}

/** Whether a whole record is as its kind's schema says. */
export function isValid(kind: AnyKind, record: Live): boolean {
  const absent = Object.fromEntries(kind.required?.map((name) => [name, null]) ?? []);
  return faultIn(kind, { ...absent, ...valuesOf(record) }) === undefined;
}
