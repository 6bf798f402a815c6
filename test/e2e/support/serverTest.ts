import { test as baseTest } from "@playwright/test"

import { startTestServer, type TestServer } from "../../support/testServer"
import { createTestTenant, type TestTenant } from "../../support/testTenant"

/** Playwright's `test`, with one real server for each worker and a new tenant for each test. */
export const test = baseTest.extend<{ tenant: TestTenant }, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        environment: { CORS_ORIGINS: process.env.E2E_APP_URL },
        consoleDirectory: process.env.E2E_CONSOLE_DIRECTORY,
      })
      await provide(server)
      await server.stop()
    },
    { scope: "worker" },
  ],
  tenant: async ({ server }, provide) => provide(await createTestTenant(server.context.database)),
})
