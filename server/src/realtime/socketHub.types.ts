import type { Server } from "node:http"

import type {
  CommandPayload,
  CommandType,
  EventType,
  socketCommands,
  socketEvents,
} from "@jackfield/protocol/socket"
import type { z } from "zod"

import type { Principal } from "../http/authenticator.types"

export type OutgoingEvent = {
  [Type in EventType]: {
    type: Type
    taskId?: string
    payload: z.input<(typeof socketEvents)[Type]>
  }
}[EventType]

/** An authenticated WebSocket on this node. */
export interface AgentSocket {
  principal: Principal
  sendEvent: (event: OutgoingEvent) => void
  close: (code: number, reason: string) => void
}

type CommandReply<Type extends CommandType> = z.input<(typeof socketCommands)[Type]["result"]>

export type CommandHandler<Type extends CommandType = CommandType> = (
  payload: CommandPayload<Type>,
  principal: Principal,
) => Promise<CommandReply<Type>> | CommandReply<Type>

/** This node's sockets. To reach an agent on any node, publish a change and send from its handler. */
export interface SocketHub {
  /** The handler refuses a command by throwing a `RequestError`. */
  addCommand: <Type extends CommandType>(type: Type, handler: CommandHandler<Type>) => void
  onAuthenticated: (handleSocket: (socket: AgentSocket) => unknown) => void
  listTenantSockets: (tenantId: string) => AgentSocket[]
  listAllSockets: () => AgentSocket[]
  acceptUpgrades: (server: Server) => void
  close: () => void
}
