import {
  InviteServerTransaction,
  NonInviteServerTransaction,
  TransactionState,
} from "sip.js/lib/core/index.js"

import { createToken, formatResponse, type MessageContent } from "../messages/outgoingMessages"
import type { SipRequest } from "../messages/parseMessage"
import { createSilentLoggerFactory } from "../messages/silentLogging"
import type { Flow } from "../transport/transport.types"
import { createRetransmittingTransport } from "./retransmittingTransport"
import { createTransactionTable } from "./transactionTable"

export interface ServerTransaction {
  request: SipRequest
  flow: Flow
  /** The To tag of our responses. */
  localTag: string
  hasFinalResponse: () => boolean
  /** Does nothing after a final response. */
  sendResponse: (statusCode: number, content?: MessageContent) => void
  /** Repeats a response that needs an ACK or PRACK. A later hop may be UDP even if ours is not. */
  repeatLastResponse: (onTimeout: () => void) => void
  stopRepeating: () => void
}

export interface ServerTransactions {
  /** Returns true if `request` is a retransmission or the ACK of a failure, and so is dealt with. */
  absorbRequest: (request: SipRequest) => boolean
  createTransaction: (request: SipRequest, flow: Flow, localTag?: string) => ServerTransaction
  findCancelledInvite: (cancel: SipRequest) => ServerTransaction | undefined
  countTransactions: () => number
  close: () => void
}

interface ServerEntry extends ServerTransaction {
  absorbRequest: (request: SipRequest) => boolean
  dispose: () => void
}

export function createServerTransactions(): ServerTransactions {
  const table = createTransactionTable<ServerEntry>()
  return {
    absorbRequest(request) {
      const method = request.method === "ACK" ? "INVITE" : request.method
      return table.getEntry(getTransactionKey(request, method))?.absorbRequest(request) ?? false
    },
    createTransaction(request, flow, localTag = request.toTag || createToken()) {
      const key = getTransactionKey(request, request.method)
      const entry = startServerTransaction(request, flow, localTag, () =>
        table.scheduleRemoval(key),
      )
      table.addEntry(key, entry)
      return entry
    },
    findCancelledInvite: (cancel) => table.getEntry(getTransactionKey(cancel, "INVITE")),
    countTransactions: table.countEntries,
    close: table.close,
  }
}

/** The branch alone is not enough: two peers may choose the same one. */
function getTransactionKey(request: SipRequest, method: string): string {
  return `${request.viaBranch} ${request.callId} ${request.cseq} ${method}`
}

function startServerTransaction(
  request: SipRequest,
  flow: Flow,
  localTag: string,
  onTerminated: () => void,
): ServerEntry {
  const isInvite = request.method === "INVITE"
  const transport = createRetransmittingTransport(flow)
  const releaseFlow = flow.retain()
  let finalStatusCode: number | null = null

  const Transaction = isInvite ? InviteServerTransaction : NonInviteServerTransaction
  const transaction = new Transaction(request, transport, {
    loggerFactory: createSilentLoggerFactory(),
    onStateChange(state) {
      if (state === TransactionState.Confirmed) transport.stopRetransmission()
      if (state === TransactionState.Terminated) onTerminated()
    },
  })

  return {
    request,
    flow,
    localTag,
    hasFinalResponse: () => finalStatusCode !== null,
    sendResponse(statusCode, content) {
      if (finalStatusCode !== null) return
      if (statusCode >= 200) finalStatusCode = statusCode
      transport.stopRetransmission()
      const response = formatResponse(request, statusCode, { ...content, toTag: localTag })
      transaction.receiveResponse(statusCode, response)
      // Timer G of RFC 3261.
      if (isInvite && statusCode >= 300 && flow.transport === "udp") transport.startRetransmission()
    },
    repeatLastResponse: (onTimeout) => transport.startRetransmission({ onTimeout }),
    stopRepeating: transport.stopRetransmission,
    absorbRequest(repeatedRequest) {
      // The ACK of a 2xx belongs to the dialog, even from a peer that reuses the INVITE's branch.
      if (repeatedRequest.method === "ACK" && finalStatusCode === 200) return false
      const isTerminated = transaction.state === TransactionState.Terminated
      if (isTerminated && !isInvite) transport.resendLastMessage()
      else transaction.receiveRequest(repeatedRequest)
      return true
    },
    dispose() {
      finalStatusCode ??= 503
      transport.stopRetransmission()
      transaction.dispose()
      releaseFlow()
    },
  }
}
