import type { CallContext } from "../call.types"
import { updateCall } from "../callStore"

export function setMuted(context: CallContext, muted: boolean, source: "app" | "system"): void {
  const { store, adapters } = context
  const { call } = store.getState()
  if (!call || call.isMuted === muted) return

  call.media.setMuted(muted || Boolean(call.record?.script))
  updateCall(store, { isMuted: muted })
  if (source === "app") adapters.callHost.setMuted(call.hostCallId, muted)
  if (call.record) sendMute(context, call.record.id, muted)
}

/** Sends a choice that the agent made while the server could not be told. */
export function sendMuteIfChanged(context: CallContext): void {
  const { call } = context.store.getState()
  if (call?.record && call.record.muted !== call.isMuted)
    sendMute(context, call.record.id, call.isMuted)
}

function sendMute({ socket }: CallContext, callId: string, muted: boolean): void {
  // After a failure, the next snapshot shows the difference and the command is sent again.
  socket.sendCommand("call.setMuted", { callId, muted }).catch(() => null)
}
