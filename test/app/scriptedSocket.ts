import type { ErrorBody } from "@jackfield/protocol/errors"
import {
  type CommandPayload,
  type CommandType,
  type EventPayload,
  type EventType,
  SOCKET_CLOSE_CODES,
  socketCommands,
  socketEvents,
} from "@jackfield/protocol/socket"

import { ServerFault } from "./inMemoryServer"

/** The server's end of the app's WebSocket. It emits what a test tells it to. */
export function createScriptedSocket(isTokenValid: (accessToken: string) => boolean) {
  const handlers = new Map<CommandType, (payload: never) => unknown>()
  const commandLog: { type: CommandType; payload: unknown }[] = []
  const authenticatedClients = new Set<FakeWebSocket>()

  class FakeWebSocket {
    readonly OPEN = 1
    readyState = this.OPEN
    onopen: (() => void) | null = null
    onmessage: ((event: { data: string }) => void) | null = null
    onclose: ((event: { code: number }) => void) | null = null

    constructor() {
      socket.connectionCount += 1
      void Promise.resolve().then(() => (socket.isReachable ? this.onopen?.() : this.close(1006)))
    }

    send(message: string) {
      void Promise.resolve().then(() => handleMessage(this, message))
    }

    close(code = 1000) {
      this.readyState = 3
      authenticatedClients.delete(this)
      this.onclose?.({ code })
    }
  }

  function sendEvent(client: FakeWebSocket, type: EventType, payload: unknown) {
    const event = { type, taskId: null, payload: socketEvents[type].parse(payload) }
    client.onmessage?.({ data: JSON.stringify(event) })
  }

  function authenticate(client: FakeWebSocket, commandId: string, accessToken: string) {
    if (!isTokenValid(accessToken)) return client.close(SOCKET_CLOSE_CODES.unauthorized)
    authenticatedClients.add(client)
    const serverTime = new Date(Date.now() + socket.clockOffsetMs)
    sendEvent(client, "command.succeeded", { commandId, result: { serverTime } })
    sendEvent(client, "call.iceServers", { iceServers: socket.iceServers })
    sendEvent(client, "call.snapshot", socket.snapshot)
  }

  async function handleMessage(client: FakeWebSocket, message: string) {
    const {
      id: commandId,
      type,
      payload,
    } = JSON.parse(message) as { id: string; type: CommandType; payload: never }
    socketCommands[type].payload.parse(payload)
    commandLog.push({ type, payload })
    try {
      const result = (await handlers.get(type)?.(payload)) ?? null
      if (type === "session.authenticate") authenticate(client, commandId, payload["accessToken"])
      else sendEvent(client, "command.succeeded", { commandId, result })
    } catch (error) {
      if (!(error instanceof ServerFault)) throw error
      sendEvent(client, "command.failed", {
        commandId,
        error: { message: error.message, ...Object(error.fault) },
      })
    }
  }

  const socket = {
    WebSocket: FakeWebSocket,
    /** When false, new connections fail. */
    isReachable: true,
    connectionCount: 0,
    clockOffsetMs: 0,
    /** Sent after each authentication, as is `iceServers`. */
    snapshot: { call: null, offers: [] } as EventPayload<"call.snapshot">,
    iceServers: [] as EventPayload<"call.iceServers">["iceServers"],
    isConnected: () => authenticatedClients.size > 0,
    /** A command with no handler succeeds with null. */
    handle<Type extends CommandType>(
      type: Type,
      handler: (payload: CommandPayload<Type>) => unknown,
    ) {
      handlers.set(type, handler)
    },
    refuse(type: CommandType, error: Pick<ErrorBody, "code" | "reason">) {
      handlers.set(type, () => Promise.reject(new ServerFault(error)))
    },
    emit<Type extends EventType>(type: Type, payload: EventPayload<Type>) {
      for (const client of authenticatedClients) sendEvent(client, type, payload)
    },
    emitRaw(data: string) {
      for (const client of authenticatedClients) client.onmessage?.({ data })
    },
    listCommands: <Type extends CommandType>(type: Type) =>
      commandLog
        .filter((command) => command.type === type)
        .map(({ payload }) => payload as CommandPayload<Type>),
    dropConnections(code = 1006) {
      for (const client of [...authenticatedClients]) client.close(code)
    },
  }
  return socket
}
