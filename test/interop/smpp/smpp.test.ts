import { describe, expect, onTestFinished } from "vitest"

import { test as signedInTest } from "../../support/signedInTest"
import { createThreadClient, saveSmsAccount, type ThreadClient } from "../../support/sms/smsLine"
import { createTestInstallation } from "../../support/testInstallation"
import { startTestServer } from "../../support/testServer"
import { createTestTenant, signInAgent } from "../../support/testTenant"
import { type NetSmppProvider, startNetSmppProvider } from "./netSmppProvider"

const fillText = (length: number, prefix = "") =>
  prefix.padEnd(length, "0123456789 abcdefghijklmnopqrstuvwxyz")

const BODIES = [
  { name: "70 GSM-7 characters", body: fillText(70), segmentCount: 1 },
  { name: "71 GSM-7 characters", body: fillText(71), segmentCount: 1 },
  { name: "160 GSM-7 characters", body: fillText(160), segmentCount: 1 },
  { name: "161 GSM-7 characters", body: fillText(161), segmentCount: 2 },
  { name: "1,600 GSM-7 characters", body: fillText(1600), segmentCount: 11 },
  { name: "70 UCS-2 characters", body: fillText(70, "ł"), segmentCount: 1 },
  { name: "71 UCS-2 characters", body: fillText(71, "ł"), segmentCount: 2 },
  { name: "1,600 UCS-2 characters", body: fillText(1600, "ł"), segmentCount: 24 },
  {
    name: "an emoji on a segment boundary",
    body: `${fillText(66)}😀${fillText(9)}`,
    segmentCount: 2,
  },
  { name: "€ on a segment boundary", body: `${fillText(152)}€${fillText(9)}`, segmentCount: 2 },
  { name: "symbols in GSM-7", body: "@ _ $ € £ [\\]^{|}~ @", segmentCount: 1 },
  { name: "symbols in UCS-2", body: "@ _ $ € ł", segmentCount: 1 },
]

async function connectProvider(installation, tenant, provider: NetSmppProvider) {
  await saveSmsAccount(installation, tenant, {
    port: provider.port,
    systemId: "jackfield",
    password: tenant.id.slice(0, 8),
  })
  expect(await provider.waitForBind()).toMatchObject({ interfaceVersion: 0x34 })
  return tenant.createNumber({ smsCapable: true })
}

const test = signedInTest.extend<{
  provider: NetSmppProvider
  number: { id: string; e164: string }
  thread: ThreadClient
}>({
  async provider({}, provide) {
    const provider = await startNetSmppProvider()
    await provide(provider)
    provider.stop()
  },
  number: async ({ server, tenant, provider }, provide) =>
    provide(await connectProvider(server.installation, tenant, provider)),
  thread: ({ api, number }, provide) => provide(createThreadClient(api, number.id)),
})

async function acceptSegments(provider: NetSmppProvider, ids: string[]) {
  const submissions = []
  for (const id of ids) {
    const submission = await provider.takeSubmission()
    provider.acceptSubmission(submission, id)
    submissions.push(submission)
  }
  return submissions
}

test.for(BODIES)(
  "sends $name intact",
  async ({ body, segmentCount }, { provider, number, thread }) => {
    const message = await thread.sendMessage(body)
    const submissions = await acceptSegments(
      provider,
      Array.from({ length: segmentCount }, (_, index) => `id${index}`),
    )
    await thread.waitForStatus(message, "sent")

    expect(submissions.map(({ text }) => text).join("")).toBe(body)
    const reference = submissions[0]!.header[2]
    expect(submissions).toMatchObject(
      submissions.map((_, index) => ({
        from: number.e164.slice(1),
        to: thread.customerE164.slice(1),
        registeredDelivery: 1,
        header: segmentCount === 1 ? [] : [0, 3, reference, segmentCount, index + 1],
      })),
    )
  },
)

test.for(BODIES)("receives $name intact", async ({ body }, { provider, number, thread }) => {
  await provider.deliverSegments(await provider.splitText(body), thread.customerE164, number.e164)

  expect(await thread.listMessages()).toMatchObject([{ body, status: "received" }])
})

