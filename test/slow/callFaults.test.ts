import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"

import { expect } from "vitest"

import { CUSTOMER_E164 } from "../support/activityBuilders"
import { detectTonesInWav } from "../support/audio/wav"
import {
  downloadCallAudio,
  waitForConversation,
  waitForVoicemailMessage,
} from "../support/calls/callAudio"
import { test } from "../support/calls/clusterTest"
import type { TestServer } from "../support/testServer"

const OUTAGE_MS = 5000

async function listMediaProcessIds({ context }: TestServer) {
  const gauge = await context.metrics.getSingleMetric("jackfield_media_process_up")?.get()
  return gauge?.values.map(({ labels }) => Number(labels.pid)) ?? []
}

test("a killed node's call fails, frees its agent, and keeps its recording", async ({
  center,
  server,
  startNodeProcess,
}) => {
  const node = await startNodeProcess()
  const { agent, customer, call, number } = await center.startCall(server, node)
  await agent.sendCommand("call.setRecording", { recording: true })
  await waitForConversation(agent, customer)
  await agent.captureAudio(2000)
  await node.stop("SIGKILL")

  expect(await agent.waitForState("failed")).toMatchObject({ endReason: "server_error" })
  const recording = await downloadCallAudio(agent.api, call.id, "recordingUrl")
  expect(detectTonesInWav(recording)).toEqual([customer.toneHz, agent.toneHz])
  await center.callNumber(number)
  expect(await agent.answerCall()).toMatchObject({ state: "active" })
})

test("a killed node's waiting caller is a missed call, and stops ringing", async ({
  center,
  startNodeProcess,
}) => {
  const node = await startNodeProcess()
  const agent = await center.addAgent()
  await center.callNumber(await center.createQueueNumber([agent], { maxWaitSec: 300 }), {}, node)
  await agent.waitForOffer()
  await node.stop("SIGKILL")

  await agent.socket.waitForEvent("call.offerWithdrawn", ({ reason }) => reason === "failed")
  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "missed", endReason: "server_error" },
  ])
})

test("a killed node's unfinished voicemail is kept", async ({
  center,
  server,
  tenant,
  startNodeProcess,
}) => {
  const node = await startNodeProcess()
  const agent = await center.addAgent()
  const customer = await center.callNumber(
    await center.createDirectNumber(agent, { voicemailEnabled: true }),
    {},
    node,
  )
  await agent.declineCall()
  await waitForVoicemailMessage(server.context.files, tenant)
  await node.stop("SIGKILL")

  const [{ id } = expect.unreachable()] = await center.waitForEndedRecords()
  expect(detectTonesInWav(await downloadCallAudio(agent.api, id, "voicemailUrl"))).toEqual([
    customer.toneHz,
  ])
})

test("after SIGTERM a node takes no new calls, and exits when its live call ends", async ({
  center,
  server,
  startNodeProcess,
}) => {
  const node = await startNodeProcess()
  const { agent, customer, number } = await center.startCall(server, node)
  const exit = once(node.process, "exit")
  node.process.kill("SIGTERM")
  await expect.poll(async () => (await fetch(`${node.url}/readyz`)).status).toBe(503)

  const lateCustomer = await center.callNumber(number, {}, node)
  expect(await lateCustomer.ended).toMatchObject({ cause: "trunk_unavailable" })
  await waitForConversation(agent, customer)
  customer.hangUp()
  expect(await exit).toEqual([0, null])
  expect(await agent.waitForState("ended")).toMatchObject({ endReason: "customer_hung_up" })
})

test("an agent on a draining node dials through another", async ({
  center,
  server,
  tenant,
  startNode,
}) => {
  const node = await startNode()
  const agent = await center.addAgent(node)
  await node.drain()
  await agent.placeCall(CUSTOMER_E164, await tenant.createNumber())

  await expect.poll(center.listRecords).toMatchObject([{ nodeId: server.context.nodes.nodeId }])
})

test("a killed media process fails only its own call, and is replaced", async ({
  center,
  server,
  startNode,
}) => {
  const node = await startNode({ MEDIA_PROCESS_COUNT: "2", LOG_LEVEL: "silent" })
  const calls = [await center.startCall(server, node), await center.startCall(server, node)]
  const [killedProcessId = expect.unreachable()] = await listMediaProcessIds(node)
  process.kill(killedProcessId, "SIGKILL")

  const lostCall = await Promise.race(calls.map((call) => call.customer.ended.then(() => call)))
  const { agent, customer } = calls.find((call) => call !== lostCall) ?? expect.unreachable()
  expect(await lostCall.agent.waitForState("failed")).toMatchObject({ endReason: "media_error" })
  await waitForConversation(agent, customer)
  await expect
    .poll(async () => (await listMediaProcessIds(node)).filter((id) => id !== killedProcessId))
    .toHaveLength(2)
})

test("a call over two nodes goes on without the database, and is stored afterwards", async ({
  center,
  startNode,
  databaseProxy,
}) => {
  const { agent, customer } = await center.startCall(
    await startNode(databaseProxy.environment),
    await startNode(databaseProxy.environment),
  )
  await agent.waitForState("active")

  databaseProxy.startOutage()
  const outage = sleep(OUTAGE_MS)
  await agent.sendCommand("call.setHeld", { held: true })
  await agent.sendCommand("call.setHeld", { held: false })
  await waitForConversation(agent, customer)
  await agent.hangUp()
  expect(await customer.ended).toMatchObject({ cause: "remote_hangup" })
  await outage
  databaseProxy.endOutage()

  const [record] = await center.waitForEndedRecords()
  expect(record?.events.map((event) => event.toState)).toEqual([
    "ringing",
    "active",
    "held",
    "active",
    "ended",
  ])
})

test("a node that was cut off until its eviction hangs up the calls that were swept", async ({
  center,
  server,
  startNode,
  databaseProxy,
}) => {
  const node = await startNode(databaseProxy.environment)
  const { agent, customer } = await center.startCall(server, node)
  databaseProxy.startOutage()
  await agent.waitForState("failed")
  databaseProxy.endOutage()

  expect(await customer.ended).toMatchObject({ cause: "remote_hangup" })
  await node.drain()
  const [record] = await center.waitForEndedRecords()
  expect(record?.events.map((event) => event.toState)).toEqual(["ringing", "active", "failed"])
})
