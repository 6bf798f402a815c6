import { carrierAdminRoutes, type LinkStatus } from "@jackfield/protocol/admin/carriers"
import { eq } from "drizzle-orm"

import { runAsTenant, type Transaction } from "../db/database"
import { carrierLinkStatuses, smsAccounts, trunks } from "../db/schema/carriers"
import type { Principal } from "../http/authenticator.types"
import { requireRow } from "../http/requestError"
import type { ServerContext } from "../serverContext.types"
import { recordWorkspaceChange } from "./auditLog"
import { assertHostPermitted } from "./carrierChecks"
import { saveSmsAccount } from "./saveSmsAccount"
import { saveTrunk } from "./saveTrunk"

const TABLE_BY_LINK = { trunk: trunks, sms_account: smsAccounts }
type Link = keyof typeof TABLE_BY_LINK

export function registerCarrierRoutes({ router, database, settings }: ServerContext): void {
  const { ALLOWED_PRIVATE_NETWORKS, SECRET_KEY } = settings

  router.addRoute(carrierAdminRoutes.getCarriers, async ({ tx, principal: { tenantId } }) => {
    const [trunk] = await tx.select().from(trunks).where(eq(trunks.tenantId, tenantId))
    const [account] = await tx.select().from(smsAccounts).where(eq(smsAccounts.tenantId, tenantId))
    return {
      trunk: trunk ? await attachLinkStatus(tx, "trunk", trunk) : null,
      smsAccount: account ? await attachLinkStatus(tx, "sms_account", account) : null,
    }
  })

  // Non-transactional, so that a slow DNS lookup holds no database connection.
  router.addNonTransactionalRoute(carrierAdminRoutes.saveTrunk, async ({ principal, body }) => {
    await assertHostPermitted("host", body.host, ALLOWED_PRIVATE_NETWORKS)
    await assertHostPermitted("secondaryHost", body.secondaryHost, ALLOWED_PRIVATE_NETWORKS)
    await runAsTenant(database, principal.tenantId, async (tx) => {
      await saveTrunk(tx, principal, SECRET_KEY, body)
      await clearLinkStatus(tx, "trunk")
    })
  })

  router.addNonTransactionalRoute(
    carrierAdminRoutes.saveSmsAccount,
    async ({ principal, body }) => {
      await assertHostPermitted("host", body.host, ALLOWED_PRIVATE_NETWORKS)
      await runAsTenant(database, principal.tenantId, async (tx) => {
        await saveSmsAccount(tx, principal, SECRET_KEY, body)
        await clearLinkStatus(tx, "sms_account")
      })
    },
  )

  router.addRoute(carrierAdminRoutes.removeTrunk, ({ tx, principal }) =>
    removeLink(tx, principal, "trunk"),
  )

  router.addRoute(carrierAdminRoutes.removeSmsAccount, ({ tx, principal }) =>
    removeLink(tx, principal, "sms_account"),
  )
}

/** A link on which no node has reported since it was saved is connecting. */
async function attachLinkStatus<Row extends { updatedAt: Date }>(
  tx: Transaction,
  link: Link,
  row: Row,
): Promise<Row & { link: Omit<LinkStatus, "changedAt"> & { changedAt: Date } }> {
  const [status] = await tx
    .select()
    .from(carrierLinkStatuses)
    .where(eq(carrierLinkStatuses.link, link))
  return {
    ...row,
    link: status ?? { status: "connecting", reason: null, changedAt: row.updatedAt },
  }
}

async function clearLinkStatus(tx: Transaction, link: Link): Promise<void> {
  await tx.delete(carrierLinkStatuses).where(eq(carrierLinkStatuses.link, link))
}

async function removeLink(tx: Transaction, principal: Principal, link: Link): Promise<void> {
  const table = TABLE_BY_LINK[link]
  const deletedRows = await tx
    .delete(table)
    .where(eq(table.tenantId, principal.tenantId))
    .returning({ host: table.host })
  const { host } = requireRow(deletedRows, `The ${link}`)
  await clearLinkStatus(tx, link)
  await recordWorkspaceChange(tx, principal, link, { action: `${link}.removed`, subject: host })
}
