import type { AudioRouteKind } from "@/services/callHost/callHost.types"

import type { SessionContext } from "../session/session.types"
import { finishCall } from "./actions/finishCall"
import { hangUp } from "./actions/hangUp"
import { placeCall } from "./actions/placeCall"
import {
  type CallCommandArguments,
  type CallCommandType,
  sendCallCommand,
} from "./actions/sendCallCommand"
import { createDtmfSender } from "./actions/sendDtmf"
import { setHeld } from "./actions/setHeld"
import { setMuted } from "./actions/setMuted"
import { createAudioRouting } from "./audioRouting"
import type { CallContext, DialRequest } from "./call.types"
import { createCallStore, findCall } from "./callStore"
import { followCallTransitions } from "./callTransitions"
import { followHostEvents } from "./hostEvents"
import { trackRingingOffers } from "./ringingOffers"
import { followServerEvents } from "./serverEvents"

/** Results arrive through `store`, and failures are shown as toasts. */
export interface CallModel {
  store: CallContext["store"]
  placeCall: (request: DialRequest) => void
  hangUp: () => void
  setMuted: (muted: boolean) => void
  setHeld: (held: boolean) => void
  sendDtmf: (digits: string) => void
  selectAudioRoute: (kind: AudioRouteKind) => void
  sendCommand: <Type extends CallCommandType>(
    type: Type,
    commandArguments: CallCommandArguments<Type>,
  ) => void
}

export function startCallModel(session: SessionContext): CallModel {
  const store = createCallStore()
  const context: CallContext = {
    ...session,
    store,
    offers: trackRingingOffers(session, (offerId) => findCall(store, offerId) !== null),
    pendingIceServers: new Promise((resolve) =>
      session.socket.subscribe("call.iceServers", resolve),
    ).then(() => (context.pendingIceServers = null)),
  }
  const audioRouting = createAudioRouting(context)
  const sendDtmf = createDtmfSender(context)

  followCallTransitions(context)
  followServerEvents(context)
  followHostEvents(context, { audioRouting, sendDtmf })
  session.onEnd((reason) =>
    reason === "disposed" ? finishCall(context, "local") : void hangUp(context),
  )

  return {
    store,
    placeCall: (request) => void placeCall(context, request),
    hangUp: () => void hangUp(context),
    setMuted: (muted) => setMuted(context, muted, "app"),
    setHeld: (held) => void setHeld(context, held),
    sendDtmf: (digits) => void sendDtmf(digits),
    selectAudioRoute: audioRouting.selectRoute,
    sendCommand: (type, commandArguments) => void sendCallCommand(context, type, commandArguments),
  }
}
