import type { PushPayload } from "@jackfield/protocol/push"
import { differenceInSeconds } from "date-fns/differenceInSeconds"

import type { PushMessage } from "./push.types"

const WITHDRAWAL_TTL_SEC = 30
const MESSAGE_TTL_SEC = 24 * 60 * 60

export function createPushMessage(payload: PushPayload): PushMessage {
  switch (payload.type) {
    case "call.offered":
      return {
        payload,
        collapseId: payload.offer.id,
        ttlSec: getSecondsUntil(payload.offer.expiresAt),
      }
    case "call.offerWithdrawn":
      return { payload, collapseId: payload.offerId, ttlSec: WITHDRAWAL_TTL_SEC }
    case "message.received":
      return { payload, collapseId: payload.conversationId, ttlSec: MESSAGE_TTL_SEC }
    case "ring.test":
      return { payload, collapseId: payload.testId, ttlSec: getSecondsUntil(payload.expiresAt) }
  }
}

function getSecondsUntil(timestamp: string): number {
  return Math.max(0, differenceInSeconds(timestamp, new Date(), { roundingMethod: "ceil" }))
}
