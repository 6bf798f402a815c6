import { formatHost, formatSipUri, getParameter, splitAddress } from "../messages/headerValues"
import { ALLOW_HEADER, createToken } from "../messages/outgoingMessages"
import { formatStatus, type SipResponse } from "../messages/parseMessage"
import type { Trunk, TrunkStatus } from "../sip.types"
import type { SipContext } from "../sipContext.types"
import { sendAuthenticatedRequest } from "../transactions/authenticatedRequest"
import { formatContactHeader, formatTransportParameter } from "../transport/contactUri"
import type { Flow } from "../transport/transport.types"
import { describeDeliveryError } from "./trunkProbe"
import { sendToTrunk } from "./trunkRequest"

const REQUESTED_EXPIRY_SEC = 300
const MAX_EXPIRY_SEC = 24 * 60 * 60
const RETRY_DELAY_SEC = 30
/** Carriers block an address that keeps sending a wrong password. */
const REFUSED_RETRY_DELAY_SEC = 300
const REFUSED_STATUS_CODES = [401, 403, 407]

export interface Registration {
  /** Registers or refreshes. `nextDelaySec` is when to call again. */
  register: () => Promise<{ status: TrunkStatus; nextDelaySec: number }>
  /** Whether the connection on which the registrar reaches us has closed since. */
  hasLostFlow: () => boolean
  unregister: () => Promise<void>
}

export function createRegistration(context: SipContext, trunk: Trunk): Registration {
  // Some carriers issue usernames in the form user@domain.
  const [user = null] = trunk.username?.split("@") ?? []
  const addressOfRecord = formatSipUri(user, formatHost(trunk.host))
  const callId = createToken()
  const fromTag = createToken()
  let cseq = 0
  let requestedExpirySec = REQUESTED_EXPIRY_SEC
  let lastFlow: Flow | null = null
  let isRegistered = false

  function sendRegister(expirySec: number): Promise<SipResponse> {
    return sendToTrunk(context, trunk, (attempt) => {
      const { flow, uriHost } = attempt
      lastFlow = flow
      return sendAuthenticatedRequest(
        context.clientTransactions,
        () => ({
          method: "REGISTER",
          requestUri: formatSipUri(null, uriHost) + formatTransportParameter(flow.transport),
          from: { uri: addressOfRecord, tag: fromTag },
          to: { uri: addressOfRecord },
          callId,
          cseq: ++cseq,
          headers: [formatContactHeader(flow, user), `Expires: ${expirySec}`, ALLOW_HEADER],
        }),
        { ...attempt, credentials: trunk },
      )
    })
  }

  async function negotiateExpiry(): Promise<SipResponse> {
    const response = await sendRegister(requestedExpirySec)
    const minExpirySec = parseExpiry(response.getHeader("min-expires"))
    if (response.statusCode !== 423 || minExpirySec === null) return response
    requestedExpirySec = minExpirySec
    return sendRegister(requestedExpirySec)
  }

  /** A registrar lists every contact of the account, and may have rewritten ours for NAT. */
  function getGrantedExpirySec(response: SipResponse): number {
    const contacts = response.getHeaders("contact").map(splitAddress)
    const ownContact = contacts.find(({ uri }) => lastFlow && uri.includes(lastFlow.sentBy))
    const { parameters = "" } = ownContact ?? contacts.at(-1) ?? {}
    const expiry = getParameter(parameters, "expires") ?? response.getHeader("expires")
    return parseExpiry(expiry) ?? requestedExpirySec
  }

  return {
    async register() {
      isRegistered = false
      try {
        const response = await negotiateExpiry()
        if (response.statusCode >= 300) return describeRefusal(response)
        isRegistered = true
        const nextDelaySec = getGrantedExpirySec(response) / 2
        return { status: { status: "up", reason: null }, nextDelaySec }
      } catch (error) {
        return { status: describeDeliveryError(error), nextDelaySec: RETRY_DELAY_SEC }
      }
    },
    hasLostFlow: () => isRegistered && lastFlow?.isOpen() === false,
    async unregister() {
      if (isRegistered) await sendRegister(0)
    },
  }
}

function describeRefusal(response: SipResponse): { status: TrunkStatus; nextDelaySec: number } {
  const isCredentialRefusal = REFUSED_STATUS_CODES.includes(response.statusCode)
  const subject = isCredentialRefusal ? "the username or password" : "the registration"
  return {
    status: {
      status: "down",
      reason: `The carrier refused ${subject} (${formatStatus(response)}).`,
    },
    nextDelaySec: isCredentialRefusal ? REFUSED_RETRY_DELAY_SEC : RETRY_DELAY_SEC,
  }
}

function parseExpiry(text: string | undefined): number | null {
  const seconds = Number.parseInt(text ?? "", 10)
  return seconds > 0 ? Math.min(seconds, MAX_EXPIRY_SEC) : null
}
