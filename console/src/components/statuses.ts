import type { LinkStatus } from "@jackfield/protocol/admin/carriers"
import type { EndReason } from "@jackfield/protocol/callRecords"
import type { AgentPresence } from "@jackfield/protocol/calls"
import type { CallState } from "@jackfield/protocol/callStates"

import type { StatusProps } from "./Status"

export const PRESENCE_STATUSES: Record<AgentPresence, StatusProps> = {
  free: { tone: "positive", label: "Free" },
  busy: { tone: "neutral", label: "On a call" },
  away: { tone: "muted", label: "Away" },
  signed_out: { tone: "muted", label: "Signed out" },
}

export const LINK_STATUSES: Record<LinkStatus["status"], StatusProps> = {
  connecting: { tone: "warning", label: "Connecting" },
  up: { tone: "positive", label: "Connected" },
  down: { tone: "danger", label: "Down" },
}

export const CALL_STATUSES: Record<CallState, StatusProps> = {
  ringing: { tone: "neutral", label: "Ringing" },
  connecting: { tone: "neutral", label: "Connecting" },
  active: { tone: "positive", label: "In progress" },
  held: { tone: "warning", label: "On hold" },
  transferring: { tone: "warning", label: "Transferring" },
  ended: { tone: "muted", label: "Ended" },
  missed: { tone: "danger", label: "Missed" },
  failed: { tone: "danger", label: "Failed" },
}

export const END_REASON_LABELS: Record<EndReason, string> = {
  agent_hung_up: "Agent hung up",
  customer_hung_up: "Customer hung up",
  transferred: "Transferred",
  removed: "Removed from the conference",
  busy: "Line busy",
  no_answer: "No answer",
  rejected: "Rejected",
  invalid_number: "Number not in service",
  cancelled: "Cancelled",
  declined: "Declined",
  abandoned: "Caller gave up",
  agent_busy: "Agent on another call",
  agent_unavailable: "No agent available",
  closed: "Outside opening hours",
  network: "Network lost",
  media_error: "Audio fault",
  carrier_error: "Carrier fault",
  server_error: "Server fault",
}
