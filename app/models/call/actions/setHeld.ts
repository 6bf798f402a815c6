import type { CallContext } from "../call.types"
import { updateCall } from "../callStore"
import { sendCallCommand } from "./sendCallCommand"

/** The system follows once the server confirms the change. */
export async function setHeld(context: CallContext, held: boolean): Promise<void> {
  const { store, adapters } = context
  const { call } = store.getState()
  if (!held && call?.isHostHeld && call.record?.state !== "held") {
    updateCall(store, { isHostHeld: false })
    adapters.callHost.setHeld(call.hostCallId, false)
    return
  }
  await sendCallCommand(context, "call.setHeld", { held })
}
