import { DeliveryError } from "../deliveryError"
import { formatSipUri } from "../messages/headerValues"
import { createToken, OutgoingRequest } from "../messages/outgoingMessages"
import { formatStatus, type SipResponse } from "../messages/parseMessage"
import type { Trunk, TrunkStatus } from "../sip.types"
import type { SipContext } from "../sipContext.types"
import { formatContactHeader, formatTransportParameter } from "../transport/contactUri"
import { sendToTrunk, type TrunkAttempt } from "./trunkRequest"

/** Any response but 503 means up: many carriers refuse OPTIONS while they carry calls. */
export async function probeTrunk(context: SipContext, trunk: Trunk): Promise<TrunkStatus> {
  function sendOptions(attempt: TrunkAttempt): Promise<SipResponse> {
    const { flow, uriHost } = attempt
    const trunkUri = formatSipUri(null, uriHost)
    const fields = {
      method: "OPTIONS",
      requestUri: trunkUri + formatTransportParameter(flow.transport),
      from: { uri: formatSipUri(trunk.username ?? "jackfield", flow.sentBy), tag: createToken() },
      to: { uri: trunkUri },
      callId: createToken(),
      cseq: 1,
      headers: [formatContactHeader(flow), "Accept: application/sdp"],
    }
    return context.clientTransactions.sendRequest(new OutgoingRequest(fields, flow.sentBy), attempt)
  }

  try {
    const response = await sendToTrunk(context, trunk, sendOptions)
    return response.statusCode === 503
      ? { status: "down", reason: `The carrier is not taking calls (${formatStatus(response)}).` }
      : { status: "up", reason: null }
  } catch (error) {
    return describeDeliveryError(error)
  }
}

/** Rethrows any other error. */
export function describeDeliveryError(error: unknown): TrunkStatus {
  if (error instanceof DeliveryError) return { status: "down", reason: error.message }
  throw error
}
