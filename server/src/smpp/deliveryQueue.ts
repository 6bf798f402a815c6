import PQueue from "p-queue"
import type { Logger } from "pino"
import type { Pdu } from "smpp"

import { isReceipt, parseReceipt } from "./deliveryReceipt"
import { parseSegmentPdu } from "./segmentPdu"
import type { DeliveryHandlers } from "./smpp.types"
import { smpp } from "./smppLibrary"

const MAX_WAITING_DELIVERIES = 5000
const { ESME_ROK, ESME_RINVDSTADR, ESME_RX_T_APPN: TEMPORARY_FAILURE } = smpp.errors

export interface DeliveryQueue {
  addDelivery: (pdu: Pdu) => void
  /** Finishes the delivery in progress and drops the rest, which the provider will send again. */
  stop: () => Promise<void>
}

/** Acknowledges each deliver_sm only after `handlers` have stored it. */
export function createDeliveryQueue(
  handlers: DeliveryHandlers,
  sendStatus: (request: Pdu, status: number) => void,
  logger: Logger,
): DeliveryQueue {
  const queue = new PQueue({ concurrency: 1 })

  async function storeDelivery(pdu: Pdu): Promise<number> {
    if (!isReceipt(pdu)) {
      const result = await handlers.storeSegment(parseSegmentPdu(pdu))
      return result === "stored" ? ESME_ROK : ESME_RINVDSTADR
    }
    const receipt = parseReceipt(pdu)
    if (receipt) await handlers.storeReceipt(receipt)
    return ESME_ROK
  }

  async function processDelivery(pdu: Pdu): Promise<void> {
    const status = await storeDelivery(pdu).catch((error: unknown) => {
      logger.warn({ err: error }, `Storing a ${pdu.command} failed`)
      return TEMPORARY_FAILURE
    })
    sendStatus(pdu, status)
  }

  return {
    addDelivery(pdu) {
      if (queue.size >= MAX_WAITING_DELIVERIES) sendStatus(pdu, TEMPORARY_FAILURE)
      else void queue.add(() => processDelivery(pdu))
    },
    async stop() {
      queue.pause()
      await queue.onPendingZero()
    },
  }
}
