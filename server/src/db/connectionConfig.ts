import pg from "pg"

import { isLoopbackHost } from "../security/networkAddresses"

const CONNECT_TIMEOUT_MS = 5000

/** For a statement that does no work. After a failover, TCP alone takes minutes to give up. */
export const LIVENESS_TIMEOUT_MS = 5000

// The system default is two hours, and firewalls drop idle connections much sooner.
const KEEPALIVE_DELAY_MS = 10_000

/** Uses verified TLS off loopback. An `sslmode` in `databaseUrl` takes precedence in `pg`. */
export function createConnectionConfig(databaseUrl: string): pg.ClientConfig {
  // `pg` also takes the host from a `host` query parameter or from PGHOST.
  const { host } = new pg.Client(databaseUrl)
  const isUnixSocket = host.startsWith("/")
  return {
    connectionString: databaseUrl,
    ssl: !isUnixSocket && !isLoopbackHost(host),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    application_name: "jackfield",
  }
}
