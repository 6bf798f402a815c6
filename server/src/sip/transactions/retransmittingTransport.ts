import { Timers, type Transport } from "sip.js/lib/core/index.js"

import type { Flow } from "../transport/transport.types"

export const TRANSACTION_TIMEOUT_MS = 64 * Timers.T1

/** The transport of one sip.js transaction. sip.js assumes a WebSocket, so it never retransmits. */
export interface RetransmittingTransport extends Transport {
  resendLastMessage: () => void
  /** Repeats the last message at doubling intervals, for at most `TRANSACTION_TIMEOUT_MS`. */
  startRetransmission: (options?: { maxIntervalMs?: number; onTimeout?: () => void }) => void
  stopRetransmission: () => void
}

export function createRetransmittingTransport(flow: Flow): RetransmittingTransport {
  let lastMessage = ""
  let retransmissionTimer: NodeJS.Timeout | undefined
  let timeoutTimer: NodeJS.Timeout | undefined

  function resendLastMessage(): void {
    // A copy that cannot be sent is the same as one that is lost: the timeout covers both.
    flow.sendMessage(lastMessage).catch(() => undefined)
  }

  function scheduleRetransmission(intervalMs: number, maxIntervalMs: number): void {
    retransmissionTimer = setTimeout(() => {
      resendLastMessage()
      scheduleRetransmission(Math.min(intervalMs * 2, maxIntervalMs), maxIntervalMs)
    }, intervalMs)
  }

  function stopRetransmission(): void {
    clearTimeout(retransmissionTimer)
    clearTimeout(timeoutTimer)
  }

  return {
    protocol: flow.transport.toUpperCase(),
    send(message) {
      lastMessage = message
      return flow.sendMessage(message)
    },
    resendLastMessage,
    startRetransmission({ maxIntervalMs = Timers.T2, onTimeout } = {}) {
      stopRetransmission()
      scheduleRetransmission(Timers.T1, maxIntervalMs)
      timeoutTimer = setTimeout(() => {
        stopRetransmission()
        onTimeout?.()
      }, TRANSACTION_TIMEOUT_MS)
    },
    stopRetransmission,
  }
}
