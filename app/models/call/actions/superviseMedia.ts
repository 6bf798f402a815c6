import type { CallContext } from "../call.types"
import { updateCall } from "../callStore"
import { monitorMedia } from "../mediaMonitor"
import { createQualityTracker } from "../qualityTracker"
import { applyCallUpdate } from "./applyCallUpdate"

/** Keeps the current call's audio connected, and fails the call when it cannot. */
export function superviseMedia(context: CallContext): void {
  const { store, socket, connectivity } = context
  const { call } = store.getState()
  if (!call?.record) return
  const callId = call.record.id

  async function exchangeSdp(sdpOffer: string): Promise<string> {
    const result = await socket.sendCommand("call.replaceMedia", { callId, sdpOffer })
    applyCallUpdate(context, result.call)
    return result.sdpAnswer
  }

  void monitorMedia({
    media: call.media,
    connectivity,
    replaceMedia() {
      socket.checkConnection()
      return call.media.negotiate(store.getState().iceServers, exchangeSdp)
    },
    onInterruptionChange: (isMediaInterrupted) => updateCall(store, { isMediaInterrupted }),
    onQualitySample: createQualityTracker(context, callId),
    onLost() {
      // The server reaches the same verdict by itself. A hang-up would record the wrong reason.
      const record = store.getState().call?.record
      if (record) applyCallUpdate(context, { ...record, state: "failed", endReason: "network" })
    },
  })
}
