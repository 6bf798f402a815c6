import {
  InviteClientTransaction,
  NonInviteClientTransaction,
  TransactionState,
} from "sip.js/lib/core/index.js"

import { DeliveryError } from "../deliveryError"
import { formatHost } from "../messages/headerValues"
import type { OutgoingRequest } from "../messages/outgoingMessages"
import type { SipResponse } from "../messages/parseMessage"
import { createSilentLoggerFactory } from "../messages/silentLogging"
import type { Flow } from "../transport/transport.types"
import { createRetransmittingTransport } from "./retransmittingTransport"
import { createTransactionTable } from "./transactionTable"

export interface SendOptions {
  flow: Flow
  /** Takes every response. For an INVITE that includes each copy of a 2xx, which needs an ACK. */
  onResponse?: (response: SipResponse) => void
  /** Stops retransmission. An INVITE is cancelled as soon as the peer has shown that it arrived. */
  signal?: AbortSignal
}

export interface ClientTransactions {
  /** Resolves with the final response, or rejects with a `DeliveryError`. */
  sendRequest: (request: OutgoingRequest, options: SendOptions) => Promise<SipResponse>
  receiveResponse: (response: SipResponse) => void
  countTransactions: () => number
  close: () => void
}

interface ClientEntry {
  receiveResponse: (response: SipResponse) => void
  dispose: () => void
}

interface ClientEntryEvents {
  onFinalResponse: (response: SipResponse) => void
  onFailure: (error: DeliveryError) => void
  onReadyToCancel: () => void
  onTerminated: () => void
}

export function createClientTransactions(): ClientTransactions {
  const table = createTransactionTable<ClientEntry>()
  let isClosed = false

  function sendRequest(request: OutgoingRequest, options: SendOptions): Promise<SipResponse> {
    if (isClosed || options.signal?.aborted)
      return Promise.reject(new DeliveryError("The request was abandoned before it was sent."))

    const key = `${request.branch} ${request.method}`
    return new Promise((resolve, reject) => {
      const entry = startClientTransaction(request, options, {
        onFinalResponse: resolve,
        onFailure: reject,
        onReadyToCancel() {
          // The INVITE's own response, or its removal, reports the outcome.
          sendRequest(request.createCancel(), { flow: options.flow }).catch(() => undefined)
          table.scheduleRemoval(key)
        },
        onTerminated: () => table.scheduleRemoval(key),
      })
      table.addEntry(key, entry)
    })
  }

  return {
    sendRequest,
    receiveResponse: (response) =>
      table.getEntry(`${response.viaBranch} ${response.method}`)?.receiveResponse(response),
    countTransactions: table.countEntries,
    close() {
      isClosed = true
      table.close()
    },
  }
}

function startClientTransaction(
  request: OutgoingRequest,
  { flow, onResponse, signal }: SendOptions,
  events: ClientEntryEvents,
): ClientEntry {
  const isInvite = request.method === "INVITE"
  const transport = createRetransmittingTransport(flow)
  const releaseFlow = flow.retain()
  let hasAcknowledgedFailure = false

  function reportTimeout(): void {
    events.onFailure(new DeliveryError(`${formatHost(flow.address, flow.port)} did not answer.`))
  }

  function abandonRequest(): void {
    transport.stopRetransmission()
    if (isInvite && transaction.state === TransactionState.Proceeding) events.onReadyToCancel()
  }

  function handleStateChange(state: TransactionState): void {
    const isProceeding = state === TransactionState.Proceeding
    if (isInvite || !isProceeding) transport.stopRetransmission()
    if (!isProceeding) signal?.removeEventListener("abort", abandonRequest)
    if (signal?.aborted) abandonRequest()
    if (state === TransactionState.Terminated) events.onTerminated()
  }

  const Transaction = isInvite ? InviteClientTransaction : NonInviteClientTransaction
  const transaction = new Transaction(request, transport, {
    loggerFactory: createSilentLoggerFactory(),
    onStateChange: handleStateChange,
    onRequestTimeout: reportTimeout,
    onTransportError: (error) => events.onFailure(new DeliveryError(error.message)),
    receiveResponse(message) {
      const response = message as SipResponse
      hasAcknowledgedFailure = isInvite && response.statusCode >= 300
      onResponse?.(response)
      if (response.statusCode >= 200) events.onFinalResponse(response)
    },
  })

  // Timers A and E of RFC 3261.
  if (flow.transport === "udp")
    transport.startRetransmission(isInvite ? { maxIntervalMs: Infinity } : {})
  signal?.addEventListener("abort", abandonRequest)

  return {
    receiveResponse(response) {
      const isSuccess = response.statusCode >= 200 && response.statusCode < 300
      // sip.js would send the ACK to where the INVITE went, not along the dialog's route.
      if (isSuccess && transaction.state === TransactionState.Accepted) onResponse?.(response)
      else if (hasAcknowledgedFailure && response.statusCode >= 300) transport.resendLastMessage()
      else transaction.receiveResponse(response)
    },
    dispose() {
      signal?.removeEventListener("abort", abandonRequest)
      transport.stopRetransmission()
      transaction.dispose()
      releaseFlow()
      reportTimeout()
    },
  }
}
