import { eq } from "drizzle-orm"

import { sessionEndedTopic } from "../../accounts/sessions"
import { runAsTenant } from "../../db/database"
import { sessions } from "../../db/schema/accounts"
import type { CallContext } from "../callContext.types"
import { leaveCall } from "../legs/agentLegs"
import { AGENT_HUNG_UP } from "../task/outcomes"
import { groupLiveTasksByTenant, listLiveTasks } from "../task/taskLookups"
import { handleTaskEvent } from "../task/updateTask"

/** A device that has been signed out must not go on hearing a customer. */
export function hangUpCallsOfEndedSessions(context: CallContext): void {
  context.changes.subscribe(sessionEndedTopic, ({ sessionId }) => hangUpSession(context, sessionId))
  context.changes.onResync(() => hangUpDeletedSessions(context))
}

function hangUpSession(context: CallContext, sessionId: string): void {
  const outcome = { ...AGENT_HUNG_UP, detail: { sessionEnded: true } }
  for (const task of listLiveTasks(context)) {
    const leg = task.agentLegs.find(({ session }) => session.sessionId === sessionId)
    if (leg) handleTaskEvent(task, () => leaveCall(task, leg, outcome))
  }
}

/** Catches up with the sessions that ended while the change feed was disconnected. */
async function hangUpDeletedSessions(context: CallContext): Promise<void> {
  for (const [tenantId, tasks] of groupLiveTasksByTenant(context)) {
    const legs = tasks.flatMap((task) => task.agentLegs)
    const rows = await runAsTenant(context.database, tenantId, (tx) =>
      tx.select({ id: sessions.id }).from(sessions).where(eq(sessions.tenantId, tenantId)),
    )
    const sessionIds = new Set(rows.map((row) => row.id))
    for (const { session } of legs) {
      if (!sessionIds.has(session.sessionId)) hangUpSession(context, session.sessionId)
    }
  }
}
