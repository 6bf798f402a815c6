import { accountRoutes } from "@jackfield/protocol/accounts"
import { callRoutes } from "@jackfield/protocol/calls"
import { expect } from "vitest"

import { waitForHoldMusic } from "../../support/audio/waitForAudio"
import { waitForConversation } from "../../support/calls/callAudio"
import type { CallCenter } from "../../support/calls/callCenter"
import { test } from "../../support/calls/callTest"

async function startTransfer(center: CallCenter, mode: "cold" | "warm") {
  const { agent: sender, customer, call } = await center.startCall()
  const receiver = await center.addAgent()
  await sender.sendCommand("call.startTransfer", { mode, target: receiver.target })
  return { sender, receiver, customer, taskId: call.taskId }
}

async function startConsultation(center: CallCenter) {
  const transfer = await startTransfer(center, "warm")
  await transfer.receiver.answerCall()
  return transfer
}

test("a cold transfer gives the customer to the receiver, under the same task id", async ({
  center,
}) => {
  const { sender, receiver, customer, taskId } = await startTransfer(center, "cold")
  const call = await receiver.answerCall()

  expect(call).toMatchObject({ taskId, transferredByName: sender.agent.displayName })
  expect(await sender.waitForState("ended")).toMatchObject({ endReason: "transferred" })
  await waitForConversation(receiver, customer)
})

test("the receiver's offer says who is transferring", async ({ center }) => {
  const { sender, receiver } = await startTransfer(center, "warm")

  expect(await receiver.waitForOffer()).toMatchObject({
    kind: "warm_transfer",
    senderName: sender.agent.displayName,
  })
})

test("the customer hears music, and none of the consultation", async ({ center }) => {
  const { sender, receiver, customer } = await startConsultation(center)
  await waitForConversation(sender, receiver)

  await waitForHoldMusic(customer)
})

test("completing a warm transfer leaves the customer with the receiver alone", async ({
  center,
}) => {
  const { sender, receiver, customer } = await startConsultation(center)
  const { call } = await sender.sendCommand("call.completeTransfer")

  expect(call).toMatchObject({ state: "ended", endReason: "transferred" })
  await waitForConversation(receiver, customer)
})

test("cancelling a warm transfer leaves the customer with the sender alone", async ({ center }) => {
  const { sender, receiver, customer } = await startConsultation(center)
  await sender.sendCommand("call.cancelTransfer")

  expect(await receiver.waitForState("ended")).toMatchObject({ endReason: "cancelled" })
  await waitForConversation(sender, customer)
})

test("cancelling a ringing transfer withdraws its offer", async ({ center }) => {
  const { sender, receiver } = await startTransfer(center, "cold")
  await sender.sendCommand("call.cancelTransfer")

  expect(await receiver.socket.waitForEvent("call.offerWithdrawn")).toMatchObject({
    reason: "cancelled",
  })
})

test("a declined transfer returns to the sender, and is nobody's missed call", async ({
  center,
}) => {
  const { sender, receiver, customer } = await startTransfer(center, "cold")
  await receiver.declineCall()

  expect(await sender.socket.waitForEvent("call.invitationFailed")).toMatchObject({
    reason: "declined",
  })
  await waitForConversation(sender, customer)
  expect(await center.listRecords()).toHaveLength(1)
})

test("a transfer that no one answers returns to the sender", async ({ center }) => {
  const { agent } = await center.startCall()
  const { target } = await center.createQueueNumber([await center.addAgent()], { maxWaitSec: 1 })
  await agent.sendCommand("call.startTransfer", { mode: "cold", target })

  expect(await agent.socket.waitForEvent("call.invitationFailed")).toMatchObject({
    reason: "no_answer",
  })
  await agent.waitForState("active")
})

test("a receiver who hangs up returns the call to the sender", async ({ center }) => {
  const { sender, receiver } = await startConsultation(center)
  await receiver.hangUp()

  expect(await sender.waitForState("active")).toMatchObject({ transfer: null })
})

test("a sender who hangs up while consulting completes the transfer", async ({ center }) => {
  const { sender, receiver, customer } = await startConsultation(center)

  expect(await sender.hangUp()).toMatchObject({ endReason: "transferred" })
  await waitForConversation(receiver, customer)
})

test("a transfer goes on ringing after its sender has hung up", async ({ center }) => {
  const { sender, receiver, customer } = await startTransfer(center, "cold")
  await sender.hangUp()
  await receiver.answerCall()

  await waitForConversation(receiver, customer)
})

test("a transfer with no sender to return to is the target's missed call", async ({ center }) => {
  const { sender, receiver } = await startTransfer(center, "cold")
  await sender.hangUp()
  await receiver.declineCall()

  expect(await center.waitForEndedRecords(2)).toMatchObject([
    { agentId: sender.agent.id, state: "ended" },
    { agentId: receiver.agent.id, state: "missed", origin: "transfer" },
  ])
})

test("a transfer to an away agent is refused", async ({ center }) => {
  const { agent } = await center.startCall()
  const { api, target } = await center.addAgent()
  await api.request(accountRoutes.updateProfile, { body: { availability: "away" } })

  await expect(
    agent.sendCommand("call.startTransfer", { mode: "cold", target }),
  ).rejects.toMatchObject({ reason: "target_unavailable" })
})

test("a transfer to a queue whose only member is the sender is refused", async ({ center }) => {
  const { agent } = await center.startCall()
  const { target } = await center.createQueueNumber([agent])

  await expect(
    agent.sendCommand("call.startTransfer", { mode: "cold", target }),
  ).rejects.toMatchObject({ reason: "target_unavailable" })
})

test("the picker shows who is free", async ({ center }) => {
  const { agent: busyAgent } = await center.startCall()
  const [awayAgent, freeAgent, viewer] = [
    await center.addAgent(),
    await center.addAgent(),
    await center.addAgent(),
  ]
  await awayAgent.api.request(accountRoutes.updateProfile, { body: { availability: "away" } })
  await center.createQueueNumber([busyAgent, awayAgent, freeAgent, viewer])

  expect(await viewer.api.request(callRoutes.listTransferTargets)).toMatchObject({
    agents: [{ presence: "busy" }, { presence: "away" }, { presence: "free" }],
    queues: [{ freeAgentCount: 1 }],
  })
})

test("the picker does not show an agent with no signed-in phone as free", async ({
  center,
  tenant,
}) => {
  const agent = await center.addAgent()
  await tenant.createQueue([await tenant.createAgent()])

  expect(await agent.api.request(callRoutes.listTransferTargets)).toMatchObject({
    agents: [{ presence: "signed_out" }],
    queues: [{ freeAgentCount: 0 }],
  })
})
