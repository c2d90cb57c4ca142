// What a phone remembers of its last exchange, so that it can tell a correction from a disagreement.
import * as z from 'zod/mini';
import type { Kind } from '../records/kind';

export interface Lineage {
  /** The record's id on this phone, then its ids on phones where the same person was typed separately. */
  ids: [string, ...string[]];
  /** The marks of every exchange in which the record changed. */
  seen: string[];
  /** For each part, the marks of its value. */
  marks: Record<string, string[]>;
}

export interface LedgerLine extends Lineage {
  /** Of each part's value, so that the ledger holds no copy of a name or a result. */
  hashes: Record<string, string>;
}

export interface LedgerFields {
  /** Absent from a person's ledger. */
  groupId?: string;
  own: LedgerLine;
  members?: LedgerLine[];
}

const text = z.string();
const line = z.object({
  ids: z.tuple([text], text),
  seen: z.array(text),
  marks: z.record(text, z.array(text)),
  hashes: z.record(text, text),
});

/** It has the id of its group or person. Without it nothing is lost: every difference is asked about. */
export const LEDGER: Kind<LedgerFields> = {
  name: 'ledger',
  synced: false,
  passing: true,
  fields: { groupId: text, own: line, members: z.array(line) },
  required: ['own'],
};
