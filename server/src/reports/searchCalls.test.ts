import { callReplayRoutes } from "@jackfield/protocol/admin/callReplay"
import { settingsAdminRoutes } from "@jackfield/protocol/admin/settings"
import { expect } from "vitest"

import { insertCall } from "../../../test/support/activityBuilders"
import { test as adminTest } from "../../../test/support/adminTest"

const test = adminTest.extend({
  findTaskIds: async ({ tenant, admin, api }, provide) => {
    await api.request(settingsAdminRoutes.updateSettings, { body: { timeZone: "Europe/London" } })
    const number = await tenant.createNumber()
    for (const values of [
      { taskId: "first", startedAt: new Date("2026-07-01T22:59Z"), fromE164: "+447700900123" },
      {
        taskId: "second",
        startedAt: new Date("2026-07-01T23:00Z"),
        agentId: admin.id,
        fromE164: null,
      },
      { taskId: "third", startedAt: new Date("2026-07-02T23:00Z"), fromE164: "+447700900123" },
    ]) {
      await insertCall(tenant, number, values)
    }

    await provide(async function findTaskIds(query) {
      const page = await api.request(callReplayRoutes.searchCalls, {
        query: { ...query, limit: 2 },
      })
      const laterIds = page.nextCursor
        ? await findTaskIds({ ...query, cursor: page.nextCursor })
        : []
      return [...page.items.map(({ taskId }) => taskId), ...laterIds]
    })
  },
})

test.for([
  [{}, ["third", "second", "first"]],
  [{ q: " SECOND " }, ["second"]],
  [{ q: "07700 900123" }, ["third", "first"]],
  [{ q: "' or 1=1 --" }, []],
  [{ from: "2026-07-02", to: "2026-07-02" }, ["second"]],
])("a search for %o finds %o", async ([query, expected], { findTaskIds }) => {
  expect(await findTaskIds(query)).toEqual(expected)
})

test("a search by agent finds only their calls", async ({ admin, findTaskIds }) => {
  expect(await findTaskIds({ agentId: admin.id })).toEqual(["second"])
})
