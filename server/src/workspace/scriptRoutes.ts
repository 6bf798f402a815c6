import { scriptAdminRoutes } from "@jackfield/protocol/admin/scripts"
import { eq } from "drizzle-orm"

import { getOnlyRow } from "../db/database"
import { cannedResponses } from "../db/schema/workspace"
import { requireRow } from "../http/requestError"
import { enqueueJob } from "../jobs/jobQueue"
import type { ServerContext } from "../serverContext.types"
import { deleteAudioFileJob, storeAudioUpload } from "./audio/audioFiles"
import { recordWorkspaceChange } from "./auditLog"
import { listScripts, serializeScript } from "./scriptQueries"

export function registerScriptRoutes(context: ServerContext): void {
  const { router, files } = context

  router.addRoute(scriptAdminRoutes.listScripts, async ({ tx }) => ({
    items: await listScripts(tx, files),
  }))

  router.addNonTransactionalRoute(scriptAdminRoutes.addScript, ({ principal, query, http }) => {
    const upload = { tenantId: principal.tenantId, category: "scripts", request: http.req }
    return storeAudioUpload(context, upload, async (tx, audio) => {
      const values = { ...audio, title: query.title }
      const script = getOnlyRow(await tx.insert(cannedResponses).values(values).returning())
      await recordWorkspaceChange(tx, principal, "scripts", {
        action: "script.added",
        subject: script.title,
      })
      return serializeScript(files, script)
    })
  })

  router.addRoute(scriptAdminRoutes.updateScript, async ({ tx, principal, params, body }) => {
    const matchesScript = eq(cannedResponses.id, params.id)
    const scripts = await tx.select().from(cannedResponses).where(matchesScript).for("update")
    const script = requireRow(scripts, `Script ${params.id}`)
    const { title = script.title, active = script.active } = body
    await tx.update(cannedResponses).set({ title, active }).where(matchesScript)
    await recordWorkspaceChange(tx, principal, "scripts", {
      action: "script.updated",
      subject: title,
      before: { Title: script.title, Active: script.active },
      after: { Title: title, Active: active },
    })
    return serializeScript(files, { ...script, title, active })
  })

  router.addRoute(scriptAdminRoutes.removeScript, async ({ tx, principal, params }) => {
    const { title, fileKey } = requireRow(
      await tx.delete(cannedResponses).where(eq(cannedResponses.id, params.id)).returning(),
      `Script ${params.id}`,
    )
    await enqueueJob(tx, deleteAudioFileJob, { fileKey })
    await recordWorkspaceChange(tx, principal, "scripts", {
      action: "script.removed",
      subject: title,
    })
  })
}
