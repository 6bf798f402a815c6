import { accountRoutes } from "@jackfield/protocol/accounts"

import { agents } from "../db/schema/workspace"
import { publishChange } from "../realtime/changeFeed"
import type { ServerContext } from "../serverContext.types"
import { requireUsableNumber } from "../workspace/usableNumbers"
import { workspaceTopic } from "../workspace/workspaceTopic"
import { getAgent, matchAgent } from "./agentQueries"

export function registerProfileRoutes({ router }: ServerContext): void {
  router.addRoute(accountRoutes.getProfile, ({ tx, principal }) => getAgent(tx, principal))

  router.addRoute(accountRoutes.updateProfile, async ({ tx, principal, body }) => {
    if (body.defaultNumberId) await requireUsableNumber(tx, principal, body.defaultNumberId)
    if (Object.keys(body).length > 0) {
      await tx.update(agents).set(body).where(matchAgent(principal))
      await publishChange(tx, workspaceTopic, { tenantId: principal.tenantId, resource: "agents" })
    }
    return getAgent(tx, principal)
  })
}
