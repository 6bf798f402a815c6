import { randomInt, randomUUID } from "node:crypto"

import type { CallState } from "@jackfield/protocol/callStates"
import { addSeconds } from "date-fns/addSeconds"
import { subMinutes } from "date-fns/subMinutes"

import type { Transaction } from "../../server/src/db/database"
import { callEvents, callRecords } from "../../server/src/db/schema/callRecords"
import type { NumberRow } from "../../server/src/workspace/usableNumbers"

const CALL_COUNT = 160
const CALL_KINDS = [
  "answered",
  "missed",
  "outbound",
  "answered",
  "answered",
  "outbound",
  "answered",
] as const

interface SampleCall {
  kind: (typeof CALL_KINDS)[number]
  number: NumberRow
  agentId: string
  customerE164: string
  startedAt: Date
}

/** Writes about two weeks of finished calls, each with its events. */
export async function seedCalls(
  tx: Transaction,
  numbers: NumberRow[],
  agentIds: string[],
  customerE164s: string[],
): Promise<void> {
  const inboundNumbers = numbers.filter((number) => number.binding !== "outbound_only").reverse()
  let startedAt = new Date()
  const recordValues = Array.from({ length: CALL_COUNT }, (_unused, index) => {
    startedAt = subMinutes(startedAt, randomInt(15, 220))
    return buildCallRecord({
      kind: getCyclicItem(CALL_KINDS, index),
      number: getCyclicItem(inboundNumbers, index + 2),
      agentId: getCyclicItem(agentIds, index),
      customerE164: getCyclicItem(customerE164s, index + 1),
      startedAt,
    })
  })
  const records = await tx.insert(callRecords).values(recordValues).returning()
  await tx.insert(callEvents).values(records.flatMap(buildCallEvents))
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item
}

function buildCallRecord({
  kind,
  number,
  agentId,
  customerE164,
  startedAt,
}: SampleCall): typeof callRecords.$inferInsert {
  const parties =
    kind === "outbound"
      ? ({ direction: "outbound", fromE164: number.e164, toE164: customerE164 } as const)
      : ({
          direction: "inbound",
          fromE164: customerE164,
          toE164: number.e164,
          queueId: number.queueId,
        } as const)
  const record = { ...parties, taskId: randomUUID(), numberId: number.id, startedAt }

  if (kind === "missed") {
    const endedAt = addSeconds(startedAt, 30)
    return {
      ...record,
      agentId: number.boundAgentId,
      state: "missed",
      endReason: "no_answer",
      endedAt,
      lastActivityAt: endedAt,
    }
  }
  const durationSec = randomInt(40, 540)
  const answeredAt = addSeconds(startedAt, randomInt(3, 20))
  const endedAt = addSeconds(answeredAt, durationSec)
  return {
    ...record,
    agentId: number.boundAgentId ?? agentId,
    state: "ended",
    endReason: "customer_hung_up",
    answeredAt,
    endedAt,
    lastActivityAt: endedAt,
    durationSec,
    avgMos: randomInt(385, 441) / 100,
  }
}

function buildCallEvents(
  record: typeof callRecords.$inferSelect,
): (typeof callEvents.$inferInsert)[] {
  const possibleSteps: [CallState, Date | null][] = [
    ["connecting", record.direction === "outbound" ? record.startedAt : null],
    ["ringing", record.startedAt],
    ["active", record.answeredAt],
    [record.state, record.endedAt],
  ]
  const steps = possibleSteps.flatMap(([toState, at]) => (at ? { toState, at } : []))
  return steps.map((step, index) => ({
    ...step,
    callId: record.id,
    taskId: record.taskId,
    sequence: index + 1,
    fromState: steps[index - 1]?.toState,
  }))
}
