import type { CallContext } from "../call.types"
import { needsHostHold } from "../callSelectors"
import { updateCall } from "../callStore"
import { sendCallCommand } from "./sendCallCommand"

/** The system follows once the server confirms the change. */
export async function setHeld(context: CallContext, held: boolean): Promise<void> {
  const { store, adapters } = context
  const { call } = store.getState()
  // No update from the server would end a system hold that the record does not call for.
  if (!held && call?.isHostHeld && !needsHostHold(call.record)) {
    updateCall(store, { isHostHeld: false })
    adapters.callHost.setHeld(call.hostCallId, false)
    if (call.record?.state !== "held") return
  }
  await sendCallCommand(context, "call.setHeld", { held })
}
