import { callRoutes } from "@jackfield/protocol/calls"
import { calculateMos } from "@jackfield/protocol/mos"
import { expect } from "vitest"

import { callQualitySamples } from "../../../server/src/db/schema/callRecords"
import { waitForHoldMusic, waitForSilence, waitForTones } from "../../support/audio/waitForAudio"
import { detectTonesInWav } from "../../support/audio/wav"
import {
  createScript,
  downloadCallAudio,
  PROMPT_TONE_HZ,
  waitForConversation,
} from "../../support/calls/callAudio"
import { test } from "../../support/calls/callTest"

const PRIVATE_TONE_HZ = 2700
const DIGIT_5_TONES_HZ = [770, 1336]

test("the server silences a muted agent, who still hears the customer", async ({ center }) => {
  const { agent, customer } = await center.startCall()
  await waitForConversation(agent, customer)
  await agent.sendCommand("call.setMuted", { muted: true })

  await Promise.all([waitForSilence(customer), waitForTones(agent, [customer.toneHz])])
})

test("on hold the customer hears music, and neither side hears the other", async ({ center }) => {
  const { agent, customer } = await center.startCall()
  await waitForConversation(agent, customer)
  await agent.sendCommand("call.setHeld", { held: true })
  await Promise.all([waitForHoldMusic(customer), waitForSilence(agent)])

  await agent.sendCommand("call.setHeld", { held: false })
  await waitForConversation(agent, customer)
})

test("hold and resume, each tapped twice, store two events", async ({ center }) => {
  const { agent, call } = await center.startCall()
  await Promise.all(
    [true, true, false, false].map((held) => agent.sendCommand("call.setHeld", { held })),
  )
  await agent.hangUp()

  const [record] = await center.waitForEndedRecords()
  expect(record?.events.slice(2, -1)).toMatchObject([
    { taskId: call.taskId, toState: "held" },
    { taskId: call.taskId, toState: "active" },
  ])
})

test("a script replaces the agent's voice until it ends", async ({ center, server, tenant }) => {
  const script = await createScript(server.context.files, tenant, 1500)
  const { agent, customer } = await center.startCall()
  const [{ call }] = await Promise.all([
    agent.sendCommand("call.playScript", { scriptId: script.id }),
    waitForTones(customer, [PROMPT_TONE_HZ]),
  ])

  expect(call.script).toMatchObject({ id: script.id, durationMs: 1500 })
  await agent.waitForCall((update) => update.script === null)
  await waitForConversation(agent, customer)
})

test("a script can be stopped", async ({ center, server, tenant }) => {
  const script = await createScript(server.context.files, tenant)
  const { agent, customer } = await center.startCall()
  await agent.sendCommand("call.playScript", { scriptId: script.id })
  await waitForTones(agent, [PROMPT_TONE_HZ, customer.toneHz])
  await agent.sendCommand("call.stopScript")

  await waitForConversation(agent, customer)
})

test("hold stops a script, and refuses another", async ({ center, server, tenant }) => {
  const { id: scriptId } = await createScript(server.context.files, tenant)
  const { agent } = await center.startCall()
  await agent.sendCommand("call.playScript", { scriptId })
  const { call } = await agent.sendCommand("call.setHeld", { held: true })

  expect(call.script).toBeNull()
  await expect(agent.sendCommand("call.playScript", { scriptId })).rejects.toMatchObject({
    reason: "invalid_state",
  })
})

test("mute survives a script, hold and a change of network", async ({ center, server, tenant }) => {
  const { id: scriptId } = await createScript(server.context.files, tenant)
  const { agent, customer } = await center.startCall()
  await agent.sendCommand("call.setMuted", { muted: true })
  await agent.sendCommand("call.playScript", { scriptId })
  await agent.sendCommand("call.setHeld", { held: true })
  await agent.sendCommand("call.setHeld", { held: false })

  expect(await agent.replaceMedia()).toMatchObject({ muted: true })
  await waitForTones(agent, [customer.toneHz])
  await waitForSilence(customer)
})

