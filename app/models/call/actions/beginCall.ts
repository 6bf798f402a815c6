import type { CallContext, CallDescription, CurrentCall } from "../call.types"
import { createMediaLink } from "../mediaLink"

export function beginCall(context: CallContext, description: CallDescription): CurrentCall {
  const call: CurrentCall = {
    ...description,
    record: null,
    media: createMediaLink(context.adapters.callMedia),
    isMuted: false,
    isHostHeld: false,
    isMediaInterrupted: false,
    quality: null,
    pendingCommands: [],
  }
  context.toasts.dismissTransient()
  context.store.setState({ call })
  context.socket.checkConnection()
  return call
}
