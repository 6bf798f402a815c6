import type { CommandPayload } from "@jackfield/protocol/socket"

import { createCallError } from "../../callErrors"
import type { AgentCall } from "../../task/taskLookups"
import { requireEstablished } from "../preconditions"

/** In a conference the digits go to the latest outside party, which is the one with a menu. */
export function sendDtmf(call: AgentCall, { digits }: CommandPayload<"call.sendDtmf">): void {
  const { task, leg } = call
  requireEstablished(call)
  const audibleCustomerLeg = leg.record.state === "active" ? task.customerLeg : null
  const recipient =
    task.externalLegs.findLast(({ status }) => status === "connected") ?? audibleCustomerLeg
  if (!recipient) throw createCallError("invalid_state", "No outside party can hear the digits")
  recipient.media.sendDtmf(digits)
}
