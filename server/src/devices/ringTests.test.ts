import { randomUUID } from "node:crypto"

import { deviceRoutes } from "@jackfield/protocol/devices"
import { subMinutes } from "date-fns/subMinutes"
import { expect } from "vitest"

import { registerDevice, test } from "../../../test/support/pushTest"
import { signInAgent } from "../../../test/support/testTenant"
import { ringTests } from "../db/schema/devices"

async function startRingTest(api, delaySec = 0) {
  const params = { id: randomUUID() }
  await api.request(deviceRoutes.startRingTest, { body: { ...params, delaySec } })
  return {
    params,
    getResult: () => api.request(deviceRoutes.getRingTest, { params }),
    confirm: (rang: boolean) =>
      api.request(deviceRoutes.confirmRingTest, { params, body: { rang, elapsedMs: 0 } }),
  }
}

async function receiveRingTest(api, device) {
  const ringTest = await startRingTest(api)
  await expect
    .poll(device.listPayloads)
    .toMatchObject([{ type: "ring.test", testId: ringTest.params.id }])
  return ringTest
}

test("reports the time to ring once the phone confirms", async ({ api, device }) => {
  const ringTest = await receiveRingTest(api, device)

  expect(await ringTest.confirm(true)).toMatchObject({
    status: "rang",
    timeToRingMs: expect.any(Number),
  })
})

test("waits for the delay before it sends", async ({ api, device }) => {
  const ringTest = await startRingTest(api, 60)

  expect((await ringTest.getResult()).status).toBe("scheduled")
  expect(device.listPayloads()).toEqual([])
})

test("reports a phone that got the push but could not ring", async ({ api, device }) => {
  const ringTest = await receiveRingTest(api, device)

  expect(await ringTest.confirm(false)).toMatchObject({
    status: "failed",
    failure: "ringing_blocked",
  })
})

test("reports a push that was accepted and never confirmed", async ({ api, tenant, device }) => {
  const ringTest = await receiveRingTest(api, device)

  await tenant.runTransaction((tx) =>
    tx.update(ringTests).set({ sentAt: subMinutes(new Date(), 1) }),
  )

  expect(await ringTest.getResult()).toMatchObject({ status: "failed", failure: "not_delivered" })
})

test("reports a phone with no registration at once", async ({ api }) => {
  const ringTest = await startRingTest(api, 60)

  expect(await ringTest.getResult()).toMatchObject({ status: "failed", failure: "not_registered" })
})

test("reports an iPhone on a server with no relay", async ({ api }) => {
  await registerDevice(api, [{ kind: "apns_voip", pushToken: "ab12" }])

  const ringTest = await startRingTest(api)

  await expect.poll(ringTest.getResult).toMatchObject({ failure: "relay_not_configured" })
})

test("hides a test from the agent's other sessions", async ({ server, agent, api }) => {
  const { params } = await startRingTest(api)
  const otherSession = await signInAgent(server.url, agent)

  await expect(
    otherSession.api.request(deviceRoutes.getRingTest, { params }),
  ).rejects.toMatchObject({ code: "not_found" })
})
