import { getHeaderUri, splitAddress } from "../messages/headerValues"
import {
  type MessageContent,
  OutgoingRequest,
  type RequestFields,
} from "../messages/outgoingMessages"
import type { SipRequest, SipResponse } from "../messages/parseMessage"
import type { Trunk } from "../sip.types"
import type { SipContext } from "../sipContext.types"
import { sendAuthenticatedRequest } from "../transactions/authenticatedRequest"
import type { ServerTransaction } from "../transactions/serverTransactions"
import type { Flow } from "../transport/transport.types"
import { openNextHopFlow } from "./nextHop"

/**
 * The state of RFC 3261 section 12. sip.js's own dialog is tied to a user agent with one transport
 * and one address of record, and refuses UPDATE.
 */
export interface Dialog {
  callId: string
  local: { uri: string; tag: string }
  remote: { uri: string; tag: string }
  remoteTarget: string
  routeSet: string[]
  localCseq: number
  remoteCseq: number | null
  /** The flow that carried the INVITE. */
  flow: Flow
  trunk?: Trunk
}

export function formatDialogId(callId: string, localTag: string, remoteTag: string): string {
  return `${callId} ${localTag} ${remoteTag}`
}

export function createCalleeDialog({ request, flow, localTag }: ServerTransaction): Dialog {
  return {
    callId: request.callId,
    local: { uri: getHeaderUri(request, "to"), tag: localTag },
    remote: { uri: getHeaderUri(request, "from"), tag: request.fromTag },
    remoteTarget: getHeaderUri(request, "contact"),
    routeSet: request.getHeaders("record-route"),
    localCseq: 0,
    remoteCseq: request.cseq,
    flow,
  }
}

export function createCallerDialog(
  invite: Omit<RequestFields, "cseq">,
  response: SipResponse,
  flow: Flow,
  trunk: Trunk,
): Dialog {
  return {
    callId: invite.callId,
    local: invite.from,
    remote: { uri: invite.to.uri, tag: response.toTag },
    remoteTarget: getHeaderUri(response, "contact") || invite.requestUri,
    routeSet: response.getHeaders("record-route").reverse(),
    localCseq: response.cseq,
    remoteCseq: null,
    flow,
    trunk,
  }
}

export function refreshRemoteTarget(dialog: Dialog, message: SipRequest | SipResponse): void {
  dialog.remoteTarget = getHeaderUri(message, "contact") || dialog.remoteTarget
}

/** Whether a response within a dialog shows that the peer has lost it (RFC 3261 section 12.2.1.2). */
export function isDialogLost({ statusCode }: SipResponse): boolean {
  return statusCode === 408 || statusCode === 481
}

/** Resolves with the final response. The 2xx of a re-INVITE is acknowledged here. */
export async function sendDialogRequest(
  context: SipContext,
  dialog: Dialog,
  method: string,
  { signal, ...content }: MessageContent & { signal?: AbortSignal } = {},
): Promise<SipResponse> {
  return sendAuthenticatedRequest(
    context.clientTransactions,
    () => ({ ...createRequestFields(dialog, method, ++dialog.localCseq), ...content }),
    {
      flow: await openDialogFlow(context, dialog),
      credentials: dialog.trunk,
      signal,
      onResponse({ statusCode, cseq }) {
        const isSuccess = statusCode >= 200 && statusCode < 300
        if (isSuccess && method === "INVITE") sendAck(context, dialog, cseq)
      },
    },
  )
}

export function sendAck(context: SipContext, dialog: Dialog, inviteCseq: number): void {
  context.tasks.runTask("Sending ACK", async () => {
    const flow = await openDialogFlow(context, dialog)
    const ack = new OutgoingRequest(createRequestFields(dialog, "ACK", inviteCseq), flow.sentBy)
    ack.setViaHeader(ack.branch, flow.transport.toUpperCase())
    await flow.sendMessage(ack.toString())
  })
}

function createRequestFields(dialog: Dialog, method: string, cseq: number): RequestFields {
  const { callId, local, remote, remoteTarget, routeSet } = dialog
  return { method, requestUri: remoteTarget, from: local, to: remote, callId, cseq, routeSet }
}

function openDialogFlow(context: SipContext, dialog: Dialog): Promise<Flow> {
  const [firstRoute] = dialog.routeSet
  const uri = firstRoute ? splitAddress(firstRoute).uri : dialog.remoteTarget
  return openNextHopFlow(context, uri, dialog.flow, dialog.trunk)
}
