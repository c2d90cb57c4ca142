import type { Row } from 'tinybase/store';

// TinyBase refuses text that starts with U+FFFC or U+FFFD, as a name from a badly saved file can.
const ESCAPE = '\uFFFB';
const NEEDS_ESCAPE = /^[\uFFFB-\uFFFD]/;

const mapText = (values: object, map: (text: string) => string): Row =>
  Object.fromEntries(
    Object.entries(values).flatMap(([name, value]) =>
      value === null || value === undefined ? [] : [[name, typeof value === 'string' ? map(value) : value]],
    ),
  );

/** A cell for each value that is given. */
export const rowOf = (values: object): Row =>
  mapText(values, (text) => (NEEDS_ESCAPE.test(text) ? ESCAPE + text : text));

/** The values that `rowOf` was given. */
export const valuesIn = <V>(row: Row): V =>
  mapText(row, (text) => (text.startsWith(ESCAPE) ? text.slice(1) : text)) as V;
