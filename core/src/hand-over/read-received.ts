import type { CalendarDate } from '../dates';
import { EXPORT_APP, PARCEL_APP } from '../files/export/own-format';
import { readImport, recordsIn } from '../files/import/read-import';
import { SheetError } from '../files/tables/problem';
import type { Live } from '../records/envelope';
import { TEST } from '../records/schema';
import type { Parcel } from './entry';
import { DAMAGED, readParcel } from './format';

/** Several times the largest group. */
export const MAX_RECEIVED_MEGABYTES = 10;

export type Received = { kind: 'group'; parcel: Parcel } | { kind: 'result'; test: Live };

const FOREIGN =
  'This is not a group test or a result from this app. A roster goes in Add members, and a spreadsheet of your own tests in Import.';
const SAFE_COPY = 'This is a safe copy of a whole phone. To restore it, use Import in History.';

function parse(text: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(text.trim()));
  } catch {
    throw new SheetError(text.includes(PARCEL_APP) || text.includes(EXPORT_APP) ? DAMAGED : FOREIGN);
  }
}

/** Reads what another phone sent, by code or by file. Throws a SheetError when it is anything else. */
export async function readReceived(text: string, today: CalendarDate): Promise<Received> {
  const json = parse(text);
  if (json.app === PARCEL_APP) return { kind: 'group', parcel: readParcel(json) };
  if (json.app !== EXPORT_APP) throw new SheetError(FOREIGN);
  const found = await readImport(text, { today });
  const [test, ...others] = recordsIn(found);
  if (others.length === 0 && found.leftOut.length > 0) throw new SheetError(DAMAGED);
  if (test?.kind !== TEST.name || others.length > 0) throw new SheetError(SAFE_COPY);
  return { kind: 'result', test };
}
