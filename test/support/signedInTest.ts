import type { ApiClient } from "./apiClient"
import { test as serverTest } from "./serverTest"
import { signInAgent, type TestAgent } from "./testTenant"

/** The server's `test`, with an agent of the tenant and an API client signed in as them. */
export const test = serverTest.extend<{ agent: TestAgent; api: ApiClient }>({
  agent: async ({ tenant }, provide) => provide(await tenant.createAgent()),
  api: async ({ server, agent }, provide) => provide((await signInAgent(server.url, agent)).api),
})
