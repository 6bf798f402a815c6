import { randomUUID } from "node:crypto"
import { EventEmitter, once } from "node:events"

import {
  type CommandPayload,
  type CommandResult,
  type CommandType,
  type EventPayload,
  type EventType,
  parseSocketEvent,
  SOCKET_PATH,
  type SocketEvent,
} from "@jackfield/protocol/socket"
import { WebSocket } from "ws"

import { createApiError } from "./apiClient"

const EVENT_TIMEOUT_MS = 45_000

export interface SocketClient {
  webSocket: WebSocket
  /** Every event received so far, oldest first. */
  events: SocketEvent[]
  closeCode: Promise<number>
  sendCommand: <Type extends CommandType>(
    type: Type,
    payload: CommandPayload<Type>,
  ) => Promise<CommandResult<Type>>
  /** Resolves to the payload of the first matching event, including one already received. */
  waitForEvent: <Type extends EventType>(
    type: Type,
    matches?: (payload: EventPayload<Type>) => boolean,
  ) => Promise<EventPayload<Type>>
  close: () => void
}

/** Authenticates too, when `accessToken` is given. */
export async function connectSocket(
  serverUrl: string,
  accessToken?: string,
): Promise<SocketClient> {
  const webSocket = new WebSocket(serverUrl + SOCKET_PATH)
  const events: SocketEvent[] = []
  const updates = new EventEmitter().setMaxListeners(0)
  webSocket.on("close", () => updates.emit("update"))
  webSocket.on("message", (data) => {
    events.push(parseSocketEvent(String(data)))
    updates.emit("update")
  })

  async function waitForMatch(description: string, matches: (event: SocketEvent) => boolean) {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS)
    for (;;) {
      const event = events.find(matches)
      if (event) return event
      if (webSocket.readyState === WebSocket.CLOSED)
        throw new Error(`The socket closed while waiting for ${description}`)
      await once(updates, "update", { signal }).catch(() => {
        throw new Error(`Timed out after ${EVENT_TIMEOUT_MS} ms waiting for ${description}`)
      })
    }
  }

  const client: SocketClient = {
    webSocket,
    events,
    closeCode: new Promise((resolve) => webSocket.on("close", resolve)),
    close: () => webSocket.terminate(),
    async sendCommand(type, payload) {
      const id = randomUUID()
      webSocket.send(JSON.stringify({ id, type, payload }))
      const reply = await waitForMatch(
        `the reply to ${type}`,
        (event) => "commandId" in event.payload && event.payload.commandId === id,
      )
      if (reply.type === "command.failed") throw createApiError(reply.payload.error)
      return (reply as SocketEvent<"command.succeeded">).payload.result as never
    },
    async waitForEvent(type, matches = () => true) {
      const event = await waitForMatch(
        type,
        (each) => each.type === type && matches(each.payload as never),
      )
      return event.payload as never
    },
  }

  await once(webSocket, "open")
  if (accessToken) await client.sendCommand("session.authenticate", { accessToken })
  return client
}
