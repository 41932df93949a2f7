import pg from 'pg';

export const ADAPTER_POOL_SIZE = 4;
const CONNECTION_TIMEOUT_MS = 5000;

/**
 * The adapter keeps one connection for LISTEN, and takes another when that one
 * ends. It neither handles that connection's errors, which would end the
 * process, nor releases it, which would shrink the pool at every restart.
 */
export function createAdapterPool(
  databaseUrl: string,
  handleError: (error: Error) => void,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: ADAPTER_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const acquiredConnections = new WeakSet<pg.PoolClient>();
  pool.on('acquire', connection => acquiredConnections.add(connection));
  pool.on('release', (_error, connection) =>
    acquiredConnections.delete(connection),
  );
  pool.on('error', () => {});
  pool.on('connect', connection => {
    connection.on('error', handleError);
    connection.on('end', () => {
      if (acquiredConnections.has(connection)) {
        connection.release(true);
      }
    });
  });
  return pool;
}
