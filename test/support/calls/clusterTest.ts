import type { Environment } from "../../../server/src/settings/settings"
import { type ServerProcess, startServerProcess } from "../serverProcess"
import { startTestServer, type TestServer } from "../testServer"
import { test as callTest } from "./callTest"
import { startDatabaseProxy } from "./databaseProxy"

interface ClusterFixtures {
  /** Starts another node of the installation in this process. */
  startNode: (environment?: Environment) => Promise<TestServer>
  /** Starts another node in a process of its own, which the test can signal. */
  startNodeProcess: (environment?: Environment) => Promise<ServerProcess>
  databaseProxy: Awaited<ReturnType<typeof startDatabaseProxy>>
}

/** The call test's fixtures, and further nodes that stop when the test ends. */
export const test = callTest.extend<ClusterFixtures>({
  databaseProxy: async ({ server: { installation } }, provide) => {
    const proxy = await startDatabaseProxy(installation.databaseUrl)
    await provide(proxy)
    proxy.close()
  },
  startNode: async ({ server: { installation } }, provide) => {
    const nodes: TestServer[] = []
    await provide(async (environment) => {
      const node = await startTestServer({ installation, environment })
      nodes.push(node)
      return node
    })
    await Promise.all(nodes.map((node) => node.stop()))
  },
  startNodeProcess: async ({ server: { installation } }, provide) => {
    const nodes: ServerProcess[] = []
    await provide(async (environment) => {
      const node = await startServerProcess({ ...installation.environment, ...environment })
      nodes.push(node)
      return node
    })
    await Promise.all(nodes.map((node) => node.stop()))
  },
})
