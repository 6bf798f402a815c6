import { accountRoutes } from "@jackfield/protocol/accounts"
import { callRoutes } from "@jackfield/protocol/calls"
import { expect } from "vitest"

import { listWaitingCallers } from "../../../server/src/calls/routing/waitingCallers"
import { CUSTOMER_E164, insertCall } from "../../support/activityBuilders"
import { waitForHoldMusic, waitForTones } from "../../support/audio/waitForAudio"
import { detectTonesInWav } from "../../support/audio/wav"
import {
  createPromptFile,
  downloadCallAudio,
  PROMPT_TONE_HZ,
  waitForConversation,
  waitForVoicemailMessage,
} from "../../support/calls/callAudio"
import { test } from "../../support/calls/callTest"

const ALWAYS_CLOSED = { periods: [], closedDates: [] }

test("while everyone is busy a caller hears music, then gets the agent who comes free", async ({
  center,
}) => {
  const { agent } = await center.startCall()
  const customer = await center.callNumber(await center.createQueueNumber([agent]))
  await waitForHoldMusic(customer)
  await agent.hangUp()
  await agent.answerCall()

  await waitForConversation(agent, customer)
})

test("waiting callers are offered oldest first", async ({ center, tenant }) => {
  const { agent } = await center.startCall()
  const number = await center.createQueueNumber([agent], { maxWaitSec: 300 })
  const callers = ["+447700900003", "+447700900001", "+447700900002"]
  for (const [index, from] of callers.entries()) {
    await center.callNumber(number, { from })
    await expect.poll(() => tenant.runTransaction(listWaitingCallers)).toHaveLength(index + 1)
  }

  for (const from of callers) {
    await agent.hangUp()
    expect(await agent.answerCall()).toMatchObject({ customerE164: from })
  }
})

test("going away withdraws an offer, and coming back brings a new one", async ({ center }) => {
  const agent = await center.addAgent()
  await center.callNumber(await center.createQueueNumber([agent]))
  const offer = await agent.waitForOffer()
  await agent.api.request(accountRoutes.updateProfile, { body: { availability: "away" } })
  await agent.socket.waitForEvent("call.offerWithdrawn")
  await agent.api.request(accountRoutes.updateProfile, { body: { availability: "available" } })

  const newOffer = await agent.waitForOffer()
  expect(newOffer.taskId).toBe(offer.taskId)
  expect(newOffer.id).not.toBe(offer.id)
})

test("a closed number with no voicemail rings nobody", async ({ center }) => {
  const number = await center.createDirectNumber(await center.addAgent(), {
    openingHours: ALWAYS_CLOSED,
  })
  const customer = await center.callNumber(number)

  expect((await customer.ended).detail).toMatch(/^480/)
  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "missed", endReason: "closed" },
  ])
})

test("a caller out of hours leaves a message, which only the number's agent can play", async ({
  center,
  server,
  tenant,
}) => {
  const { files } = server.context
  const [agent, outsider] = [await center.addAgent(), await center.addAgent()]
  const number = await center.createDirectNumber(agent, {
    openingHours: ALWAYS_CLOSED,
    voicemailEnabled: true,
    greetingFileKey: await createPromptFile(files, tenant, 2000),
  })
  const customer = await center.callNumber(number)
  await waitForTones(customer, [PROMPT_TONE_HZ])
  await waitForVoicemailMessage(files, tenant)
  customer.hangUp()

  const [{ id } = expect.unreachable()] = await center.waitForEndedRecords()
  const voicemail = await downloadCallAudio(agent.api, id, "voicemailUrl")
  expect(detectTonesInWav(voicemail, [customer.toneHz, PROMPT_TONE_HZ])).toEqual([customer.toneHz])
  expect(await outsider.api.request(callRoutes.getCall, { params: { id } })).toMatchObject({
    voicemailUrl: null,
  })
})

test("a caller who hangs up during the greeting leaves no message", async ({
  center,
  server,
  tenant,
}) => {
  const agent = await center.addAgent()
  const greetingFileKey = await createPromptFile(server.context.files, tenant, 60_000)
  const customer = await center.callNumber(
    await center.createDirectNumber(agent, { voicemailEnabled: true, greetingFileKey }),
  )
  await agent.declineCall()
  await customer.waitForAnswer()
  customer.hangUp()

  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "missed", voicemailFileKey: null },
  ])
})

test("a missed call is followed up when the customer gets through", async ({ center, tenant }) => {
  await insertCall(tenant, await tenant.createNumber(), { state: "missed" })
  const { agent, call } = await center.startCall()
  await agent.hangUp()

  expect((await center.waitForEndedRecords(2))[0]).toMatchObject({ followUpCallId: call.id })
})

test("a call back follows up a missed call only if the customer answers", async ({
  center,
  tenant,
}) => {
  const agent = await center.addAgent()
  const number = await center.createDirectNumber(agent)
  await insertCall(tenant, number, { state: "missed" })
  await agent.placeCall(CUSTOMER_E164, number)
  const busyCustomer = await center.carrier.receiveCall()
  busyCustomer.reject("busy")
  expect((await center.waitForEndedRecords(2))[0]).toMatchObject({ followUpCallId: null })

  const call = await agent.placeCall(CUSTOMER_E164, number)
  const customer = await center.carrier.receiveCall()
  customer.answer()
  await expect.poll(async () => (await center.listRecords())[0]?.followUpCallId).toBe(call.id)
})
