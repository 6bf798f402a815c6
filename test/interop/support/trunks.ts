import { eq } from "drizzle-orm"

import { carrierLinkStatuses, trunks } from "../../../server/src/db/schema/carriers"
import type { TestTenant } from "../../support/testTenant"

export type TrunkValues = Partial<typeof trunks.$inferInsert>

/** Plain UDP and RTP on 127.0.0.1 unless `values` says otherwise. */
export function createTrunk(tenant: TestTenant, values: TrunkValues) {
  const defaults = { host: "127.0.0.1", transport: "udp", mediaEncryption: "none" } as const
  return tenant.insertRow(trunks, { ...defaults, ...values })
}

/** Stops the server from probing a port that its peer is about to give up. */
export async function deleteTrunk(tenant: TestTenant): Promise<void> {
  await tenant.runTransaction((tx) => tx.delete(trunks))
}

export async function findTrunkStatus(tenant: TestTenant) {
  const [status] = await tenant.runTransaction((tx) =>
    tx.select().from(carrierLinkStatuses).where(eq(carrierLinkStatuses.link, "trunk")),
  )
  return status
}
