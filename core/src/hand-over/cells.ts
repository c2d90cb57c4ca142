// A record's values, cut finely enough that two stations never write the same one.
import { EMPTY_FORM } from '../entry/test-form';
import { sameContent } from '../records/merge';

/** What is given, by field, or by "field.key" for a shared field. An empty text and an unset flag are not given. */
export type Cells = Record<string, unknown>;

/** The stored fields that hold something for each of several components. */
const SHARED = ['exempt', 'didNotFinish', 'setAside', 'guide'] as const;
const isShared = (field: string): field is (typeof SHARED)[number] => SHARED.some((name) => name === field);

export function cellsOf(values: object): Cells {
  const cells = Object.entries(values).flatMap(([field, value]): [string, unknown][] =>
    isShared(field)
      ? Object.entries(value).map(([key, item]) => [`${field}.${key}`, item])
      : [[field, value]],
  );
  return Object.fromEntries(cells.filter(([, value]) => value !== '' && value !== false));
}

export function valuesFrom(cells: Cells): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(cells)) {
    const [field = '', key = ''] = name.split('.');
    values[field] = isShared(field) ? { ...(values[field] ?? EMPTY_FORM[field]), [key]: value } : value;
  }
  return values;
}

/** The patch that turns one into the other. */
export function patchBetween(before: Cells, after: Cells): Record<string, unknown> {
  const [from, to] = [valuesFrom(before), valuesFrom(after)];
  const changed = Object.keys({ ...from, ...to }).filter((field) => !sameContent(from[field], to[field]));
  return Object.fromEntries(changed.map((field) => [field, to[field] ?? null]));
}
