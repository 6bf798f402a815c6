import {
  commandEnvelopeSchema,
  type CommandType,
  SOCKET_CLOSE_CODES,
  socketCommands,
  socketEvents,
} from "@jackfield/protocol/socket"
import type { Logger } from "pino"
import type { WebSocket } from "ws"

import type { Principal } from "../http/authenticator.types"
import { convertToErrorBody, parseInput, parseJsonInput, RequestError } from "../http/requestError"
import type { AgentSocket, CommandHandler, OutgoingEvent } from "./socketHub.types"

const HEARTBEAT_INTERVAL_MS = 15_000
const MAX_MESSAGES_PER_HEARTBEAT = 1500
const MAX_BUFFERED_BYTES = 1024 * 1024

interface ConnectionOptions {
  commandHandlers: ReadonlyMap<string, CommandHandler>
  /** Verifies the token, and registers the socket that `createSocket` returns. */
  authenticateSocket: (
    accessToken: string,
    createSocket: (principal: Principal) => AgentSocket,
  ) => Promise<AgentSocket>
  onAuthenticated: (socket: AgentSocket) => void
  logger: Logger
}

/** Runs the command protocol, heartbeat and limits of one WebSocket. */
export function serveConnection(webSocket: WebSocket, options: ConnectionOptions): void {
  const { commandHandlers, logger } = options
  let authentication: Promise<AgentSocket> | undefined
  let hasAuthenticationFailed = false
  let isAwaitingPong = false
  let messageCount = 0

  function sendEvent({ type, taskId, payload }: OutgoingEvent): void {
    // A peer that has stopped reading would otherwise grow the send buffer without limit.
    if (webSocket.bufferedAmount > MAX_BUFFERED_BYTES) return webSocket.terminate()
    webSocket.send(
      JSON.stringify({ type, taskId: taskId ?? null, payload: socketEvents[type].parse(payload) }),
    )
  }

  function close(code: number, reason: string): void {
    webSocket.close(code, reason)
  }

  async function authenticateConnection(commandId: string, payload: unknown): Promise<void> {
    if (authentication) throw new RequestError("conflict", "The socket is already authenticated")
    const { accessToken } = parseInput(
      socketCommands["session.authenticate"].payload,
      payload,
      "payload",
    )
    authentication = options.authenticateSocket(accessToken, (principal) => ({
      principal,
      sendEvent,
      close,
    }))
    authentication.catch(() => (hasAuthenticationFailed = true))
    const socket = await authentication
    sendEvent({
      type: "command.succeeded",
      payload: { commandId, result: { serverTime: new Date() } },
    })
    options.onAuthenticated(socket)
  }

  async function runCommand(commandId: string, type: string, payload: unknown): Promise<void> {
    if (!authentication) throw new RequestError("unauthorized", "Send session.authenticate first")
    const { principal } = await authentication
    const handler = commandHandlers.get(type)
    if (!handler) throw new RequestError("invalid_request", `Unknown command type "${type}"`)
    const schemas = socketCommands[type as CommandType]
    const result = await handler(parseInput(schemas.payload, payload, "payload"), principal)
    sendEvent({
      type: "command.succeeded",
      payload: { commandId, result: schemas.result.parse(result) },
    })
  }

  async function handleMessage(data: Buffer): Promise<void> {
    let commandId: string | null = null
    try {
      const { id, type, payload } = parseInput(
        commandEnvelopeSchema,
        parseJsonInput(data, "message"),
        "message",
      )
      commandId = id
      await (type === "session.authenticate"
        ? authenticateConnection(id, payload)
        : runCommand(id, type, payload))
    } catch (thrownError) {
      const error = convertToErrorBody(thrownError, logger)
      sendEvent({ type: "command.failed", payload: { commandId, error } })
      if (error.code === "unauthorized") close(SOCKET_CLOSE_CODES.unauthorized, "Unauthorized")
      else if (hasAuthenticationFailed) close(SOCKET_CLOSE_CODES.tryAgainLater, "Try again later")
    }
  }

  function checkHeartbeat(): void {
    if (isAwaitingPong) return webSocket.terminate()
    if (!authentication) close(SOCKET_CLOSE_CODES.unauthorized, "Authentication timed out")
    isAwaitingPong = true
    messageCount = 0
    webSocket.ping()
  }

  const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS)
  webSocket.on("close", () => clearInterval(heartbeatTimer))
  webSocket.on("pong", () => (isAwaitingPong = false))
  webSocket.on("error", (error) => logger.debug({ err: error }, "WebSocket protocol error"))
  webSocket.on("message", (data: Buffer) => {
    // A peer can ignore our close frame and keep sending.
    if (webSocket.readyState !== webSocket.OPEN) return
    messageCount += 1
    if (messageCount > MAX_MESSAGES_PER_HEARTBEAT)
      close(SOCKET_CLOSE_CODES.rateLimited, "Too many messages")
    else void handleMessage(data)
  })
}
