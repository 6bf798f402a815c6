import { hasHeaderItem } from "../messages/headerValues"
import { getSdp } from "../messages/messageBody"
import type { RequestFields } from "../messages/outgoingMessages"
import type { SipResponse } from "../messages/parseMessage"
import type { Trunk } from "../sip.types"
import type { SipContext } from "../sipContext.types"
import { sendAuthenticatedRequest } from "../transactions/authenticatedRequest"
import type { TrunkAttempt } from "../trunks/trunkRequest"
import { createCallerDialog, sendAck, sendDialogRequest } from "./dialog"
import { Session, type SessionOwner } from "./session"

/** A forking proxy makes one dialog for each phone that it rings. */
const MAX_FORKS = 32

export type CallProgress = "onRinging" | "onEarlyMedia" | "onAnswered"

export interface InviteAttemptOptions extends SessionOwner {
  trunk: Trunk
  invite: Omit<RequestFields, "cseq">
  takeNextCseq: () => number
  reportProgress: (progress: CallProgress) => void
}

interface Fork {
  session: Session
  /** The last SDP in its responses. After a reliable 183, the 200 need not repeat it. */
  answer: string | null
  lastRseq: number | null
  isConfirmed: boolean
}

/** Sends the INVITE to one address of the trunk, and resolves with the final response. */
export async function runInviteAttempt(
  context: SipContext,
  { flow, signal, onResponse }: TrunkAttempt,
  options: InviteAttemptOptions,
): Promise<SipResponse> {
  const { trunk, invite, lifetime, negotiation, reportProgress } = options
  const forks = new Map<string, Fork>()
  let answeredFork: Fork | null = null

  function getFork(response: SipResponse): Fork {
    const fork = forks.get(response.toTag) ?? {
      session: new Session(context, createCallerDialog(invite, response, flow, trunk), options),
      answer: null,
      lastRseq: null,
      isConfirmed: false,
    }
    forks.set(response.toTag, fork)
    return fork
  }

  async function handleProvisionalResponse(response: SipResponse): Promise<void> {
    if (signal.aborted || (forks.size >= MAX_FORKS && !forks.has(response.toTag))) return
    const fork = getFork(response)
    const isReliable = hasHeaderItem(response, "require", "100rel")
    if (isReliable && !acknowledgeReliableResponse(context, fork, response)) return

    const answer = getSdp(response)
    fork.answer = answer ?? fork.answer
    await negotiation.applyAnswer(answer)
    if (answer === null || response.statusCode === 180) reportProgress("onRinging")
    if (answer !== null) reportProgress("onEarlyMedia")
  }

  async function handleSuccessResponse(response: SipResponse): Promise<void> {
    const fork = getFork(response)
    const isRetransmission = fork.isConfirmed
    if (!isRetransmission) fork.session.confirmAsCaller(response)
    fork.isConfirmed = true
    sendAck(context, fork.session.dialog, response.cseq)
    if (isRetransmission) return
    // Our CANCEL crossed this 200, or a second phone answered too.
    if (signal.aborted || answeredFork !== null) return fork.session.close()

    answeredFork = fork
    const answer = getSdp(response) ?? fork.answer
    if (answer === null) return lifetime.endCall("incompatible_media", "The 200 has no SDP")
    await negotiation.applyAnswer(answer)
    reportProgress("onAnswered")
  }

  function handleResponse(response: SipResponse): void {
    onResponse(response)
    const { statusCode } = response
    if (statusCode === 100 || statusCode >= 300) return
    context.tasks.runTask(`Handling a ${statusCode} response`, () =>
      statusCode < 200 ? handleProvisionalResponse(response) : handleSuccessResponse(response),
    )
  }

  signal.addEventListener("abort", () => forks.forEach((fork) => fork.session.close()))
  try {
    return await sendAuthenticatedRequest(
      context.clientTransactions,
      () => ({ ...invite, cseq: options.takeNextCseq() }),
      { flow, signal, credentials: trunk, onResponse: handleResponse },
    )
  } finally {
    for (const fork of forks.values()) if (fork !== answeredFork) fork.session.close()
  }
}

/** Sends PRACK (RFC 3262). Returns false for a response that is repeated or out of order. */
function acknowledgeReliableResponse(
  context: SipContext,
  fork: Fork,
  response: SipResponse,
): boolean {
  const rseq = Number(response.getHeader("rseq"))
  if (!Number.isInteger(rseq) || (fork.lastRseq !== null && rseq !== fork.lastRseq + 1))
    return false
  fork.lastRseq = rseq
  const headers = [`RAck: ${rseq} ${response.cseq} INVITE`]
  context.tasks.runTask("Sending PRACK", () =>
    sendDialogRequest(context, fork.session.dialog, "PRACK", { headers }),
  )
  return true
}
