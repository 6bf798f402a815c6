import type { RejectReason } from "../../sip/sip.types"
import { changeCallState } from "../records/changeCallState"
import type { UnansweredReason } from "../routing/invitations"
import { endTask } from "../task/endTask"
import type { Task, TrackedRecord } from "../task/task.types"
import { startVoicemail } from "./voicemail"

/** "busy" means that the tenant's cap on concurrent calls has been reached. */
type MissReason = UnansweredReason | "closed" | "busy"

const REJECTION_BY_MISS_REASON: Record<MissReason, RejectReason> = {
  no_answer: "no_answer",
  agent_unavailable: "no_answer",
  closed: "no_answer",
  declined: "declined",
  agent_busy: "busy",
  busy: "busy",
}

/** No agent will take the call. The caller gets voicemail if the number has it. */
export function missCall(task: Task, record: TrackedRecord, reason: MissReason): void {
  task.unansweredRecord = null
  changeCallState(task, record, { state: "missed", reason })
  if (task.number.voicemailEnabled && reason !== "busy") return startVoicemail(task, record.id)

  if (task.customerLeg?.status === "ringing") {
    task.customerLeg.incomingCall?.reject(REJECTION_BY_MISS_REASON[reason])
  }
  endTask(task, { state: "ended", reason })
}
