/** An instant as `Date.toISOString` writes it. Such strings sort by time. */
export type Stamp = string;

/** The stamp of a change: later than the version it replaces, whatever the clock says. */
export function nextStamp(nowMs: number, previous?: Stamp): Stamp {
  return new Date(previous === undefined ? nowMs : Math.max(nowMs, Date.parse(previous) + 1)).toISOString();
}

/** The stamp of an instant written with any offset. Null for other text, and for a time without a zone. */
export function parseStamp(text: string): Stamp | null {
  const instant = /^\d{4}-\d\d-\d\d[T ].*(Z|[+-]\d\d:\d\d)$/.test(text)
    ? Date.parse(text.replace(' ', 'T'))
    : NaN;
  return Number.isNaN(instant) ? null : new Date(instant).toISOString();
}
