import type { CallState } from "@jackfield/protocol/callStates"
import { expect, test } from "vitest"

import { HOLD_MUSIC_ID, RINGBACK_ID } from "../../media/media.types"
import { type AudioState, CALL_RECORDER_ID, deriveAudioRoutes } from "./audioRoutes"

function createAgentLeg(id: string, state: CallState = "active", isMuted = false) {
  return { id, isMuted, record: { state } }
}

function deriveRoutes(overrides: Partial<AudioState>) {
  return deriveAudioRoutes({
    customerLeg: { id: "customer", status: "connected" },
    agentLegs: [createAgentLeg("agent")],
    externalLegs: [],
    transfer: null,
    script: null,
    recorder: null,
    voicemail: null,
    ...overrides,
  })
}

test("a muted agent is in neither the customer's audio nor the recording", () => {
  expect(
    deriveRoutes({ agentLegs: [createAgentLeg("agent", "active", true)], recorder: {} }),
  ).toEqual({
    customer: [],
    agent: ["customer"],
    [CALL_RECORDER_ID]: ["customer"],
  })
})

test("a script replaces only the agent who plays it, and is recorded", () => {
  const routes = deriveRoutes({
    agentLegs: [createAgentLeg("agent"), createAgentLeg("colleague")],
    script: { id: "script", agentLegId: "agent" },
    recorder: {},
  })

  expect(routes.customer).toEqual(["colleague", "script"])
  expect(routes[CALL_RECORDER_ID]).toEqual(["customer", "colleague", "script"])
})

test("while a transfer rings, only its sender hears the ringback", () => {
  expect(
    deriveRoutes({
      agentLegs: [createAgentLeg("sender", "transferring")],
      transfer: { receiver: null },
    }),
  ).toEqual({
    customer: [HOLD_MUSIC_ID],
    sender: [RINGBACK_ID],
  })
})

test("a consultation reaches neither the customer nor the recording", () => {
  const agentLegs = [createAgentLeg("sender", "transferring"), createAgentLeg("receiver")]

  expect(deriveRoutes({ agentLegs, transfer: { receiver: {} }, recorder: {} })).toEqual({
    customer: [HOLD_MUSIC_ID],
    sender: ["receiver"],
    receiver: ["sender"],
  })
})

test("an outside party that has not answered hears nothing, and is not heard", () => {
  expect(deriveRoutes({ externalLegs: [{ id: "outsider", status: "early_media" }] })).toEqual({
    customer: ["agent"],
    agent: ["customer"],
  })
})
