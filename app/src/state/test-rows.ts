import { testRowSchema } from '@pfra/core/records/schema';
import type { TestRow } from '@pfra/core/records/types';
import { parseStored, type Transaction } from './transaction';

/** Tests and tombstones, by id. */
export const TESTS = 'tests';
/** The ids whose row differs from the server's copy. */
export const PENDING = 'pending';

type Reader = Pick<Transaction, 'get' | 'getAll'>;

/** Undefined when the row is absent or cannot be read. */
export function parseRow(json: string | undefined): TestRow | undefined {
  return testRowSchema.safeParse(parseStored(json)).data;
}

export async function readRow(reader: Reader, id: string): Promise<TestRow | undefined> {
  return parseRow(await reader.get(TESTS, id));
}

/** Every readable row, by id. */
export async function readRows(reader: Reader): Promise<Map<string, TestRow>> {
  const rows = (await reader.getAll(TESTS)).flatMap(({ value }) => parseRow(value) ?? []);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Writes a change made on this device, with its pending mark. A row that could not be read back is refused. */
export function putLocalRow(tx: Transaction, row: TestRow): void {
  tx.put(TESTS, row.id, testRowSchema.parse(row));
  tx.put(PENDING, row.id, true);
}
