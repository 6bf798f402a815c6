import { randomUUID } from "node:crypto"

import type { Agent } from "@jackfield/protocol/accounts"
import type { CallOffer, LiveCall } from "@jackfield/protocol/calls"
import type { TenantNumber } from "@jackfield/protocol/workspace"

export const CUSTOMER_E164 = "+447700900123"
const TENANT_E164 = "+442079460100"

export function buildAgent(overrides: Partial<Agent> = {}): Agent {
  return {
    id: randomUUID(),
    tenantId: randomUUID(),
    email: "alex@example.com",
    displayName: "Alex Morgan",
    role: "agent",
    status: "active",
    availability: "available",
    defaultRegion: null,
    defaultNumberId: null,
    ...overrides,
  }
}

export function buildTenantNumber(overrides: Partial<TenantNumber> = {}): TenantNumber {
  return {
    id: randomUUID(),
    e164: TENANT_E164,
    label: "Main line",
    binding: "outbound_only",
    boundAgentId: null,
    queueId: null,
    smsCapable: true,
    ...overrides,
  }
}

export function buildOffer(overrides: Partial<CallOffer> = {}): CallOffer {
  return {
    id: randomUUID(),
    taskId: randomUUID(),
    kind: "inbound",
    customerE164: CUSTOMER_E164,
    customerName: null,
    numberE164: TENANT_E164,
    numberLabel: "Main line",
    queueName: null,
    senderName: null,
    expiresAt: new Date(Date.now() + 30_000).toISOString(),
    ...overrides,
  }
}

/** An inbound call that has just been answered. */
export function buildLiveCall(overrides: Partial<LiveCall> = {}): LiveCall {
  const now = new Date().toISOString()
  return {
    id: randomUUID(),
    taskId: randomUUID(),
    revision: 1,
    direction: "inbound",
    fromE164: CUSTOMER_E164,
    toE164: TENANT_E164,
    numberId: randomUUID(),
    numberLabel: "Main line",
    queueId: null,
    queueName: null,
    customerId: null,
    customerE164: CUSTOMER_E164,
    customerName: null,
    agentId: randomUUID(),
    state: "active",
    startedAt: now,
    answeredAt: now,
    endedAt: null,
    lastActivityAt: now,
    durationSec: 0,
    recorded: false,
    avgMos: null,
    endReason: null,
    muted: false,
    recording: false,
    script: null,
    transfer: null,
    transferredByName: null,
    parties: [],
    ...overrides,
  }
}
