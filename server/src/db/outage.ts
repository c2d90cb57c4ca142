import { DrizzleQueryError } from 'drizzle-orm';

/** SQLSTATEs: a lost connection, too few resources, a cancel or shutdown, a system error, and two time-outs. */
const PASSING = /^(08|53|57|58|55P03|25P03)/;

/** Whether a query failed because of the database's state and not its own text, so that a later try may work. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { severity, code } = Object(error.cause) as { severity?: string; code: string };
  // Without a severity it is not PostgreSQL's answer: there was none.
  return severity === undefined || PASSING.test(code);
}
