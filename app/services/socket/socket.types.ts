import type {
  CommandPayload,
  CommandResult,
  CommandType,
  EventPayload,
  EventType,
} from "@jackfield/protocol/socket"

export interface CommandOptions {
  /** Includes the time spent waiting for a connection. */
  timeoutMs?: number
  /** Sends the command again if the connection drops before its reply. */
  isIdempotent?: boolean
  /** Aborting discards the command unless it is already in flight. */
  signal?: AbortSignal
}

export interface SocketClient {
  /** Waits for a connection, then resolves to the result or rejects with an `ApiError`. */
  sendCommand: <Type extends CommandType>(
    type: Type,
    payload: CommandPayload<Type>,
    options?: CommandOptions,
  ) => Promise<CommandResult<Type>>
  subscribe: <Type extends EventType>(
    type: Type,
    listener: (payload: EventPayload<Type>) => void,
  ) => () => void
  /** Reports each authentication, and each loss of an authenticated connection. */
  subscribeToStatus: (listener: (isConnected: boolean) => void) => () => void
  isConnected: () => boolean
  /** Server time minus phone time, as of the latest authentication. */
  getClockOffsetMs: () => number
  /** Pings an open connection, or skips the backoff of a closed one. */
  checkConnection: () => void
  /** Replaces the connection, which a change of network leaves open but dead. */
  reconnect: () => void
}
