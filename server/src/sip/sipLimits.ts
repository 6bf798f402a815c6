/** docs/carriers.md states these limits. */

export const MAX_MESSAGE_BYTES = 16 * 1024
export const MAX_HEADER_COUNT = 200

/** For each source address. A message costs one point for each KiB that it starts. */
export const RATE_LIMIT = { points: 2000, windowSec: 5 }

export const MAX_CONNECTIONS = 2000
export const MAX_CONNECTIONS_PER_ADDRESS = 100
export const MAX_UNSENT_BYTES = 1024 * 1024
export const CONNECT_TIMEOUT_MS = 10_000
export const IDLE_CONNECTION_TIMEOUT_MS = 90_000

/** Past this, new calls get 503. Requests within existing calls are still served. */
export const MAX_SERVER_TRANSACTIONS = 20_000

/** How long shutting down waits for peers to confirm BYE, CANCEL and unregistration. */
export const SHUTDOWN_TIMEOUT_MS = 2000