describe("receipts for a message of two segments", () => {
  test.for([
    ["a:DELIVRD b:DELIVRD", "delivered"],
    ["b:DELIVRD a:DELIVRD", "delivered"],
    ["a:DELIVRD a:DELIVRD", "sent"],
    ["a:DELIVRD b:UNDELIV", "failed"],
    ["b:EXPIRED a:DELIVRD b:DELIVRD", "failed"],
    ["a:DELIVRD b:DELIVRD a:ENROUTE b:UNDELIV", "delivered"],
    ["a:DELIVRD b:UNKNOWN b:BUFFRED", "sent"],
    ["a:UNKNOWN b:ACCEPTD b:DELIVRD a:DELIVRD", "delivered"],
    ["unknown:UNDELIV", "sent"],
  ])("%s leave it %s", async ([receipts, status], { provider, thread }) => {
    const message = await thread.sendMessage(fillText(161))
    await acceptSegments(provider, ["a", "b"])
    await thread.waitForStatus(message, "sent")

    for (const receipt of receipts!.split(" ")) {
      const [id, state] = receipt.split(":")
      await provider.sendReceipt(id!, state!)
    }

    expect(await thread.listMessages()).toMatchObject([{ status }])
  })
})

test.for([
  ["DELIVRD", "delivered"],
  ["UNDELIV", "failed"],
] as const)(
  "applies %s when it comes before submit_sm_resp",
  async ([state, status], { provider, thread }) => {
    await thread.sendMessage("Hello")
    const submission = await provider.takeSubmission()

    await provider.sendReceipt("a", state)
    provider.acceptSubmission(submission, "a")

    await expect.poll(thread.listMessages).toMatchObject([{ status }])
  },
)

test("matches a decimal receipt to a hexadecimal id", async ({ provider, thread }) => {
  const message = await thread.sendMessage("Hello")
  await acceptSegments(provider, ["00BC614E"])
  await thread.waitForStatus(message, "sent")

  await provider.sendReceipt("0012345678", "DELIVRD")

  expect(await thread.listMessages()).toMatchObject([{ status: "delivered" }])
})

test("does not apply an old receipt to a message that reuses its id", async ({
  provider,
  thread,
}) => {
  const firstMessage = await thread.sendMessage("First")
  await acceptSegments(provider, ["a"])
  await provider.sendReceipt("a", "UNDELIV")
  await thread.waitForStatus(firstMessage, "failed")

  await thread.sendMessage("Second")
  await acceptSegments(provider, ["a"])

  await expect.poll(thread.listMessages).toMatchObject([{ status: "failed" }, { status: "sent" }])
})

test("does not fail a retry on a late receipt for the first attempt", async ({
  provider,
  thread,
}) => {
  const message = await thread.sendMessage(fillText(161))
  await acceptSegments(provider, ["a", "b"])
  await provider.sendReceipt("a", "UNDELIV")
  await thread.retryMessage(await thread.waitForStatus(message, "failed"))
  await acceptSegments(provider, ["c", "d"])
  await thread.waitForStatus(message, "sent")

  await provider.sendReceipt("b", "UNDELIV")

  expect(await thread.listMessages()).toMatchObject([{ status: "sent" }])
})

test("joins inbound segments that straddle a server restart", async ({ provider }) => {
  const installation = await createTestInstallation()
  let node = await startTestServer({ installation })
  onTestFinished(() => node.stop().then(installation.destroy))
  const tenant = await createTestTenant(node.context.database)
  const agent = await tenant.createAgent()
  const number = await connectProvider(installation, tenant, provider)
  const body = `${fillText(66)}😀${fillText(100)}`
  const [firstSegment, ...laterSegments] = await provider.splitText(body)

  await provider.deliverSegments([firstSegment!], "+447700900123", number.e164)
  await node.stop()
  node = await startTestServer({ installation })
  await provider.waitForBind()
  await provider.deliverSegments(laterSegments, "+447700900123", number.e164)

  const { api } = await signInAgent(node.url, agent)
  expect(await createThreadClient(api, number.id, "+447700900123").listMessages()).toMatchObject([
    { body },
  ])
})
