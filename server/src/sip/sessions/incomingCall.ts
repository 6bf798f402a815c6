import PQueue from "p-queue"

import { runInBackground } from "../../observability/backgroundTask"
import { getCallingUser, listCalledUsers } from "../messages/callParties"
import { getSdp } from "../messages/messageBody"
import type { IncomingCall, RejectReason, SipCallEnd, SipCallEndCause } from "../sip.types"
import type { SipContext } from "../sipContext.types"
import type { ServerTransaction } from "../transactions/serverTransactions"
import { isTrunkSource } from "../trunks/callSource"
import { createCallLifetime } from "./callLifetime"
import { createCalleeDialog } from "./dialog"
import { createProvisionalResponses } from "./provisionalResponses"
import { createSdpNegotiation } from "./sdpNegotiation"
import { Session } from "./session"

const REJECTION_STATUS_CODES: Record<RejectReason, number> = {
  forbidden: 403,
  unknown_number: 404,
  no_answer: 480,
  busy: 486,
  incompatible_media: 488,
  service_unavailable: 503,
  declined: 603,
}

/** The final response of a call that ends before it is answered or rejected. */
const UNANSWERED_STATUS_CODES: Partial<Record<SipCallEndCause, number>> = {
  local_hangup: 480,
  remote_hangup: 487,
  incompatible_media: 488,
  signalling_lost: 504,
}

export interface IncomingCallControl {
  call: IncomingCall
  endCall: (cause: SipCallEndCause) => void
}

export function createIncomingCall(
  context: SipContext,
  invite: ServerTransaction,
  source: IncomingCall["source"],
): IncomingCallControl {
  const offer = getSdp(invite.request)
  const lifetime = createCallLifetime(invite.request.callId)
  const negotiation = createSdpNegotiation(lifetime, context.logger)
  const provisionalResponses = createProvisionalResponses(invite, { lifetime, negotiation })
  const session = new Session(context, createCalleeDialog(invite), {
    lifetime,
    negotiation,
    receivePrack: provisionalResponses.receivePrack,
  })

  // A response waits for the PRACK of the one before it.
  const responseQueue = new PQueue({ concurrency: 1 })
  function queueResponse(sendResponse: () => Promise<void> | void): void {
    runInBackground(context.logger, "Responding to an INVITE", () =>
      responseQueue.add(async () => (invite.hasFinalResponse() ? undefined : sendResponse())),
    )
  }

  lifetime.signal.addEventListener("abort", () => {
    const { cause } = lifetime.signal.reason as SipCallEnd
    invite.sendResponse(UNANSWERED_STATUS_CODES[cause] ?? 500)
    session.close()
  })

  const call: IncomingCall = {
    ...lifetime.call,
    calledUsers: listCalledUsers(invite.request),
    callingUser: getCallingUser(invite.request),
    offer,
    source,
    isFromTrunk: (trunk) => isTrunkSource(context.resolver, trunk, source),
    ring: () => queueResponse(provisionalResponses.sendRinging),
    startEarlyMedia(media) {
      negotiation.setMedia(media)
      queueResponse(provisionalResponses.sendEarlyMedia)
    },
    answer(media, trunk) {
      negotiation.setMedia(media)
      session.dialog.trunk = trunk
      queueResponse(() => {
        const isOfferAnswered = offer === null && provisionalResponses.hasDeliveredSdp()
        session.confirmAsCallee(invite, isOfferAnswered ? null : negotiation.getLocalSdp())
      })
    },
    reject(reason) {
      invite.sendResponse(REJECTION_STATUS_CODES[reason])
      lifetime.endCall("local_hangup")
    },
  }
  return { call, endCall: lifetime.endCall }
}
