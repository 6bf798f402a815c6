import { test as baseTest } from "vitest"

import { startTestServer, type TestServer } from "./testServer"
import { createTestTenant, type TestTenant } from "./testTenant"

/** Vitest's `test`, with one server for the file and a new tenant for each test. */
export const test = baseTest.extend<{ server: TestServer; tenant: TestTenant }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer()
      await provide(server)
      await server.stop()
    },
    { scope: "file" },
  ],
  tenant: async ({ server }, provide) => provide(await createTestTenant(server.context.database)),
})