test("digits reach the carrier in order, and are not stored", async ({ center }) => {
  const { agent, customer } = await center.startCall()
  await Promise.all(
    ["4", "4", "*#9"].map((digits) => agent.sendCommand("call.sendDtmf", { digits })),
  )

  await expect.poll(() => customer.phone.receivedDigits).toBe("44*#9")
  expect(JSON.stringify(await center.listRecords())).not.toContain("*#9")
})

test("a recording holds the conversation, but no digits, hold or consultation", async ({
  center,
}) => {
  const { agent, customer, call } = await center.startCall()
  const colleague = await center.addAgent()
  await agent.sendCommand("call.setRecording", { recording: true })
  await agent.sendCommand("call.sendDtmf", { digits: "555" })
  await expect.poll(() => customer.phone.receivedDigits).toBe("555")
  await waitForConversation(agent, customer)

  await agent.sendCommand("call.setHeld", { held: true })
  await waitForHoldMusic(customer)
  customer.phone.toneHz = PRIVATE_TONE_HZ
  await agent.sendCommand("call.startTransfer", { mode: "warm", target: colleague.target })
  await colleague.answerCall()
  await waitForConversation(agent, colleague)
  customer.hangUp()
  await center.waitForEndedRecords()

  const recording = await downloadCallAudio(agent.api, call.id, "recordingUrl")
  const candidatesHz = [
    customer.toneHz,
    agent.toneHz,
    colleague.toneHz,
    PRIVATE_TONE_HZ,
    ...DIGIT_5_TONES_HZ,
  ]
  expect(detectTonesInWav(recording, candidatesHz)).toEqual([customer.toneHz, agent.toneHz])
})

test("a restarted recording continues the file, without what was said in between", async ({
  center,
}) => {
  const { agent, customer, call } = await center.startCall()
  for (const [recording, toneHz] of [
    [true, customer.toneHz],
    [false, PRIVATE_TONE_HZ],
    [true, PROMPT_TONE_HZ],
  ] as const) {
    await agent.sendCommand("call.setRecording", { recording: false })
    customer.phone.toneHz = toneHz
    await waitForTones(agent, [toneHz])
    await agent.sendCommand("call.setRecording", { recording })
    await agent.captureAudio(600)
  }
  await agent.hangUp()
  await center.waitForEndedRecords()

  const recording = await downloadCallAudio(agent.api, call.id, "recordingUrl")
  expect(detectTonesInWav(recording, [customer.toneHz, PRIVATE_TONE_HZ, PROMPT_TONE_HZ])).toEqual([
    customer.toneHz,
    PROMPT_TONE_HZ,
  ])
})

test("an agent who was not on a call gets no link to its recording", async ({ center }) => {
  const { agent, call } = await center.startCall()
  await agent.sendCommand("call.setRecording", { recording: true })
  await agent.hangUp()
  await center.waitForEndedRecords()
  const { api } = await center.addAgent()

  expect(await api.request(callRoutes.getCall, { params: { id: call.id } })).toMatchObject({
    recorded: true,
    recordingUrl: null,
  })
})

test("quality samples are stored, and averaged on the record", async ({ center, tenant }) => {
  const cleanSample = { roundTripMs: 40, jitterMs: 2, lossRatio: 0 }
  const lossySample = { roundTripMs: 40, jitterMs: 30, lossRatio: 0.05 }
  const { agent } = await center.startCall()
  await agent.sendCommand("call.reportQuality", { sample: cleanSample })
  await agent.sendCommand("call.reportQuality", { sample: lossySample })
  await agent.hangUp()

  const [record] = await center.waitForEndedRecords()
  expect(record?.avgMos).toBeCloseTo((calculateMos(cleanSample) + calculateMos(lossySample)) / 2, 1)
  expect(await tenant.runTransaction(async (tx) => tx.$count(callQualitySamples))).toBe(2)
})
