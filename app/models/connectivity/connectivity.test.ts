import { accountRoutes } from "@jackfield/protocol/accounts"
import { QueryObserver } from "@tanstack/react-query"

import { advanceTime, startTestApp, type TestApp } from "../../../test/app/testApp"

const isOnline = (app: TestApp) => app.runtime.connectivity.store.getState().isOnline

test("a slow request shows as offline until it is answered", async () => {
  const app = await startTestApp()
  app.server.handle(
    accountRoutes.getProfile,
    () => new Promise((resolve) => setTimeout(resolve, 8000, app.agent)),
  )
  void app.session.api.request(accountRoutes.getProfile)

  await advanceTime(6000)
  expect(isOnline(app)).toBe(false)
  await advanceTime(2000)
  expect(isOnline(app)).toBe(true)
})

test("a refusal does not show as offline", async () => {
  const app = await startTestApp()
  app.server.fail(accountRoutes.getProfile, { code: "forbidden" })
  await expect(app.session.api.request(accountRoutes.getProfile)).rejects.toThrow()

  expect(isOnline(app)).toBe(true)
})

test("a query that failed in an outage loads once the server answers again", async () => {
  const app = await startTestApp()
  app.server.setReachable(false)
  const { api, queryClient } = app.session
  const observer = new QueryObserver(queryClient, {
    queryKey: ["example"],
    queryFn: () => api.request(accountRoutes.getProfile),
  })
  observer.subscribe(() => {})
  await advanceTime(5000)
  expect(isOnline(app)).toBe(false)

  app.server.setReachable(true)
  await advanceTime(15_000)
  expect(isOnline(app)).toBe(true)
  expect(observer.getCurrentResult().data).toEqual(app.agent)
})
