import { sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { carrierLinkStatuses } from "../db/schema/carriers"

type LinkStatusRow = typeof carrierLinkStatuses.$inferSelect

/** Repeating the stored status and reason leaves `changedAt` as it is. */
export async function storeLinkStatus(
  tx: Transaction,
  link: LinkStatusRow["link"],
  state: Pick<LinkStatusRow, "status" | "reason">,
): Promise<void> {
  const { status, reason } = carrierLinkStatuses
  await tx
    .insert(carrierLinkStatuses)
    .values({ link, ...state })
    .onConflictDoUpdate({
      target: [carrierLinkStatuses.tenantId, carrierLinkStatuses.link],
      set: { ...state, changedAt: new Date() },
      setWhere: sql`(${status}, ${reason}) is distinct from (${state.status}, ${state.reason})`,
    })
}
