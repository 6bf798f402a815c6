import { accountRoutes } from "@jackfield/protocol/accounts"
import { expect } from "vitest"

import { startPushService } from "../../../dev/push/pushService"
import { openWebRtcPeer } from "../../support/audio/webRtcPeer"
import { connectAgentPhone } from "../../support/calls/agentPhone"
import { waitForConversation } from "../../support/calls/callAudio"
import { test } from "../../support/calls/callTest"
import { subscribeDevice } from "../../support/pushTest"

test("a call outlives its socket, and the snapshot restores it", async ({ center }) => {
  const { agent, customer, call } = await center.startCall()
  agent.socket.close()
  await waitForConversation(agent, customer)

  expect(await agent.reconnect()).toMatchObject({ call: { id: call.id, state: "active" } })
  expect(await agent.hangUp()).toMatchObject({ state: "ended" })
})

test("a change of network keeps the call and its audio", async ({ center }) => {
  const { agent, customer, call } = await center.startCall()
  await waitForConversation(agent, customer)

  expect(await agent.replaceMedia()).toMatchObject({ id: call.id, taskId: call.taskId })
  await waitForConversation(agent, customer)
})

test("signing out ends the device's call", async ({ center }) => {
  const { agent, customer } = await center.startCall()
  await agent.api.request(accountRoutes.signOut, { body: { refreshToken: agent.refreshToken } })

  expect(await customer.ended).toMatchObject({ cause: "remote_hangup" })
})

test("an agent's other device stops ringing, and does not get the call", async ({
  center,
  server,
  onTestFinished,
}) => {
  const agent = await center.addAgent()
  const otherDevice = await connectAgentPhone(server.url, agent.agent, 0)
  onTestFinished(otherDevice.close)
  await center.callNumber(await center.createDirectNumber(agent))
  await agent.answerCall()

  expect(await otherDevice.socket.waitForEvent("call.offerWithdrawn")).toMatchObject({
    reason: "answered_elsewhere",
  })
  expect(await otherDevice.reconnect()).toEqual({ call: null, offers: [] })
})

test("a sleeping phone is rung by push, and only the loser is told of the answer", async ({
  center,
  onTestFinished,
}) => {
  const pushService = await startPushService()
  onTestFinished(pushService.stop)
  const [winner, sleeper] = [await center.addAgent(), await center.addAgent()]
  const winnerDevice = await subscribeDevice(winner.api, pushService)
  const sleeperDevice = await subscribeDevice(sleeper.api, pushService)
  sleeper.socket.close()
  await center.callNumber(await center.createQueueNumber([winner, sleeper]))
  const offer = await winner.waitForOffer()
  await expect.poll(() => pushService.receivedPushes).toHaveLength(2)
  await winner.answerCall()

  await expect.poll(sleeperDevice.listPayloads).toEqual([
    { type: "call.offered", offer },
    { type: "call.offerWithdrawn", offerId: offer.id, reason: "answered_elsewhere" },
  ])
  expect(winnerDevice.listPayloads()).toEqual([{ type: "call.offered", offer }])
})

test("a command for someone else's call is refused, and changes nothing", async ({ center }) => {
  const { agent, call } = await center.startCall()
  const { socket } = await center.addAgent()

  await expect(socket.sendCommand("call.hangUp", { callId: call.id })).rejects.toMatchObject({
    reason: "call_not_found",
  })
  expect((await agent.reconnect()).call).toEqual(call)
})

test("someone else's offer cannot be answered", async ({ center }) => {
  const [agent, colleague] = [await center.addAgent(), await center.addAgent()]
  await center.callNumber(await center.createDirectNumber(agent))

  await expect(colleague.answerCall(await agent.waitForOffer())).rejects.toMatchObject({
    reason: "offer_withdrawn",
  })
  expect(await agent.answerCall()).toMatchObject({ state: "active" })
})

test("an answer with unusable SDP leaves the offer ringing", async ({ center }) => {
  const agent = await center.addAgent()
  await center.callNumber(await center.createDirectNumber(agent))
  const payload = { offerId: (await agent.waitForOffer()).id, sdpOffer: "v=0" }

  await expect(agent.socket.sendCommand("call.answer", payload)).rejects.toMatchObject({
    reason: "invalid_sdp",
  })
  expect(await agent.answerCall()).toMatchObject({ state: "active" })
})

test("a probe connects to the media server without a call", async ({ center, onTestFinished }) => {
  const { socket } = await center.addAgent()
  const peer = openWebRtcPeer(1, () => undefined)
  onTestFinished(peer.close)
  const { sdpAnswer } = await socket.sendCommand("call.probeMedia", { sdpOffer: peer.sdpOffer })
  peer.acceptAnswer(sdpAnswer)

  await expect.poll(peer.isOpen).toBe(true)
})
