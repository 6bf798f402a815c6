import { hasHeaderItem } from "../messages/headerValues"
import { getSdp } from "../messages/messageBody"
import { ALLOW_HEADER } from "../messages/outgoingMessages"
import type { SipRequest, SipResponse } from "../messages/parseMessage"
import type { SipContext } from "../sipContext.types"
import type { ServerTransaction } from "../transactions/serverTransactions"
import { formatContactHeader } from "../transport/contactUri"
import type { CallLifetime } from "./callLifetime"
import {
  type Dialog,
  formatDialogId,
  isDialogLost,
  refreshRemoteTarget,
  sendDialogRequest,
} from "./dialog"
import type { SdpNegotiation } from "./sdpNegotiation"
import { createSessionTimer, type SessionTimer } from "./sessionTimer"

export interface SessionOwner {
  lifetime: CallLifetime
  negotiation: SdpNegotiation
  receivePrack?: (transaction: ServerTransaction) => Promise<void>
}

interface PendingAck {
  transaction: ServerTransaction
  carriesAnswer: boolean
  settle: () => void
}

/**
 * One dialog of a call, in either direction, from its first response to its BYE. It is listed in
 * `context.sessions` for that long.
 */
export class Session {
  private readonly id: string
  private readonly sessionTimer: SessionTimer
  private readonly releaseFlow: () => void
  private state: "early" | "confirmed" | "closing" = "early"
  private offerInProgress: "local" | "remote" | null = null
  private pendingAck: PendingAck | null = null
  private acknowledgement = Promise.resolve()
  private canPeerUpdate = false

  constructor(
    private readonly context: SipContext,
    readonly dialog: Dialog,
    private readonly owner: SessionOwner,
  ) {
    this.id = formatDialogId(dialog.callId, dialog.local.tag, dialog.remote.tag)
    this.releaseFlow = dialog.flow.retain()
    this.sessionTimer = createSessionTimer({
      sendRefresh: (headers) => this.sendRefresh(headers),
      onExpired: (detail) => owner.lifetime.endCall("signalling_lost", detail),
    })
    owner.lifetime.addProbeHandler(() => this.sendProbe())
    context.sessions.set(this.id, this)
  }

  /** Takes the 2xx to our INVITE. */
  confirmAsCaller(response: SipResponse): void {
    this.state = "confirmed"
    this.canPeerUpdate = hasHeaderItem(response, "allow", "UPDATE")
    this.dialog.routeSet = response.getHeaders("record-route").reverse()
    refreshRemoteTarget(this.dialog, response)
    this.sessionTimer.applyResponse(response)
  }

  /** Sends the 200 to the peer's INVITE. */
  confirmAsCallee(transaction: ServerTransaction, sdp: string | null): void {
    this.state = "confirmed"
    this.canPeerUpdate = hasHeaderItem(transaction.request, "allow", "UPDATE")
    this.acceptRequest(transaction, sdp)
  }

  receiveAck(ack: SipRequest): void {
    if (ack.cseq !== this.pendingAck?.transaction.request.cseq) return
    const { carriesAnswer, settle } = this.pendingAck
    settle()
    if (!carriesAnswer) return
    const answer = getSdp(ack)
    if (answer === null) this.owner.lifetime.endCall("incompatible_media", "The ACK has no SDP")
    else void this.owner.negotiation.applyAnswer(answer)
  }

  async receiveRequest(transaction: ServerTransaction): Promise<void> {
    const { method, cseq } = transaction.request
    if (cseq <= (this.dialog.remoteCseq ?? -1)) return transaction.sendResponse(500)
    this.dialog.remoteCseq = cseq

    if (method === "BYE") return this.receiveBye(transaction)
    if (this.state === "closing") return transaction.sendResponse(481)
    if (method === "INVITE" || method === "UPDATE") return this.receiveModification(transaction)
    if (method === "PRACK" && this.owner.receivePrack) return this.owner.receivePrack(transaction)
    // Carriers send OPTIONS and INFO to check that a call still exists.
    transaction.sendResponse(200)
  }

