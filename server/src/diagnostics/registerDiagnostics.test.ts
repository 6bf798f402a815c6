import { randomUUID } from "node:crypto"
import { existsSync } from "node:fs"
import { readFile } from "node:fs/promises"

import { diagnosticRoutes } from "@jackfield/protocol/diagnostics"
import { addSeconds } from "date-fns/addSeconds"
import { expect } from "vitest"

import { insertCall } from "../../../test/support/activityBuilders"
import { createBundle } from "../../../test/support/diagnosticBundle"
import { test } from "../../../test/support/signedInTest"
import { signInAgent } from "../../../test/support/testTenant"
import { callEvents } from "../db/schema/callRecords"
import { diagnosticBundles } from "../db/schema/diagnostics"

const getTime = (offsetSec: number) => addSeconds("2026-01-05T09:00:00Z", offsetSec)

test("averages the MOS of the agent's own scored calls", async ({ api, tenant, agent }) => {
  const number = await tenant.createNumber({ boundAgentId: agent.id })
  for (const [index, avgMos] of [4.4, 3.6, null].entries()) {
    await insertCall(tenant, number, { avgMos, startedAt: getTime(index), endedAt: getTime(index) })
  }
  await insertCall(tenant, number, {
    avgMos: 1,
    endedAt: new Date(),
    agentId: (await tenant.createAgent()).id,
  })

  expect(await api.request(diagnosticRoutes.getCallQuality)).toMatchObject({
    lastCall: { mos: 3.6 },
    averageMos: 4,
    callCount: 2,
  })
})

test("lists the agent's last 500 call events, oldest first", async ({ api, tenant, agent }) => {
  const { id: callId, taskId } = await insertCall(
    tenant,
    await tenant.createNumber({ boundAgentId: agent.id }),
  )
  const sequences = Array.from({ length: 510 }, (_, index) => index + 1)
  const rows = sequences.map((sequence) => ({
    callId,
    taskId,
    sequence,
    toState: "active" as const,
    at: getTime(sequence),
  }))
  await tenant.runTransaction((tx) => tx.insert(callEvents).values(rows))

  const { items } = await api.request(diagnosticRoutes.listCallEvents)

  expect(items.map(({ sequence }) => sequence)).toEqual(sequences.slice(10))
})

test("lets an administrator open an uploaded bundle by its id", async ({
  server,
  api,
  tenant,
  agent,
}) => {
  const body = createBundle()
  await api.request(diagnosticRoutes.uploadBundle, { body })
  const admin = await signInAgent(server.url, await tenant.createAgent({ role: "admin" }))

  expect(
    await admin.api.request(diagnosticRoutes.getBundle, { params: { id: body.id } }),
  ).toMatchObject({
    agentId: agent.id,
    uploadStatus: "uploaded",
    content: body,
  })
})

test("stores a repeated upload once", async ({ server, api, tenant }) => {
  const body = createBundle()
  await Promise.all([1, 2].map(() => api.request(diagnosticRoutes.uploadBundle, { body })))
  const admin = await signInAgent(server.url, await tenant.createAgent({ role: "admin" }))

  expect((await admin.api.request(diagnosticRoutes.listBundles, { query: {} })).items).toHaveLength(
    1,
  )
})

test("accepts a bundle about a call that never reached the server", async ({ api }) => {
  const body = createBundle({ callId: randomUUID() })

  expect(await api.request(diagnosticRoutes.uploadBundle, { body })).toMatchObject({ callId: null })
})

test("stores no field that a bundle is not meant to have", async ({ server, api, tenant }) => {
  await api.request(diagnosticRoutes.uploadBundle, {
    body: createBundle({ accessToken: "secret" }),
  })

  const [bundle] = await tenant.runTransaction((tx) => tx.select().from(diagnosticBundles))
  expect(await readFile(server.context.files.getFilePath(bundle!.fileKey), "utf8")).not.toContain(
    "secret",
  )
})

test("deletes a bundle and its file after 90 days", async ({ server, api, tenant }) => {
  const { database, files } = server.context
  const listBundles = () => tenant.runTransaction((tx) => tx.select().from(diagnosticBundles))
  await api.request(diagnosticRoutes.uploadBundle, { body: createBundle() })
  const [bundle] = await listBundles()

  await database.pool.query(`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs
    where run_at - now() between interval '89 days' and interval '91 days'`)

  await expect.poll(() => existsSync(files.getFilePath(bundle!.fileKey))).toBe(false)
  expect(await listBundles()).toEqual([])
})
