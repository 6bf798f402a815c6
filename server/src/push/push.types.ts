import type { PushPayload } from "@jackfield/protocol/push"

export interface PushMessage {
  payload: PushPayload
  /** A UUID. A push replaces an undelivered one that has the same id. */
  collapseId: string
  /** How long the push service may hold the push for a device that is offline. */
  ttlSec: number
}
