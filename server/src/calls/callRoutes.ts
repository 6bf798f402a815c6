import { callRoutes } from "@jackfield/protocol/calls"
import { and, eq, isNotNull, isNull, sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { callEvents, callRecords } from "../db/schema/callRecords"
import { agents, queueMembers, queues } from "../db/schema/workspace"
import type { Principal } from "../http/authenticator.types"
import { requireRow } from "../http/requestError"
import { canViewActivity } from "../inbox/activityViewers"
import type { ServerContext } from "../serverContext.types"
import { displayedPresence, listAgentPresences } from "./routing/presence"

export function registerCallRoutes({ router, files }: ServerContext): void {
  router.addRoute(callRoutes.getCall, async ({ tx, principal, params: { id } }) => {
    const record = requireRow(
      await tx.select().from(callRecords).where(eq(callRecords.id, id)),
      `Call ${id}`,
    )
    const { taskId, recordingFileKey, voicemailFileKey } = record
    const hasRecording = recordingFileKey && (await canPlayRecording(tx, principal, taskId))
    const hasVoicemail = voicemailFileKey && (await canPlayVoicemail(tx, principal, id))
    return {
      ...record,
      recordingUrl: hasRecording ? await files.createDownloadUrl(recordingFileKey) : null,
      voicemailUrl: hasVoicemail ? await files.createDownloadUrl(voicemailFileKey) : null,
      events: await tx
        .select()
        .from(callEvents)
        .where(eq(callEvents.callId, id))
        .orderBy(callEvents.sequence),
    }
  })

  router.addRoute(callRoutes.listTransferTargets, async ({ tx, principal }) => {
    const presences = await listAgentPresences(tx, principal.tenantId)
    return {
      agents: presences.filter((agent) => agent.id !== principal.agentId),
      queues: await listQueueTargets(tx, principal),
    }
  })
}

async function canPlayRecording(
  tx: Transaction,
  principal: Principal,
  taskId: string,
): Promise<boolean> {
  if (principal.role === "admin") return true
  const isOwnRecord = and(
    eq(callRecords.taskId, taskId),
    eq(callRecords.agentId, principal.agentId),
  )
  return (await tx.$count(callRecords, and(isOwnRecord, isNotNull(callRecords.answeredAt)))) > 0
}

async function canPlayVoicemail(
  tx: Transaction,
  principal: Principal,
  id: string,
): Promise<boolean> {
  return principal.role === "admin" || canViewActivity(tx, principal, { kind: "call", id })
}

function listQueueTargets(
  tx: Transaction,
  { tenantId, agentId }: Principal,
): Promise<{ id: string; name: string; freeAgentCount: number }[]> {
  const isFreeColleague = sql`${agents.id} <> ${agentId} and ${displayedPresence} = 'free'`
  return tx
    .select({
      id: queues.id,
      name: queues.name,
      freeAgentCount: sql`count(*) filter (where ${isFreeColleague})`.mapWith(Number),
    })
    .from(queues)
    .leftJoin(queueMembers, eq(queueMembers.queueId, queues.id))
    .leftJoin(agents, and(eq(agents.tenantId, tenantId), eq(agents.id, queueMembers.agentId)))
    .where(isNull(queues.removedAt))
    .groupBy(queues.tenantId, queues.id)
    .orderBy(queues.name, queues.id)
}
