import type { PushPayload } from "@jackfield/protocol/push"

export interface PushRecipients {
  tenantId: string
  agentIds: string[]
  /** A device that must not get the push, such as the one that answered the call. */
  excludedSessionId?: string
}

export interface AgentNotifier {
  /** Returns at once; failures are logged. Pushes about one offer reach a device in order. */
  sendPush: (recipients: PushRecipients, payload: PushPayload) => void
}
