import { randomInt } from "node:crypto"

import { getParameter, hasHeaderItem } from "../messages/headerValues"
import { formatStatus, type SipRequest, type SipResponse } from "../messages/parseMessage"
import { isDialogLost } from "./dialog"

export const MIN_SESSION_INTERVAL_SEC = 90
const MAX_SESSION_INTERVAL_SEC = 24 * 60 * 60
const MAX_EXPIRY_MARGIN_SEC = 32
const GLARE_RETRY_RANGE_MS = [2100, 4000] as const

interface SessionTimerHandlers {
  sendRefresh: (headers: string[]) => Promise<SipResponse>
  onExpired: (detail: string) => void
}

/** RFC 4028. We never ask for a session timer, and take either role when the peer does. */
export interface SessionTimer {
  /** Restarts the timer for an INVITE or UPDATE that we accept, and returns headers for the 200. */
  applyRequest: (request: SipRequest) => string[]
  /** Restarts the timer for the 2xx to our INVITE or UPDATE. */
  applyResponse: (response: SipResponse) => void
  stop: () => void
}

export function isSessionIntervalTooSmall(request: SipRequest): boolean {
  return (readSessionExpires(request)?.intervalSec ?? Infinity) < MIN_SESSION_INTERVAL_SEC
}

export function createSessionTimer({ sendRefresh, onExpired }: SessionTimerHandlers): SessionTimer {
  let refreshTimer: NodeJS.Timeout | undefined
  let expiryTimer: NodeJS.Timeout | undefined
  let isStopped = false

  function clearTimers(): void {
    clearTimeout(refreshTimer)
    clearTimeout(expiryTimer)
  }

  function restartTimers(intervalSec: number, isRefresher: boolean): void {
    clearTimers()
    if (isStopped) return
    const expirySec = intervalSec - Math.min(MAX_EXPIRY_MARGIN_SEC, intervalSec / 3)
    expiryTimer = setTimeout(
      () => onExpired("The session timer expired"),
      (isRefresher ? intervalSec : expirySec) * 1000,
    )
    if (isRefresher) scheduleRefresh(intervalSec, (intervalSec / 2) * 1000)
  }

  function scheduleRefresh(intervalSec: number, delayMs: number): void {
    clearTimeout(refreshTimer)
    if (isStopped) return
    refreshTimer = setTimeout(() => {
      refreshSession(intervalSec).catch((error: Error) => onExpired(error.message))
    }, delayMs)
  }

  async function refreshSession(intervalSec: number): Promise<void> {
    const response = await sendRefresh([`Session-Expires: ${intervalSec};refresher=uac`])
    const { statusCode } = response
    if (statusCode < 300) applyResponse(response)
    else if (isDialogLost(response)) onExpired(formatStatus(response))
    else if (statusCode === 491) scheduleRefresh(intervalSec, randomInt(...GLARE_RETRY_RANGE_MS))
    // Any other refusal still shows that the peer knows the call.
    else restartTimers(intervalSec, true)
  }

  function applyResponse(response: SipResponse): void {
    const terms = readSessionExpires(response)
    if (!terms) return clearTimers()
    restartTimers(Math.max(terms.intervalSec, MIN_SESSION_INTERVAL_SEC), terms.refresher !== "uas")
  }

  return {
    applyRequest(request) {
      clearTimers()
      const terms = readSessionExpires(request)
      if (!terms) return []
      // A proxy may ask for a timer on behalf of a caller that cannot refresh.
      const canPeerRefresh = ["supported", "require"].some((name) =>
        hasHeaderItem(request, name, "timer"),
      )
      const isRefresher = !canPeerRefresh || terms.refresher === "uas"
      restartTimers(terms.intervalSec, isRefresher)
      const header = `Session-Expires: ${terms.intervalSec};refresher=${isRefresher ? "uas" : "uac"}`
      return canPeerRefresh ? [header, "Require: timer"] : [header]
    },
    applyResponse,
    stop() {
      isStopped = true
      clearTimers()
    },
  }
}

function readSessionExpires(
  message: SipRequest | SipResponse,
): { intervalSec: number; refresher?: string } | null {
  const value = message.getHeader("session-expires") ?? ""
  const intervalSec = Math.min(Number.parseInt(value, 10), MAX_SESSION_INTERVAL_SEC)
  if (Number.isNaN(intervalSec)) return null
  return { intervalSec, refresher: getParameter(value, "refresher")?.toLowerCase() }
}
