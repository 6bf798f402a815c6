import { numberAdminRoutes } from "@jackfield/protocol/admin/numbers"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"

import type { Transaction } from "../db/database"
import type { Principal } from "../http/authenticator.types"
import { enqueueJob } from "../jobs/jobQueue"
import type { ServerContext } from "../serverContext.types"
import { deleteAudioFileJob, storeAudioUpload } from "./audio/audioFiles"
import { recordWorkspaceChange } from "./auditLog"
import { requireNumber, serializeNumber, updateNumberRow } from "./numberQueries"
import { lockTenant } from "./tenantQueries"
import type { NumberRow } from "./usableNumbers"

export function registerGreetingRoutes(context: ServerContext): void {
  const { router, files } = context

  router.addNonTransactionalRoute(
    numberAdminRoutes.uploadGreeting,
    async ({ principal, params, http }) => {
      const upload = { tenantId: principal.tenantId, category: "greetings", request: http.req }
      const number = await storeAudioUpload(context, upload, (tx, { fileKey }) =>
        replaceGreeting(tx, principal, params.id, fileKey),
      )
      return serializeNumber(files, number)
    },
  )

  router.addRoute(numberAdminRoutes.removeGreeting, async ({ tx, principal, params }) =>
    serializeNumber(files, await replaceGreeting(tx, principal, params.id, null)),
  )
}

async function replaceGreeting(
  tx: Transaction,
  principal: Principal,
  numberId: string,
  greetingFileKey: string | null,
): Promise<NumberRow> {
  await lockTenant(tx, principal.tenantId)
  const number = await requireNumber(tx, principal.tenantId, numberId)
  if (number.greetingFileKey) {
    await enqueueJob(tx, deleteAudioFileJob, { fileKey: number.greetingFileKey })
  }
  await recordWorkspaceChange(tx, principal, "numbers", {
    action: greetingFileKey ? "number.greeting_uploaded" : "number.greeting_removed",
    subject: formatPhoneNumber(number.e164),
  })
  return updateNumberRow(tx, number, { greetingFileKey })
}
