import type { CallContext, CurrentCall } from "../call.types"
import { getCustomerTitle } from "../callSelectors"
import { findCall } from "../callStore"
import { finishCall } from "./finishCall"

/** Registers a call that did not ring with the system, and ends it if the system refuses. */
export async function startHostCall(context: CallContext, call: CurrentCall): Promise<void> {
  const { store, adapters, toasts, t } = context
  const { hostCallId } = call
  try {
    const displayName = getCustomerTitle(t, call)
    await adapters.callHost.startOutgoingCall({
      hostCallId,
      e164: call.customerE164,
      displayName,
    })
    // A hang-up during the wait came before the system knew the call.
    if (!findCall(store, hostCallId)) adapters.callHost.endCall(hostCallId, "local")
  } catch {
    if (!findCall(store, hostCallId)) return
    finishCall(context, "failed")
    toasts.show({ tone: "danger", message: t("calls.errors.systemRefused") })
  }
}
