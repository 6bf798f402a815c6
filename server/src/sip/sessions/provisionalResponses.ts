import { randomInt } from "node:crypto"

import { hasHeaderItem } from "../messages/headerValues"
import { getSdp } from "../messages/messageBody"
import type { ServerTransaction } from "../transactions/serverTransactions"
import { listDialogHeaders, type SessionOwner } from "./session"

const MAX_FIRST_RSEQ = 2 ** 30

/** The 18x responses to an INVITE. A reliable one (RFC 3262) resolves when its PRACK arrives. */
export interface ProvisionalResponses {
  sendRinging: () => Promise<void>
  sendEarlyMedia: () => Promise<void>
  /** Whether SDP has been delivered for certain, so that the 200 cannot carry a first offer. */
  hasDeliveredSdp: () => boolean
  receivePrack: (prack: ServerTransaction) => Promise<void>
}

export function createProvisionalResponses(
  invite: ServerTransaction,
  { lifetime, negotiation }: SessionOwner,
): ProvisionalResponses {
  const hasOffer = getSdp(invite.request) !== null
  const requiresPrack = hasHeaderItem(invite.request, "require", "100rel")
  const supportsPrack = requiresPrack || hasHeaderItem(invite.request, "supported", "100rel")
  const headers = listDialogHeaders(invite)
  let rseq = randomInt(MAX_FIRST_RSEQ)
  let resolvePendingResponse: (() => void) | null = null
  let hasDeliveredSdp = false

  function sendReliably(statusCode: number, sdp: string | null): Promise<void> {
    rseq += 1
    invite.sendResponse(statusCode, {
      headers: [...headers, "Require: 100rel", `RSeq: ${rseq}`],
      sdp,
    })
    invite.repeatLastResponse(() => lifetime.endCall("signalling_lost", "No PRACK arrived"))
    return new Promise((resolve) => (resolvePendingResponse = resolve))
  }

  async function sendRinging(): Promise<void> {
    // With no offer in the INVITE, the first reliable response would have to carry ours.
    if (requiresPrack && (hasOffer || hasDeliveredSdp)) await sendReliably(180, null)
    else invite.sendResponse(180, { headers })
  }

  return {
    sendRinging,

    async sendEarlyMedia() {
      const sdp = negotiation.getLocalSdp()
      if (supportsPrack) {
        await sendReliably(183, hasDeliveredSdp ? null : sdp)
        hasDeliveredSdp = true
      } else if (hasOffer) invite.sendResponse(183, { headers, sdp })
      else await sendRinging()
    },

    hasDeliveredSdp: () => hasDeliveredSdp,

    async receivePrack(prack) {
      const resolveResponse = resolvePendingResponse
      const acknowledgedRseq = Number.parseInt(prack.request.getHeader("rack") ?? "", 10)
      if (resolveResponse === null || acknowledgedRseq !== rseq) return prack.sendResponse(481)
      resolvePendingResponse = null
      invite.stopRepeating()

      const sdp = getSdp(prack.request)
      const isNewOffer = sdp !== null && (hasOffer || hasDeliveredSdp)
      if (!isNewOffer) await negotiation.applyAnswer(sdp)
      prack.sendResponse(200, { sdp: isNewOffer ? await negotiation.describeSession(sdp) : null })
      resolveResponse()
    },
  }
}
