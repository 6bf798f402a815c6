import { z } from "zod"

import { callCommands, callSocketEvents } from "./calls"
import { timestampSchema } from "./common"
import { customerEvents } from "./customers"
import { errorSchema } from "./errors"
import { inboxEvents } from "./inbox"
import { messagingCommands, messagingEvents } from "./messaging"
import { workspaceEvents } from "./workspace"

export const SOCKET_PATH = "/api/socket"

export const SOCKET_CLOSE_CODES = {
  /** The access token is missing, invalid or expired, or its session has ended. */
  unauthorized: 4401,
  /** The server may have missed changes. The client reconnects and refetches. */
  resync: 4409,
  rateLimited: 4429,
  /** The server could not check the token. */
  tryAgainLater: 1013,
} as const

export const socketCommands = {
  /** Must be the first command. The token stays out of the URL, which proxies log. */
  "session.authenticate": {
    payload: z.object({ accessToken: z.string().max(2000) }),
    result: z.object({ serverTime: timestampSchema }),
  },
  "session.ping": { payload: z.object({}), result: z.null() },
  ...callCommands,
  ...messagingCommands,
}
export type CommandType = keyof typeof socketCommands
export type CommandPayload<Type extends CommandType> = z.output<
  (typeof socketCommands)[Type]["payload"]
>
export type CommandResult<Type extends CommandType> = z.output<
  (typeof socketCommands)[Type]["result"]
>

export const commandEnvelopeSchema = z.object({
  /** Chosen by the client, and echoed as `commandId` in the reply. */
  id: z.string().min(1).max(64),
  type: z.string().max(64),
  payload: z.unknown(),
})

export const socketEvents = {
  "command.succeeded": z.object({ commandId: z.string(), result: z.unknown() }),
  /** `commandId` is null when the message was too malformed to carry one. */
  "command.failed": z.object({ commandId: z.string().nullable(), error: errorSchema }),
  ...callSocketEvents,
  ...customerEvents,
  ...inboxEvents,
  ...messagingEvents,
  ...workspaceEvents,
}
export type EventType = keyof typeof socketEvents
export type EventPayload<Type extends EventType> = z.output<(typeof socketEvents)[Type]>

/** `taskId` is null for an event that is not about a call. */
export type SocketEvent<Type extends EventType = EventType> = {
  [Each in Type]: { type: Each; taskId: string | null; payload: EventPayload<Each> }
}[Type]

const eventEnvelopeSchema = z.object({
  type: z.enum(Object.keys(socketEvents) as EventType[]),
  taskId: z.string().nullable(),
  payload: z.unknown(),
})

/** Throws if `message` is not a known, well-formed event. */
export function parseSocketEvent(message: string): SocketEvent {
  const { type, taskId, payload } = eventEnvelopeSchema.parse(JSON.parse(message))
  return { type, taskId, payload: socketEvents[type].parse(payload) } as SocketEvent
}
