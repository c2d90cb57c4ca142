/** An instant as `Date.toISOString` writes it. Such strings sort by time. */
export type Stamp = string;

/** The stamp of a change: later than the version it replaces, whatever the clock says. */
export function nextStamp(nowMs: number, previous?: Stamp): Stamp {
  return new Date(previous === undefined ? nowMs : Math.max(nowMs, Date.parse(previous) + 1)).toISOString();
}
