import { callReplayRoutes } from "@jackfield/protocol/admin/callReplay"
import { reportRoutes } from "@jackfield/protocol/admin/reports"
import { differenceInSeconds } from "date-fns/differenceInSeconds"
import { isNotNull } from "drizzle-orm"

import { listAgentPresences } from "../calls/routing/presence"
import { listWaitingCallers } from "../calls/routing/waitingCallers"
import { agents } from "../db/schema/workspace"
import type { ServerContext } from "../serverContext.types"
import { getTenant } from "../workspace/tenantQueries"
import { buildCallReplay } from "./callReplay"
import { buildCallReport } from "./callReport"
import { searchCalls } from "./searchCalls"

export function registerReports({ router, files }: ServerContext): void {
  router.addRoute(reportRoutes.getLiveStatus, async ({ tx, principal }) => ({
    waitingCalls: (await listWaitingCallers(tx)).map((caller) => ({
      ...caller,
      waitSec: differenceInSeconds(new Date(), caller.waitingSince),
    })),
    agents: await listAgentPresences(tx, principal.tenantId, isNotNull(agents.passwordHash)),
  }))

  router.addRoute(reportRoutes.getCallReport, async ({ tx, principal, query }) =>
    buildCallReport(tx, await getTenant(tx, principal.tenantId), query),
  )

  router.addRoute(callReplayRoutes.searchCalls, async ({ tx, principal, query }) =>
    searchCalls(tx, await getTenant(tx, principal.tenantId), query),
  )

  router.addRoute(callReplayRoutes.getReplay, ({ tx, params }) =>
    buildCallReplay(tx, files, params.taskId),
  )
}
