import { randomUUID } from "node:crypto"

import type { CallItem } from "@jackfield/protocol/inbox"

export function buildCallItem(overrides: Partial<CallItem> = {}): CallItem {
  return {
    kind: "call",
    id: randomUUID(),
    customerId: null,
    customerName: null,
    customerE164: "+447700900123",
    numberId: randomUUID(),
    numberLabel: "Main line",
    direction: "inbound",
    state: "ended",
    endReason: "customer_hung_up",
    agentId: null,
    agentName: null,
    startedAt: "2026-01-05T09:00:00.000Z",
    lastActivityAt: "2026-01-05T09:02:31.000Z",
    durationSec: 151,
    recorded: false,
    hasVoicemail: false,
    followUp: null,
    ...overrides,
  }
}
