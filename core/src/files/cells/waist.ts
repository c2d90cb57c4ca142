import { LIMITS } from '../../scoring/limits';
import { waistFromReadings } from '../../scoring/waist-readings';
import { WAIST_READINGS, type Key } from '../columns/meanings';
import type { RowReader } from '../tables/row-reader';
import type { Table } from '../tables/table';
import { numberReader } from './numbers';
import { isExempt } from './words';

const readInches = numberReader(LIMITS.waist);
const inchesOrExempt = (text: string): number | 'exempt' => (isExempt(text) ? 'exempt' : readInches(text));

/** Reads the waist from one column, or by the manual's rule from three or four readings, which outrank an average. */
export function waistReader({ byKey }: Table<Key>): (row: RowReader<Key>) => number | 'exempt' | null {
  const columns = WAIST_READINGS.filter((key) => byKey.has(key));
  return (row) => {
    const filled = columns.filter((key) => row.has(key));
    const [lead] = filled;
    if (lead === undefined || (filled.length < 3 && row.has('waistIn')))
      return row.read('waistIn', inchesOrExempt);
    const readings = filled.map((key) => row.read(key, inchesOrExempt));
    if (readings.every((reading) => reading === 'exempt')) return 'exempt';
    if (readings.includes(null)) return null;
    const [first, second, third, fourth = null] = readings.filter((reading) => typeof reading === 'number');
    if (first === undefined || second === undefined || third === undefined)
      return row.report(lead, 'the waist is measured three times, and a reading is missing');
    const waist = waistFromReadings([first, second, third], fourth);
    if (waist.status === 'done') return waist.waistHalves / 2;
    return row.report(lead, 'two waist readings differ by more than an inch, so a fourth is needed');
  };
}
