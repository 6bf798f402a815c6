import { setTimeout as sleep } from "node:timers/promises"

import type { Logger } from "pino"
import type { Pdu, PduFields } from "smpp"

import type { SubmitResult } from "./smpp.types"
import { getStatusName, smpp } from "./smppLibrary"
import type { SmppSession } from "./smppSession"

const REQUEST_FINAL_RECEIPT = 1
const THROTTLED_DELAY_MS = 1000
const MAX_THROTTLED_ATTEMPTS = 30
const { ESME_ROK, ESME_RINVDSTADR, ESME_RMSGQFUL, ESME_RTHROTTLED } = smpp.errors

/** Submits one segment at a time, evenly spaced. It repeats only what the provider has throttled. */
export function createSegmentSubmitter(
  session: SmppSession,
  maxSegmentsPerSecond: number,
  logger: Logger,
): (fields: PduFields) => Promise<SubmitResult> {
  let nextSubmitTime = 0

  async function sendSubmit(fields: PduFields): Promise<Pdu> {
    const delayMs = Math.ceil(nextSubmitTime - performance.now())
    if (delayMs > 0) await sleep(delayMs, undefined, { signal: session.closeSignal })
    nextSubmitTime = performance.now() + 1000 / maxSegmentsPerSecond
    return session.sendRequest("submit_sm", {
      ...fields,
      registered_delivery: REQUEST_FINAL_RECEIPT,
    })
  }

  return async (fields) => {
    for (let attempt = 0; attempt < MAX_THROTTLED_ATTEMPTS; attempt++) {
      // The only rejection is the end of the connection.
      const response = await sendSubmit(fields).catch(() => null)
      if (!response) return { isAccepted: false, failure: "link_lost" }

      const status = response.command_status
      if (status === ESME_ROK) return { isAccepted: true, providerId: response.message_id ?? "" }
      if (status !== ESME_RTHROTTLED && status !== ESME_RMSGQFUL) {
        logger.info({ status: getStatusName(status) }, "The SMS provider refused a segment")
        return {
          isAccepted: false,
          failure: status === ESME_RINVDSTADR ? "invalid_number" : "rejected",
        }
      }
      nextSubmitTime = performance.now() + THROTTLED_DELAY_MS
    }
    return { isAccepted: false, failure: "provider_unavailable" }
  }
}
