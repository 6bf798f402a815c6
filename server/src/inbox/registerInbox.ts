import { getCallSubject, inboxRoutes, type TimelineSubject } from "@jackfield/protocol/inbox"
import { eq } from "drizzle-orm"

import { listNotes } from "../customers/noteQueries"
import { runAsTenant } from "../db/database"
import { callRecords } from "../db/schema/callRecords"
import { RequestError, requireRow } from "../http/requestError"
import type { Router } from "../http/router"
import type { ServerContext } from "../serverContext.types"
import { activityTopic } from "./activityTopic"
import { listViewerIds } from "./activityViewers"
import { countUnread, listInbox } from "./inboxQueries"
import { listTimeline } from "./timelineQueries"

export function registerInbox(context: ServerContext): void {
  registerInboxRoutes(context.router)
  forwardActivityToViewers(context)
}

function registerInboxRoutes(router: Router): void {
  router.addRoute(inboxRoutes.listInbox, ({ tx, principal, query }) =>
    listInbox(tx, principal, query),
  )

  router.addRoute(inboxRoutes.countUnread, ({ tx, principal }) => countUnread(tx, principal))

  router.addRoute(inboxRoutes.listTimeline, ({ tx, query: { cursor, limit, ...subject } }) => {
    if (Object.keys(subject).length !== 1)
      throw new RequestError("invalid_request", "Give exactly one of customerId, e164 and callId")
    return listTimeline(tx, subject as TimelineSubject, { cursor, limit })
  })

  router.addRoute(inboxRoutes.getCallContext, async ({ tx, params }) => {
    const rows = await tx.select().from(callRecords).where(eq(callRecords.id, params.id))
    const call = requireRow(rows, `Call ${params.id}`)
    const contacts = await listTimeline(tx, getCallSubject(call), {
      limit: 1,
      excludedTaskId: call.taskId,
    })
    const notes = call.customerId ? await listNotes(tx, call.customerId, { limit: 1 }) : undefined
    return { latestNote: notes?.items[0] ?? null, lastContact: contacts.items[0] ?? null }
  })
}

function forwardActivityToViewers({ changes, sockets, database }: ServerContext): void {
  changes.subscribe(activityTopic, async ({ tenantId, kind, id }) => {
    const tenantSockets = sockets.listTenantSockets(tenantId)
    if (tenantSockets.length === 0) return
    const viewerIds = new Set(
      await runAsTenant(database, tenantId, (tx) => listViewerIds(tx, { kind, id })),
    )
    for (const socket of tenantSockets) {
      if (viewerIds.has(socket.principal.agentId))
        socket.sendEvent({ type: "inbox.changed", payload: { kind, id } })
    }
  })
}
