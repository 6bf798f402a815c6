import { accountRoutes } from "@jackfield/protocol/accounts"
import { z } from "zod"

import { installFakeBackend } from "../../../test/app/fakeBackend"
import { createHttpClient } from "./httpClient"

function setUpClient() {
  const { server } = installFakeBackend()
  return {
    server,
    http: createHttpClient("https://jackfield.test", { trackRequest: () => () => {} }),
  }
}

test.each([
  ["network", "network"],
  ["timeout", "timeout"],
  [{ status: 502 }, "server"],
  [{ code: "internal" }, "server"],
  [{ code: "unauthorized" }, "unauthorized"],
  [{ code: "forbidden" }, "forbidden"],
  [{ code: "not_found" }, "not_found"],
  [{ code: "rate_limited" }, "rate_limited"],
  [{ code: "conflict" }, "rejected"],
] as const)("classifies %j as %s", async (fault, kind) => {
  const { server, http } = setUpClient()
  server.fail(accountRoutes.getProfile, fault)

  await expect(http.request(accountRoutes.getProfile)).rejects.toMatchObject({ failure: { kind } })
})

test.each([401, 403, 404])("does not take a proxy's %i for a refusal", async (status) => {
  const { server, http } = setUpClient()
  server.fail(accountRoutes.getProfile, { status })

  await expect(http.request(accountRoutes.getProfile)).rejects.toMatchObject({
    failure: { kind: "network" },
  })
})

test("rejects a response that does not match the route's schema", async () => {
  const { server, http } = setUpClient()
  const route = { ...accountRoutes.getProfile, path: "/api/other" }
  server.handle({ ...route, response: z.string() }, () => "<html>")

  await expect(http.request(route)).rejects.toMatchObject({ failure: { kind: "bad_response" } })
})
