import type { CommandPayload } from "@jackfield/protocol/socket"

import type { CallContext } from "../call.types"
import { showCallError } from "../callNotices"
import { findCall, updateCall } from "../callStore"
import { applyCallUpdate } from "./applyCallUpdate"

/** The commands that the server decides alone, and answers with the updated call. */
export type CallCommandType =
  | "call.setHeld"
  | "call.setRecording"
  | "call.playScript"
  | "call.stopScript"
  | "call.startTransfer"
  | "call.completeTransfer"
  | "call.cancelTransfer"
  | "call.addParty"
  | "call.removeParty"

export type CallCommandArguments<Type extends CallCommandType> = Omit<
  CommandPayload<Type>,
  "callId"
>

/** Ignores a command while one of its type is pending, so a double tap acts once. */
export async function sendCallCommand<Type extends CallCommandType>(
  context: CallContext,
  type: Type,
  commandArguments: CallCommandArguments<Type>,
): Promise<void> {
  const { store, socket } = context
  const { call } = store.getState()
  if (!call?.record || call.pendingCommands.includes(type)) return

  const payload = { ...commandArguments, callId: call.record.id }
  updateCall(store, { pendingCommands: [...call.pendingCommands, type] })
  try {
    socket.checkConnection()
    const result = await socket.sendCommand<CallCommandType>(type, payload, {
      signal: call.media.signal,
    })
    applyCallUpdate(context, result.call)
  } catch (error) {
    if (findCall(store, call.hostCallId)) showCallError(context, error)
  }

  const pendingCommands = findCall(store, call.hostCallId)?.pendingCommands
  if (pendingCommands)
    updateCall(store, { pendingCommands: pendingCommands.filter((pending) => pending !== type) })
}
