import type { CallHostEvent } from "@/services/callHost/callHost.types"

import { answerOffer } from "./actions/answerOffer"
import { declineOffer } from "./actions/declineOffer"
import { followHostHold } from "./actions/followHostHold"
import { hangUp } from "./actions/hangUp"
import { setMuted } from "./actions/setMuted"
import type { AudioRouting } from "./audioRouting"
import type { CallContext } from "./call.types"
import { findCall, updateCall } from "./callStore"

interface HostEventHandlers {
  audioRouting: AudioRouting
  sendDtmf: (digits: string) => Promise<void>
}

/** Acts on what the agent does in the system's call interface. */
export function followHostEvents(context: CallContext, handlers: HostEventHandlers): void {
  const { store, offers, adapters, onEnd } = context

  function handleEvent(event: CallHostEvent): Promise<void> | void {
    if (event.type === "audioRoutesChanged") return handlers.audioRouting.applyRoutes(event.routes)
    if (event.type === "answered") return answerOffer(context, event.offer)
    if (event.type === "declined") return declineOffer(context, event.hostCallId)
    if (event.type === "expired") return offers.removeOffer(event.hostCallId)
    if (!findCall(store, event.hostCallId)) return

    switch (event.type) {
      case "hungUp":
        return hangUp(context)
      case "muteChanged":
        return setMuted(context, event.muted, "system")
      case "holdChanged":
        updateCall(store, { isHostHeld: event.held })
        return followHostHold(context)
      case "dtmfEntered":
        return handlers.sendDtmf(event.digits)
    }
  }

  onEnd(adapters.callHost.subscribe(handleEvent))
}
