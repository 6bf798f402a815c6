import { workspaceRoutes } from "@jackfield/protocol/workspace"
import type { ApisauceConfig } from "apisauce"

import { buildAgent, buildTenantNumber } from "./builders"
import { createFakeSignIn } from "./fakeSignIn"
import { createInMemoryServer } from "./inMemoryServer"
import { createScriptedSocket } from "./scriptedSocket"

const apisauce = jest.requireActual("apisauce")
const createApisauce = apisauce.create

/** Routes the app's HTTP requests and WebSocket to stand-ins, for one agent of a GB tenant. */
export function installFakeBackend() {
  const agent = buildAgent()
  const workspace = {
    tenant: { id: agent.tenantId, name: "Example Support", defaultRegion: "GB" },
    numbers: [buildTenantNumber()],
  }
  const server = createInMemoryServer()
  const signIn = createFakeSignIn(server, agent)
  const socket = createScriptedSocket(signIn.isTokenValid)
  server.handle(workspaceRoutes.getWorkspace, () => workspace)

  apisauce.create = (config: ApisauceConfig) =>
    createApisauce({ ...config, adapter: server.handleRequest })
  Object.assign(globalThis, { WebSocket: socket.WebSocket })
  return { agent, workspace, server, signIn, socket }
}
