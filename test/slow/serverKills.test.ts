import { randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"

import { customerRoutes } from "@jackfield/protocol/customers"
import { expect, onTestFinished, test } from "vitest"

import { startSmsCarrier } from "../../dev/carrier/sms/smsCarrier"
import { openDatabase } from "../../server/src/db/database"
import { createLogger } from "../../server/src/observability/logger"
import { collectAllPages, insertCustomer } from "../support/activityBuilders"
import { type ApiClient, createApiClient } from "../support/apiClient"
import { startServerProcess } from "../support/serverProcess"
import { createSmsCustomer } from "../support/sms/smsCustomer"
import { createSmsLine, createThreadClient } from "../support/sms/smsLine"
import { createTestInstallation } from "../support/testInstallation"
import { createTestTenant, signInAgent } from "../support/testTenant"
import { waitUntil } from "../support/waitUntil"

const KILL_COUNT = 20
const WRITE_INTERVAL_MS = 10

async function startKillableServer() {
  const installation = await createTestInstallation()
  const database = openDatabase(installation.databaseUrl, 2, createLogger("silent"))
  const environment = { ...installation.environment, TEXTS_PER_MINUTE: "100000" }
  let node = await startServerProcess(environment)
  onTestFinished(async () => {
    await node.stop("SIGKILL")
    await database.pool.end()
    await installation.destroy()
  })

  return {
    installation,
    database,
    /** Like the app, the client repeats a request until a server answers it. */
    async signIn(agent) {
      const { accessToken } = await signInAgent(node.url, agent)
      const request = (route, input) =>
        waitUntil("a server answers", () =>
          createApiClient(node.url, accessToken)
            .request(route, input)
            .catch((error) => (error instanceof TypeError ? null : Promise.reject(error))),
        )
      return { request } as ApiClient
    },
    async killAndRestart() {
      await node.stop("SIGKILL")
      // Skips the heartbeat timeout, after which the next node evicts this one and takes its lease.
      await database.pool.query("update nodes set heartbeat_at = now() - interval '1 minute'")
      node = await startServerProcess(environment)
    },
  }
}

/** Writes unique bodies one after another. Every third one is long enough for two SMS segments. */
function startStream(name: string, write: (body: string) => Promise<unknown>) {
  const acknowledgedBodies: string[] = []
  let isStopped = false
  async function writeUntilStopped() {
    for (let index = 0; !isStopped; index++) {
      const body = `${name} ${index}`.padEnd(index % 3 === 0 ? 200 : 0, ".")
      await write(body)
      acknowledgedBodies.push(body)
      await sleep(WRITE_INTERVAL_MS)
    }
  }

  const completion = writeUntilStopped()
  return {
    acknowledgedBodies,
    stop() {
      isStopped = true
      return completion
    },
  }
}

const listBodies = (items: { body: string }[]) => items.map(({ body }) => body)
const listDuplicates = (bodies: string[]) =>
  bodies.filter((body, index) => bodies.indexOf(body) !== index)

test(`nothing acknowledged is lost or doubled across ${KILL_COUNT} kills`, async () => {
  const carrier = await startSmsCarrier()
  onTestFinished(carrier.stop)
  const server = await startKillableServer()
  const tenant = await createTestTenant(server.database)
  const agent = await tenant.createAgent()
  const { number, carrierAccount } = await createSmsLine(
    server.installation,
    carrier,
    tenant,
    agent,
  )
  const customer = createSmsCustomer(carrier, number.e164)
  const params = { id: (await insertCustomer(tenant, { phones: [customer.e164] })).id }
  const api = await server.signIn(agent)
  const thread = createThreadClient(api, number.id, customer.e164)

  const redeliveredBodies: string[] = []
  const notes = startStream("note", (body) =>
    api.request(customerRoutes.createNote, { params, body: { id: randomUUID(), body } }),
  )
  const outbound = startStream("outbound", async (body) => {
    await thread.sendMessage(body)
    // Keeps the queue short, which would otherwise grow with every restart.
    await waitUntil("a server is bound", () => carrierAccount.boundSessions.size)
  })
  const inbound = startStream("inbound", async (body) => {
    if ((await customer.sendText(body)).wasRepeated) redeliveredBodies.push(body)
  })
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    const targetCount = customer.countSubmissions() + 5 + killIndex
    await waitUntil("the new server is sending", () => customer.countSubmissions() >= targetCount)
    await server.killAndRestart()
  }
  await Promise.all([notes.stop(), outbound.stop(), inbound.stop()])
  await expect
    .poll(async () => (await thread.listMessages()).filter(({ status }) => status === "queued"))
    .toHaveLength(0)

  const storedNotes = await collectAllPages((cursor) =>
    api.request(customerRoutes.listNotes, { params, query: { cursor } }),
  )
  expect(listBodies(storedNotes).sort()).toEqual(notes.acknowledgedBodies.toSorted())

  const messages = await thread.listMessages()
  const sentMessages = messages.filter(({ direction }) => direction === "outbound")
  const confirmedMessages = sentMessages.filter(
    ({ failureReason }) => failureReason !== "link_lost",
  )
  expect(listBodies(sentMessages)).toEqual(outbound.acknowledgedBodies)
  expect(sentMessages.length - confirmedMessages.length).toBeLessThanOrEqual(KILL_COUNT)
  expect(customer.listReceivedBodies()).toEqual(
    expect.arrayContaining(listBodies(confirmedMessages)),
  )
  expect(listDuplicates(customer.listReceivedBodies())).toEqual([])

  const receivedBodies = listBodies(messages.filter(({ direction }) => direction === "inbound"))
  expect([...new Set(receivedBodies)]).toEqual(inbound.acknowledgedBodies)
  expect(redeliveredBodies).toEqual(expect.arrayContaining(listDuplicates(receivedBodies)))
})
