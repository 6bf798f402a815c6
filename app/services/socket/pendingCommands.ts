import { type CommandType, socketCommands, type SocketEvent } from "@jackfield/protocol/socket"

import { ApiError, type ApiFailure, classifyErrorBody } from "../api/apiFailure"
import type { CommandOptions } from "./socket.types"

const DEFAULT_TIMEOUT_MS = 10_000

export type CommandReply = SocketEvent<"command.succeeded" | "command.failed">

interface PendingCommand {
  type: CommandType
  payload: unknown
  isIdempotent: boolean
  isSent: boolean
  signal?: AbortSignal
  timer: ReturnType<typeof setTimeout>
  resolve: (result: unknown) => void
  reject: (error: ApiError) => void
}

/** Commands that await a connection or a reply, in the order they were issued. */
export interface PendingCommands {
  add: (type: CommandType, payload: unknown, options?: CommandOptions) => Promise<unknown>
  sendUnsent: (sendMessage: (message: string) => void) => void
  applyReply: (reply: CommandReply) => void
  /** Queues idempotent commands again, and rejects other commands that were sent. */
  handleDisconnect: () => void
  rejectAll: () => void
}

export function createPendingCommands(): PendingCommands {
  const commandsById = new Map<string, PendingCommand>()
  let commandCount = 0

  function takeCommand(id: string): PendingCommand | undefined {
    const command = commandsById.get(id)
    commandsById.delete(id)
    clearTimeout(command?.timer)
    return command
  }

  function rejectCommand(id: string, failure: ApiFailure): void {
    takeCommand(id)?.reject(new ApiError(failure))
  }

  function resolveCommand(id: string, result: unknown): void {
    const command = takeCommand(id)
    if (!command) return
    const parsed = socketCommands[command.type].result.safeParse(result)
    if (parsed.success) command.resolve(parsed.data)
    else command.reject(new ApiError({ kind: "bad_response" }))
  }

  return {
    add(type, payload, { timeoutMs = DEFAULT_TIMEOUT_MS, isIdempotent = false, signal } = {}) {
      const id = String(++commandCount)
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => rejectCommand(id, { kind: "timeout" }), timeoutMs)
        commandsById.set(id, {
          type,
          payload,
          isIdempotent,
          isSent: false,
          signal,
          timer,
          resolve,
          reject,
        })
      })
    },
    sendUnsent(sendMessage) {
      for (const [id, command] of commandsById) {
        if (command.isSent) continue
        command.isSent = true
        if (command.signal?.aborted) rejectCommand(id, { kind: "network" })
        else sendMessage(JSON.stringify({ id, type: command.type, payload: command.payload }))
      }
    },
    applyReply({ type, payload }) {
      if (type === "command.succeeded") resolveCommand(payload.commandId, payload.result)
      else if (payload.commandId) rejectCommand(payload.commandId, classifyErrorBody(payload.error))
    },
    handleDisconnect() {
      for (const [id, command] of commandsById) {
        if (command.isIdempotent) command.isSent = false
        else if (command.isSent) rejectCommand(id, { kind: "network" })
      }
    },
    rejectAll() {
      for (const id of commandsById.keys()) rejectCommand(id, { kind: "network" })
    },
  }
}
