import { readRoster } from '../../src/files/roster/read-roster';

/** A roster with all its rows, and the names of its columns that are in doubt or are not read. */
export function read(source, options = {}) {
  const roster = readRoster(source, { date: '2026-07-14', altitudeGroup: 0, maxRows: 100, ...options });
  const names = (test) => roster.columns.filter(test).map(({ name }) => name);
  return {
    ...roster,
    rows: [...roster.rows()],
    doubts: names(({ doubt }) => doubt !== null),
    ignored: names(({ key, quiet, doubt }) => key === null && !quiet && doubt === null),
  };
}

/** One member's row, under these tab-separated headings. */
export const cell = (heading, text) => read(`Name\t${heading}\nA\t${text}`).rows[0];
