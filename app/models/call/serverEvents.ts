import { applyCallUpdate } from "./actions/applyCallUpdate"
import { applySnapshot } from "./actions/applySnapshot"
import { resumeCall } from "./actions/resumeCall"
import type { CallContext } from "./call.types"

/** Mirrors the server's call events into the store. */
export function followServerEvents(context: CallContext): void {
  const { store, socket, adapters, toasts, t } = context
  // Once this process has had a call, an unknown live call is one that it has already ended.
  let hasHadCall = false
  store.subscribe(({ call }) => (hasHadCall ||= call !== null))

  socket.subscribeToStatus((isSocketConnected) => {
    store.setState({ isSocketConnected })
    if (isSocketConnected) adapters.callHost.setClockOffset(socket.getClockOffsetMs())
  })
  socket.subscribe("call.iceServers", ({ iceServers }) => store.setState({ iceServers }))
  socket.subscribe("call.updated", (record) => applyCallUpdate(context, record))
  socket.subscribe("call.snapshot", ({ call }) => {
    if (call && !hasHadCall) void resumeCall(context, call)
    else void applySnapshot(context, call)
  })
  socket.subscribe("call.invitationFailed", ({ targetName, reason }) => {
    toasts.show({
      tone: "warning",
      message: t(`calls.invitationFailures.${reason}`, { name: targetName }),
    })
  })
}
