// Connections to PostgreSQL, with a limit on every wait: for the database, and for another instance's locks.
import pg from 'pg';

export const CONNECT_MS = 5000;
/** No statement or transaction keeps a connection longer. This side enforces it, since the database may be frozen. */
const LEASE_MS = 10_000;
const GOODBYE_MS = 1000;

// Set by statements, because connection poolers refuse them as start-up parameters.
const SETTINGS = `
  SET application_name = 'pfra';
  SET statement_timeout = ${LEASE_MS};
  SET lock_timeout = '3s';
  SET idle_in_transaction_session_timeout = '5s'`;

const LOCK_NOT_AVAILABLE = '55P03';

// PostgreSQL's limits miss an instance that froze half-way through sending a statement or reading its result.
// Only such an instance has a transaction older than the lease.
const END_FROZEN_TRANSACTIONS = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE application_name = 'pfra' AND datname = current_database() AND usename = current_user
    AND xact_start < now() - interval '${LEASE_MS} ms'`;

/** A dropped connection fails the query that uses it. Unheard, its event would also end the process. */
export const ignore = (): void => undefined;

const cut = (client: pg.PoolClient): void => void client.connection.stream.destroy();

export function createPool(url: string): { pool: pg.Pool; close(): Promise<void> } {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_MS,
    // Unlike `onConnect`, this runs under the first lease.
    verify: (client, done) => void client.query(SETTINGS).then(() => done(), done),
  });
  const open = new Set<pg.PoolClient>();
  const leases = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool
    .on('error', ignore)
    .on('connect', (client) => {
      open.add(client);
      client.on('error', ignore).on('end', () => open.delete(client));
    })
    .on('acquire', (client) => leases.set(client, setTimeout(cut, LEASE_MS, client)))
    .on('release', (error, client) => {
      clearTimeout(leases.get(client));
      if (error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE)
        pool.query(END_FROZEN_TRANSACTIONS).catch(ignore);
    });

  function close(): Promise<void> {
    // A frozen database never closes its side, and the open socket would keep the process alive.
    setTimeout(() => open.forEach(cut), GOODBYE_MS).unref();
    return pool.end();
  }
  return { pool, close };
}
