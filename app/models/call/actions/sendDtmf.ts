import type { CallContext } from "../call.types"
import { showCallError } from "../callNotices"

/** Returns a function that sends digits one command at a time, so they arrive in order. */
export function createDtmfSender(context: CallContext): (digits: string) => Promise<void> {
  let previousDelivery = Promise.resolve()

  return (digits) => {
    const { call } = context.store.getState()
    if (!call?.record) return Promise.resolve()
    const payload = { callId: call.record.id, digits }
    const { signal } = call.media

    previousDelivery = previousDelivery.then(async () => {
      if (signal.aborted) return
      await context.socket.sendCommand("call.sendDtmf", payload, { signal }).catch((error) => {
        if (!signal.aborted) showCallError(context, error)
      })
    })
    return previousDelivery
  }
}
