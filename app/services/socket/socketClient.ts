import {
  type CommandResult,
  type EventPayload,
  SOCKET_PATH,
  socketCommands,
  type SocketEvent,
} from "@jackfield/protocol/socket"

import { getBackoffDelayMs } from "@/utils/backoff"
import { createEmitter } from "@/utils/emitter"

import type { AccessTokenSource } from "../api/api.types"
import { createPendingCommands } from "./pendingCommands"
import type { SocketClient } from "./socket.types"
import { openSocketConnection, type SocketConnection } from "./socketConnection"

const RECONNECT_BACKOFF = { initialDelayMs: 250, maxDelayMs: 15_000 }

/** Keeps an authenticated connection to the server until `signal` aborts. */
export function startSocketClient(
  serverUrl: string,
  tokens: AccessTokenSource,
  signal: AbortSignal,
): SocketClient {
  const commands = createPendingCommands()
  const events = createEmitter<SocketEvent>()
  const statusChanges = createEmitter<boolean>()
  let connection: SocketConnection | null = null
  let isAuthenticated = false
  let retryIndex = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let clockOffsetMs = 0

  function connect(): void {
    disconnect()
    // A status listener may have reconnected during `disconnect`.
    if (signal.aborted || connection) return
    const accessToken = tokens.getAccessToken()
    connection = openSocketConnection({
      url: serverUrl.replace(/^http/, "ws") + SOCKET_PATH,
      accessToken,
      onAuthenticated: handleAuthentication,
      onEvent: handleEvent,
      onLost: (cause) => void handleLoss(cause === "unauthorized" ? accessToken : null),
    })
  }

  function disconnect(): void {
    clearTimeout(retryTimer)
    connection?.close()
    connection = null
    commands.handleDisconnect()
    if (!isAuthenticated) return
    isAuthenticated = false
    statusChanges.emit(false)
  }

  function handleAuthentication(result: unknown): void {
    const { serverTime } = socketCommands["session.authenticate"].result.parse(result)
    clockOffsetMs = Date.parse(serverTime) - Date.now()
    retryIndex = 0
    isAuthenticated = true
    sendUnsentCommands()
    statusChanges.emit(true)
  }

  function handleEvent(event: SocketEvent): void {
    if (event.type === "command.succeeded" || event.type === "command.failed")
      commands.applyReply(event)
    else events.emit(event)
  }

  async function handleLoss(rejectedToken: string | null): Promise<void> {
    disconnect()
    // A refused refresh aborts `signal`. After any other failure, the next attempt tries again.
    if (rejectedToken) await tokens.refreshAccessToken(rejectedToken).catch(() => null)
    if (signal.aborted || connection) return
    const isFirstRefresh = rejectedToken !== null && retryIndex === 0
    const delayMs = getBackoffDelayMs(retryIndex++, RECONNECT_BACKOFF)
    clearTimeout(retryTimer)
    retryTimer = setTimeout(connect, isFirstRefresh ? 0 : delayMs)
  }

  function sendUnsentCommands(): void {
    if (connection && isAuthenticated) commands.sendUnsent(connection.send)
  }

  signal.addEventListener("abort", () => {
    disconnect()
    commands.rejectAll()
  })
  connect()

  return {
    sendCommand(type, payload, options) {
      const result = commands.add(type, payload, options)
      if (signal.aborted) commands.rejectAll()
      else sendUnsentCommands()
      return result as Promise<CommandResult<typeof type>>
    },
    subscribe: (type, listener) =>
      events.subscribe((event) => {
        if (event.type === type) listener(event.payload as EventPayload<typeof type>)
      }),
    subscribeToStatus: statusChanges.subscribe,
    isConnected: () => isAuthenticated,
    getClockOffsetMs: () => clockOffsetMs,
    checkConnection: () => (connection ? connection.sendHeartbeat() : connect()),
    reconnect: connect,
  }
}
