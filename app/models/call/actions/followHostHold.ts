import type { CallContext } from "../call.types"
import { showCallError } from "../callNotices"
import { applyCallUpdate } from "./applyCallUpdate"

/** Makes the server match the system's hold, such as when the agent accepts a cellular call. */
export async function followHostHold(context: CallContext): Promise<void> {
  const { call } = context.store.getState()
  if (call?.record?.state !== "active" && call?.record?.state !== "held") return
  try {
    const payload = { callId: call.record.id, held: call.isHostHeld }
    const result = await context.socket.sendCommand("call.setHeld", payload, { isIdempotent: true })
    applyCallUpdate(context, result.call)
  } catch (error) {
    if (!call.media.signal.aborted) showCallError(context, error)
  }
}
