import { readFileSync } from "node:fs"

import { customerRoutes } from "@jackfield/protocol/customers"
import { exportRoutes, importRoutes } from "@jackfield/protocol/imports"
import { describe, expect } from "vitest"

import type { ApiClient } from "../../../test/support/apiClient"
import { importCustomerFile } from "../../../test/support/importClient"
import { test as serverTest } from "../../../test/support/serverTest"
import { connectSocket } from "../../../test/support/socketClient"
import { signInAgent } from "../../../test/support/testTenant"
import { callRecords } from "../db/schema/callRecords"
import { customerImportBatches } from "../db/schema/imports"
import { enqueueJob } from "../jobs/jobQueue"
import { importJob } from "./importJob"
import { insertImport, matchBatch } from "./importQueries"

const test = serverTest.extend<{ api: ApiClient }>({
  api: async ({ server, tenant }, provide) =>
    provide((await signInAgent(server.url, await tenant.createAgent({ role: "admin" }))).api),
})

const ZOE = { name: "Zoë Marsh", email: "zoe@example.com", phones: ["+447700900201"] }
const createCustomer = (api, body) => api.request(customerRoutes.createCustomer, { body })
const listCustomers = async (api) => (await api.request(customerRoutes.searchCustomers)).items
const importRows = (api, ...lines) =>
  importCustomerFile(api, ["name,email,phone", ...lines].join("\n"))

describe("import", () => {
  test("saves the good row and gives each rejected row its line and cause", async ({ api }) => {
    const report = await importCustomerFile(
      api,
      readFileSync("test/fixtures/customers/bad-rows.csv"),
    )

    expect(report).toMatchObject({ created: 1, updated: 0, unchanged: 0, rejected: 3 })
    expect(report.rows.slice(1)).toMatchObject([
      { line: 3, error: expect.stringContaining("scientific notation") },
      { line: 4, error: expect.stringContaining("too short") },
      { line: 5, error: expect.stringContaining("line 2") },
    ])
    expect(await listCustomers(api)).toMatchObject([ZOE])
  })

  test("tells connected apps that the customers changed", async ({ api, server, tenant }) => {
    const { accessToken } = await signInAgent(server.url, await tenant.createAgent())
    const socket = await connectSocket(server.url, accessToken)

    await importRows(api, "Zoë Marsh,zoe@example.com,07700 900201")

    expect(await socket.waitForEvent("workspace.changed")).toEqual({ resource: "customers" })
    socket.close()
  })

  test("a dry run saves nothing", async ({ api }) => {
    const report = await importCustomerFile(
      api,
      readFileSync("test/fixtures/customers/clean.csv"),
      { dryRun: true },
    )

    expect(report.created).toBe(3)
    expect(await listCustomers(api)).toEqual([])
  })

  test("repeating a file of several batches changes nothing", async ({ api }) => {
    const lines = Array.from(
      { length: 700 },
      (_, index) => `Customer ${index},,0${7_700_900_000 + index}`,
    )
    await importRows(api, ...lines, lines[0])

    expect(await importRows(api, ...lines, lines[0])).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 700,
      rejected: 1,
    })
  })

  test("a match by email gains the phone, and a blank cell erases nothing", async ({ api }) => {
    await createCustomer(api, ZOE)

    await importRows(api, ",zoe@example.com,07700900299")

    expect(await listCustomers(api)).toMatchObject([
      { ...ZOE, phones: ["+447700900201", "+447700900299"] },
    ])
  })

  test("a row that matches two customers is rejected", async ({ api }) => {
    await createCustomer(api, ZOE)
    await createCustomer(api, { name: "Chidi Okafor", phones: ["07700900202"] })

    const { rows } = await importRows(api, "Zoë,zoe@example.com,07700900202")

    expect(rows[0].error).toBe("The row matches two customers: Chidi Okafor and Zoë Marsh.")
  })

  test("an interrupted import resumes after its last saved batch", async ({ api, tenant }) => {
    const { id: customerId } = await createCustomer(api, ZOE)
    const { id } = await tenant.runTransaction(async (tx) => {
      const customerImport = await insertImport(tx, [[], [{ ...ZOE, line: 3 }]])
      await tx
        .update(customerImportBatches)
        .set({ plannedRows: [{ ...ZOE, line: 2, outcome: "created", customerId }] })
        .where(matchBatch(customerImport.id, 0))
      await enqueueJob(tx, importJob, { tenantId: tenant.id, importId: customerImport.id })
      return customerImport
    })

    await expect
      .poll(() => api.request(importRoutes.getReport, { params: { id } }))
      .toMatchObject({ created: 1, rejected: 1 })
  })

  test("an import whose attempts all died is marked failed", async ({ api, server, tenant }) => {
    const { id } = await tenant.runTransaction((tx) => insertImport(tx, [[{ ...ZOE, line: 2 }]]))
    const runJob = server.context.jobs.taskList[importJob.name]

    await runJob(
      { tenantId: tenant.id, importId: id },
      { job: { attempts: importJob.maxAttempts } },
    )

    const progress = await api.request(importRoutes.getProgress, { params: { id } })
    expect(progress).toMatchObject({ status: "failed", processedRowCount: 0 })
  })
})

describe("export", () => {
  const exportCustomers = async (api) => (await api.fetch(exportRoutes.exportCustomers.path)).text()

  test("escapes cells that a spreadsheet would run as formulas", async ({ api }) => {
    await createCustomer(api, { name: "=1+1", phones: ["07700900201"] })

    expect(await exportCustomers(api)).toBe("Name,Email,Phones\r\n'=1+1,,'+447700900201\r\n")
  })

  test("importing the export changes nothing", async ({ api }) => {
    const names = ["=1+1", "'=1", '="x"', "<b>x</b>", 'Okafor,  "Chidi"; Jr', "Zoe\u0308", "None"]
    for (const [index, name] of names.entries()) {
      await createCustomer(api, {
        name,
        email: "shared@example.com",
        phones: [`0770090030${index}`, `+1415555012${index}`],
      })
    }

    const report = await importCustomerFile(api, await exportCustomers(api))

    expect(report).toMatchObject({ created: 0, updated: 0, unchanged: names.length, rejected: 0 })
  })

  test("lists calls", async ({ api, tenant }) => {
    const number = await tenant.createNumber()
    await tenant.insertRow(callRecords, {
      taskId: "task-1",
      direction: "inbound",
      toE164: number.e164,
      numberId: number.id,
      state: "missed",
      startedAt: new Date("2026-06-01T09:30:00Z"),
    })

    const content = await (await api.fetch(exportRoutes.exportCalls.path)).text()

    expect(content).toContain(
      `task-1,2026-06-01T09:30:00Z,,0,inbound,Withheld,'${number.e164},,,,missed`,
    )
  })
})
