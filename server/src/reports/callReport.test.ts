import { reportRoutes } from "@jackfield/protocol/admin/reports"
import { settingsAdminRoutes } from "@jackfield/protocol/admin/settings"
import { addSeconds } from "date-fns/addSeconds"
import { eq } from "drizzle-orm"
import { expect } from "vitest"

import { insertCall } from "../../../test/support/activityBuilders"
import { test as adminTest } from "../../../test/support/adminTest"
import { callRecords } from "../db/schema/callRecords"

const DAY = { from: "2026-07-01", to: "2026-07-01" }
const WEEK = { from: "2026-06-29", to: "2026-07-05" }

/** 1 July 2026 in New York, with a call just before it and one just after. */
const SCRIPTED_CALLS = [
  { at: "06-30T23:59", queue: "Sales", agent: "Ada", waitSec: 99, durationSec: 999, avgMos: 1 },
  { at: "07-01T00:00", queue: "Sales", agent: "Ada", waitSec: 10, durationSec: 100, avgMos: 4.4 },
  { at: "07-01T09:05", queue: "Sales", agent: "Ben", waitSec: 20, durationSec: 60, avgMos: 4 },
  { at: "07-01T09:06", origin: "transfer", agent: "Ada", waitSec: 7, durationSec: 200, avgMos: 3 },
  { at: "07-01T09:30", queue: "Sales", state: "missed" },
  { at: "07-01T11:00", queue: "Care", state: "missed" },
  { at: "07-01T11:30", origin: "transfer", agent: "Ben", state: "missed" },
  { at: "07-01T12:00", agent: "Ben", state: "missed" },
  { at: "07-01T14:00", direction: "outbound", agent: "Ben", waitSec: 15, durationSec: 40 },
  { at: "07-01T15:00", direction: "outbound", agent: "Ben" },
  { at: "07-01T23:59", queue: "Care", agent: "Ada", waitSec: 60, state: "active" },
  { at: "07-02T00:00", queue: "Care", state: "missed" },
]

const test = adminTest.extend({
  idByName: [
    async ({ tenant, api }, provide) => {
      await api.request(settingsAdminRoutes.updateSettings, {
        body: { timeZone: "America/New_York" },
      })
      const number = await tenant.createNumber()
      const idByName = {}
      for (const name of ["Ada", "Ben"])
        idByName[name] = (await tenant.createAgent({ displayName: name })).id
      for (const name of ["Sales", "Care"])
        idByName[name] = (await tenant.createQueue([], { name })).id
      for (const call of SCRIPTED_CALLS)
        await insertCall(tenant, number, buildRecord(call, idByName))
      await provide(idByName)
    },
    { auto: true },
  ],
})

function buildRecord({ at, queue, agent, waitSec, ...values }, idByName) {
  const startedAt = new Date(`2026-${at}-04:00`)
  return {
    queueId: idByName[queue],
    agentId: idByName[agent],
    startedAt,
    answeredAt: waitSec ? addSeconds(startedAt, waitSec) : null,
    endedAt:
      values.state === "active"
        ? null
        : addSeconds(startedAt, (waitSec ?? 30) + (values.durationSec ?? 0)),
    ...values,
  }
}

const getReport = (api, query) => api.request(reportRoutes.getCallReport, { query })

test("the totals count each customer call once, within the tenant's day", async ({ api }) => {
  expect((await getReport(api, DAY)).totals).toEqual({
    answeredCount: 3,
    missedCount: 3,
    outboundCount: 2,
    handledCount: 4,
    avgWaitSec: (10 + 20 + 60) / 3,
    avgHandlingSec: (100 + 60 + 200 + 40) / 4,
    avgMos: expect.closeTo((4.4 + 4 + 3) / 3),
  })
})

test("each queue has its own figures", async ({ api }) => {
  expect((await getReport(api, DAY)).queues).toMatchObject([
    {
      name: "Sales",
      answeredCount: 2,
      missedCount: 1,
      avgWaitSec: 15,
      avgHandlingSec: 80,
      avgMos: 4.2,
    },
    {
      name: "Care",
      answeredCount: 1,
      missedCount: 1,
      avgWaitSec: 60,
      avgHandlingSec: null,
      avgMos: null,
    },
  ])
})

test("an agent's handling time includes the calls transferred to them", async ({ api }) => {
  expect((await getReport(api, DAY)).agents).toMatchObject([
    { name: "Ada", answeredCount: 2, missedCount: 0, outboundCount: 0, avgHandlingSec: 150 },
    { name: "Ben", answeredCount: 1, missedCount: 1, outboundCount: 2, avgHandlingSec: 50 },
  ])
})

test("one day is split into local hours", async ({ api }) => {
  const { intervals } = await getReport(api, DAY)

  expect(intervals.flatMap(({ answeredCount }, hour) => (answeredCount > 0 ? hour : []))).toEqual([
    0, 9, 23,
  ])
})

test("a longer period is split into local days, empty ones included", async ({ api }) => {
  const { intervals } = await getReport(api, { from: "2026-06-29", to: "2026-07-02" })

  expect(intervals.map(({ answeredCount }) => answeredCount)).toEqual([0, 1, 3, 0])
  expect(intervals.map(({ missedCount }) => missedCount)).toEqual([0, 0, 3, 1])
})

test("a call that ends after its day was reported on is counted in the next report", async ({
  tenant,
  api,
}) => {
  const { totals } = await getReport(api, WEEK)

  await tenant.runTransaction((tx) =>
    tx
      .update(callRecords)
      .set({ state: "ended", endedAt: new Date() })
      .where(eq(callRecords.state, "active")),
  )

  expect((await getReport(api, WEEK)).totals.handledCount).toBe(totals.handledCount + 1)
})

test("days already reported on follow a change of time zone", async ({ api }) => {
  await getReport(api, WEEK)

  await api.request(settingsAdminRoutes.updateSettings, { body: { timeZone: "UTC" } })

  const { intervals } = await getReport(api, WEEK)
  expect(intervals.map(({ answeredCount }) => answeredCount)).toEqual([0, 0, 3, 1, 0, 0, 0])
})

test("simultaneous first reports count each call once", async ({ api }) => {
  const reports = await Promise.all([1, 2, 3].map(() => getReport(api, WEEK)))

  for (const { totals } of reports) {
    expect(totals).toMatchObject({
      answeredCount: 4,
      missedCount: 4,
      avgWaitSec: (99 + 10 + 20 + 60) / 4,
    })
  }
})

test("a queue filter and an agent filter combine", async ({ api, idByName }) => {
  const { totals } = await getReport(api, {
    ...DAY,
    queueId: idByName.Sales,
    agentId: idByName.Ben,
  })

  expect(totals).toMatchObject({ answeredCount: 1, missedCount: 0, avgWaitSec: 20 })
})

test("a period with no calls has zero counts and no averages", async ({ api }) => {
  const { totals } = await getReport(api, { from: "2026-01-01", to: "2026-01-31" })

  expect(totals).toMatchObject({ answeredCount: 0, avgWaitSec: null })
})

test.for([
  ["2026-06-30", "ends before it starts"],
  ["2027-07-02", "at most 366 days"],
])("a period from 1 July 2026 to %s is refused", async ([to, message], { api }) => {
  await expect(getReport(api, { ...DAY, to })).rejects.toThrow(message)
})
