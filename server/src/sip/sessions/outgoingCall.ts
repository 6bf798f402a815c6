import { DeliveryError } from "../deliveryError"
import { formatHost, formatSipUri } from "../messages/headerValues"
import { ALLOW_HEADER, createToken, type RequestFields } from "../messages/outgoingMessages"
import { formatStatus, type SipResponse } from "../messages/parseMessage"
import type { OutgoingCallOptions, SipCall, SipCallEndCause } from "../sip.types"
import type { SipContext } from "../sipContext.types"
import { formatContactHeader, formatTransportParameter } from "../transport/contactUri"
import { sendToTrunk, type TrunkAttempt } from "../trunks/trunkRequest"
import { createCallLifetime } from "./callLifetime"
import { type CallProgress, runInviteAttempt } from "./inviteAttempt"
import { createSdpNegotiation } from "./sdpNegotiation"

const ANONYMOUS_URI = "sip:anonymous@anonymous.invalid"

const FAILURE_CAUSES: [SipCallEndCause, number[]][] = [
  ["busy", [486, 600]],
  ["no_answer", [408, 480, 487]],
  ["declined", [603, 607, 608]],
  ["unknown_number", [404, 410, 484, 485, 604]],
  ["forbidden", [401, 402, 403, 407]],
  ["incompatible_media", [415, 488, 606]],
  ["trunk_unavailable", [502, 503, 504]],
]

export function placeCall(context: SipContext, options: OutgoingCallOptions): SipCall {
  const { trunk } = options
  const identity = { callId: createToken(), fromTag: createToken() }
  const lifetime = createCallLifetime(identity.callId)
  const negotiation = createSdpNegotiation(lifetime, context.logger)
  negotiation.setMedia(options.media)
  const reportedProgress = new Set<CallProgress>()
  let cseq = 0

  function reportProgress(progress: CallProgress): void {
    if (lifetime.signal.aborted || reportedProgress.has(progress)) return
    reportedProgress.add(progress)
    options[progress]?.()
  }

  function sendInvite(attempt: TrunkAttempt): Promise<SipResponse> {
    return runInviteAttempt(context, attempt, {
      trunk,
      invite: describeInvite(options, identity, attempt),
      lifetime,
      negotiation,
      takeNextCseq: () => ++cseq,
      reportProgress,
    })
  }

  context.tasks.runTask("Placing a call", async () => {
    try {
      const response = await sendToTrunk(context, trunk, sendInvite, lifetime.signal)
      if (response.statusCode >= 300)
        lifetime.endCall(getFailureCause(response), formatStatus(response))
    } catch (error) {
      const cause = error instanceof DeliveryError ? "trunk_unavailable" : "failed"
      lifetime.endCall(cause, (error as Error).message)
      throw error
    }
  })
  return lifetime.call
}

function describeInvite(
  { trunk, callingUser, calledUser, media }: OutgoingCallOptions,
  { callId, fromTag }: { callId: string; fromTag: string },
  { flow, uriHost }: TrunkAttempt,
): Omit<RequestFields, "cseq"> {
  const calledUri = formatNumberUri(calledUser, uriHost)
  const callingUri = callingUser && formatNumberUri(callingUser, formatHost(trunk.host))
  return {
    method: "INVITE",
    requestUri: calledUri + formatTransportParameter(flow.transport),
    from: { uri: callingUri || ANONYMOUS_URI, tag: fromTag },
    to: { uri: calledUri },
    callId,
    headers: [
      formatContactHeader(flow, callingUser),
      callingUri ? `P-Asserted-Identity: <${callingUri}>` : "Privacy: id",
      ALLOW_HEADER,
    ],
    sdp: media.localSdp,
  }
}

function formatNumberUri(user: string, host: string): string {
  return formatSipUri(user, host) + (/^\+\d+$/.test(user) ? ";user=phone" : "")
}

function getFailureCause({ statusCode }: SipResponse): SipCallEndCause {
  return FAILURE_CAUSES.find(([, statusCodes]) => statusCodes.includes(statusCode))?.[0] ?? "failed"
}
