import * as z from 'zod/mini';
import type { Stamp } from './stamp';

// Zod would otherwise compile its checks with `new Function`, which the web app's security policy forbids.
z.config({ jitless: true });

/** One field of a record. A null value is "not given". */
export interface Stamped<V = unknown> {
  value: V;
  updatedAt: Stamp;
}

export interface Address {
  kind: string;
  id: string;
}

/** `updatedAt` is never before a field's stamp. It is later than all of them in a record that was restored. */
export interface Live extends Address {
  updatedAt: Stamp;
  deleted: false;
  fields: Record<string, Stamped>;
}

export interface Tombstone extends Address {
  updatedAt: Stamp;
  deleted: true;
}

/** Every kind of record as it is stored and synced, whether or not this version knows the kind. */
export type Envelope = Live | Tombstone;

export const stampSchema = z.iso.datetime({ precision: 3 });
const nameSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
const head = { kind: nameSchema, id: nameSchema, updatedAt: stampSchema };

export const fieldsSchema = z.record(
  nameSchema,
  z.object({ value: z.unknown().check(z.refine((value) => value !== undefined)), updatedAt: stampSchema }),
);

const envelopeSchema: z.ZodMiniType<Envelope> = z.discriminatedUnion('deleted', [
  z
    .object({ ...head, deleted: z.literal(false), fields: fieldsSchema })
    .check(
      z.refine((live) => Object.values(live.fields).every((field) => field.updatedAt <= live.updatedAt)),
    ),
  z.object({ ...head, deleted: z.literal(true) }),
]);

/** Undefined for anything that is not an envelope. */
export const asEnvelope = (candidate: unknown): Envelope | undefined =>
  envelopeSchema.safeParse(candidate).data;

export const isLive = (record: Envelope | undefined): record is Live => record?.deleted === false;

/** An address as one string. Neither part can hold the slash. */
export const keyOf = ({ kind, id }: Address): string => `${kind}/${id}`;

/** The record that these fields make. There must be at least one. */
export function liveWith({ kind, id }: Address, fields: Live['fields']): Live {
  const stamps = Object.values(fields).map(({ updatedAt }) => updatedAt);
  return { kind, id, updatedAt: stamps.reduce((a, b) => (a > b ? a : b)), deleted: false, fields };
}

/** The fields that are given, without their stamps. */
export function valuesOf({ fields }: Live): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).flatMap(([name, { value }]) => (value === null ? [] : [[name, value]])),
  );
}
