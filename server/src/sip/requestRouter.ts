import { runInBackground } from "../observability/backgroundTask"
import { getHeaderUri, listHeaderItems } from "./messages/headerValues"
import {
  ALLOW_HEADER,
  ALLOWED_METHODS,
  formatResponse,
  SUPPORTED_EXTENSIONS,
} from "./messages/outgoingMessages"
import type { SipRequest } from "./messages/parseMessage"
import { formatDialogId } from "./sessions/dialog"
import { createIncomingCall, type IncomingCallControl } from "./sessions/incomingCall"
import type { Session } from "./sessions/session"
import { isSessionIntervalTooSmall, MIN_SESSION_INTERVAL_SEC } from "./sessions/sessionTimer"
import type { SipEndpointOptions } from "./sip.types"
import type { SipContext } from "./sipContext.types"
import { MAX_SERVER_TRANSACTIONS } from "./sipLimits"
import type { ServerTransactions } from "./transactions/serverTransactions"
import type { Flow } from "./transport/transport.types"
import { getCallSource } from "./trunks/callSource"

interface RequestRouterOptions extends Pick<
  SipEndpointOptions,
  "trustedProxies" | "onIncomingCall"
> {
  serverTransactions: ServerTransactions
  isAcceptingCalls: () => boolean
}

/** A response that needs no transaction, so that an unknown sender's request costs no memory. */
interface StatelessResponse {
  statusCode: number
  headers?: string[]
}

/** Returns the function that hands each request to its transaction, its dialog or a new call. */
export function createRequestRouter(
  context: SipContext,
  options: RequestRouterOptions,
): (request: SipRequest, flow: Flow) => void {
  const { serverTransactions, isAcceptingCalls, onIncomingCall, trustedProxies = [] } = options
  const incomingCalls = new Map<string, IncomingCallControl>()

  function findSession(request: SipRequest, flow: Flow): Session | undefined {
    const dialogId = formatDialogId(request.callId, request.toTag, request.fromTag)
    const session = context.sessions.get(dialogId)
    return session && isAsSecure(flow, session.dialog.flow) ? session : undefined
  }

  function routeCancel(cancel: SipRequest, flow: Flow): StatelessResponse | undefined {
    const invite = serverTransactions.findCancelledInvite(cancel)
    if (!invite || !isAsSecure(flow, invite.flow)) return { statusCode: 481 }
    serverTransactions.createTransaction(cancel, flow, invite.localTag).sendResponse(200)
    if (!invite.hasFinalResponse()) incomingCalls.get(getCallKey(cancel))?.endCall("remote_hangup")
  }

  function routeDialogRequest(request: SipRequest, flow: Flow): StatelessResponse | undefined {
    const session = findSession(request, flow)
    if (!session) return { statusCode: 481 }
    const transaction = serverTransactions.createTransaction(request, flow)
    context.tasks.runTask(`Handling ${request.method}`, () => session.receiveRequest(transaction))
  }

  function routeNewInvite(request: SipRequest, flow: Flow): StatelessResponse | undefined {
    const key = getCallKey(request)
    if (!getHeaderUri(request, "contact") || !request.fromTag) return { statusCode: 400 }
    // The same INVITE by a second path (RFC 3261 section 8.2.2.2).
    if (incomingCalls.has(key)) return { statusCode: 482 }
    if (serverTransactions.countTransactions() >= MAX_SERVER_TRANSACTIONS)
      return { statusCode: 503 }

    const invite = serverTransactions.createTransaction(request, flow)
    invite.sendResponse(100)
    const control = createIncomingCall(
      context,
      invite,
      getCallSource(request, flow, trustedProxies),
    )
    incomingCalls.set(key, control)
    void control.call.ended.then(() => incomingCalls.delete(key))
    runInBackground(context.logger, "Handling an incoming call", async () => {
      try {
        await onIncomingCall(control.call)
      } catch (error) {
        control.endCall("failed")
        throw error
      }
    })
  }

  function routeRequest(request: SipRequest, flow: Flow): StatelessResponse | undefined {
    const { method } = request
    if (method === "CANCEL") return routeCancel(request, flow)
    const refusal = checkCapabilities(request)
    if (refusal) return refusal
    const needsDialog = method !== "INVITE" && method !== "OPTIONS"
    if (request.toTag || needsDialog) return routeDialogRequest(request, flow)
    if (!isAcceptingCalls()) return { statusCode: 503 }
    if (method === "INVITE") return routeNewInvite(request, flow)
    return { statusCode: 200, headers: [ALLOW_HEADER, "Accept: application/sdp"] }
  }

  return (request, flow) => {
    if (serverTransactions.absorbRequest(request)) return
    if (request.method === "ACK") return findSession(request, flow)?.receiveAck(request)
    const response = routeRequest(request, flow)
    if (!response) return
    context.tasks.runTask("Sending a SIP response", () =>
      flow.sendMessage(formatResponse(request, response.statusCode, response)),
    )
  }
}

function checkCapabilities(request: SipRequest): StatelessResponse | undefined {
  if (!ALLOWED_METHODS.includes(request.method)) return { statusCode: 405, headers: [ALLOW_HEADER] }
  const unsupported = listHeaderItems(request, "require").filter(
    (extension) => !SUPPORTED_EXTENSIONS.includes(extension.toLowerCase()),
  )
  if (unsupported.length > 0)
    return { statusCode: 420, headers: [`Unsupported: ${unsupported.join(", ")}`] }
  if (isSessionIntervalTooSmall(request))
    return { statusCode: 422, headers: [`Min-SE: ${MIN_SESSION_INTERVAL_SEC}`] }
}

function getCallKey({ callId, fromTag, cseq }: SipRequest): string {
  return `${callId} ${fromTag} ${cseq}`
}

/** A call that began over TLS takes no requests over plain SIP. */
function isAsSecure(flow: Flow, initialFlow: Flow): boolean {
  return initialFlow.transport !== "tls" || flow.transport === "tls"
}
