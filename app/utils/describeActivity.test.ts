import type { CallItem } from "@jackfield/protocol/inbox"

import { createI18n } from "@/i18n/createI18n"

import { buildCallItem } from "../../test/app/activityItems"
import { describeCall, describeFollowUp } from "./describeActivity"

const { t } = createI18n()

test.each<[string, Partial<CallItem>]>([
  ["Incoming · 2:31", {}],
  ["Incoming · 2:31 · Transferred", { endReason: "transferred" }],
  ["Incoming · 2:31 · Network lost", { state: "failed", endReason: "network" }],
  ["Incoming · On hold", { state: "held", endReason: null }],
  ["Outgoing · Busy", { direction: "outbound", endReason: "busy", durationSec: 0 }],
  ["Missed", { state: "missed", endReason: "no_answer", durationSec: 0 }],
])("a call is described as %s", (expectedText, overrides) => {
  expect(describeCall(t, buildCallItem(overrides))).toBe(expectedText)
})

test.each([
  ["Called back by Sam", "outbound", "colleague"],
  ["Called back by you", "outbound", "self"],
  ["Got through to Sam", "inbound", "colleague"],
] as const)("a follow-up is described as %s", (expectedText, direction, agentId) => {
  const call = buildCallItem({
    state: "missed",
    followUp: { direction, agentId, agentName: "Sam" },
  })

  expect(describeFollowUp(t, call, "self")).toBe(expectedText)
})
