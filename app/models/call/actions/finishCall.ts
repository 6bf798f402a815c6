import type { HostEndReason } from "@/services/callHost/callHost.types"

import type { CallContext } from "../call.types"

/** Ends the current call on the phone, without telling the server. */
export function finishCall({ store, adapters }: CallContext, reason: HostEndReason): void {
  const { call } = store.getState()
  if (!call) return
  call.media.close()
  adapters.callHost.endCall(call.hostCallId, reason)
  store.setState({ call: null })
}