  /** Sends BYE if the dialog is confirmed. */
  close(): void {
    if (this.state === "early") return this.dispose()
    if (this.state === "closing") return
    this.state = "closing"
    this.sessionTimer.stop()
    this.context.tasks.runTask("Sending BYE", async () => {
      // RFC 3261 section 15: a BYE must not overtake our 200.
      await this.acknowledgement
      await sendDialogRequest(this.context, this.dialog, "BYE").finally(() => this.dispose())
    })
  }

  private dispose(): void {
    this.state = "closing"
    this.sessionTimer.stop()
    this.pendingAck?.settle()
    this.releaseFlow()
    this.context.sessions.delete(this.id)
  }

  private receiveBye(transaction: ServerTransaction): void {
    transaction.sendResponse(200)
    const wasClosing = this.state === "closing"
    this.dispose()
    if (!wasClosing) this.owner.lifetime.endCall("remote_hangup")
  }

  private async receiveModification(transaction: ServerTransaction): Promise<void> {
    const { request, sendResponse } = transaction
    const offer = getSdp(request)
    if (request.method === "UPDATE" && offer === null) return this.acceptRequest(transaction, null)
    if (this.offerInProgress === "local" || this.pendingAck?.carriesAnswer) return sendResponse(491)
    const overlapsFirstInvite = request.method === "INVITE" && this.state === "early"
    if (this.offerInProgress === "remote" || overlapsFirstInvite)
      return sendResponse(500, { headers: ["Retry-After: 1"] })

    this.offerInProgress = "remote"
    const sdp = await this.owner.negotiation.describeSession(offer)
    this.offerInProgress = null
    if (this.state === "closing") sendResponse(487)
    else if (sdp === null) sendResponse(488)
    else this.acceptRequest(transaction, sdp)
  }

  private acceptRequest(transaction: ServerTransaction, sdp: string | null): void {
    const { request } = transaction
    refreshRemoteTarget(this.dialog, request)
    const timerHeaders = this.state === "confirmed" ? this.sessionTimer.applyRequest(request) : []
    const headers = [...listDialogHeaders(transaction), ...timerHeaders]
    transaction.sendResponse(200, { headers, sdp })
    if (request.method === "INVITE")
      this.expectAck(transaction, sdp !== null && getSdp(request) === null)
  }

  private expectAck(transaction: ServerTransaction, carriesAnswer: boolean): void {
    // A new INVITE shows that the peer has our previous 200, even if its ACK was lost.
    this.pendingAck?.settle()
    this.acknowledgement = new Promise((resolve) => {
      const settle = (): void => {
        transaction.stopRepeating()
        this.pendingAck = null
        resolve()
      }
      this.pendingAck = { transaction, carriesAnswer, settle }
      transaction.repeatLastResponse(() => {
        settle()
        this.owner.lifetime.endCall("signalling_lost", "No ACK arrived")
      })
    })
  }

  /** A refusal of OPTIONS still shows that the peer is alive. */
  private async sendProbe(): Promise<boolean> {
    if (this.state !== "confirmed") return true
    const response = await sendDialogRequest(this.context, this.dialog, "OPTIONS").catch(() => null)
    return response !== null && !isDialogLost(response)
  }

  private async sendRefresh(timerHeaders: string[]): Promise<SipResponse> {
    const { context, dialog, owner } = this
    const headers = [formatContactHeader(dialog.flow), ...timerHeaders]
    if (this.canPeerUpdate) return sendDialogRequest(context, dialog, "UPDATE", { headers })

    this.offerInProgress = "local"
    const sdp = owner.negotiation.getLocalSdp()
    const { signal } = owner.lifetime
    const response = await sendDialogRequest(context, dialog, "INVITE", { headers, sdp, signal })
    this.offerInProgress = null
    if (response.statusCode < 300) {
      refreshRemoteTarget(dialog, response)
      await owner.negotiation.applyAnswer(getSdp(response))
    }
    return response
  }
}

/** The headers of a response that creates or refreshes a dialog. */
export function listDialogHeaders({ request, flow }: ServerTransaction): string[] {
  const recordRoutes = request.getHeaders("record-route").map((route) => `Record-Route: ${route}`)
  return [...recordRoutes, formatContactHeader(flow), ALLOW_HEADER]
}
