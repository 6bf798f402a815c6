import { listTrunks, type TrunkWithRegion } from "../../db/crossTenantLookups"
import type { trunks } from "../../db/schema/carriers"
import { decryptSecret } from "../../security/secrets"
import type { ServerContext } from "../../serverContext.types"
import type { Trunk } from "../../sip/sip.types"
import { workspaceTopic } from "../../workspace/workspaceTopic"

export type TrunkRow = typeof trunks.$inferSelect
export type DecryptedTrunk = TrunkRow & Trunk

/** Every tenant's trunk, kept in memory and reloaded when an administrator changes one. */
export interface TrunkDirectory {
  listTrunks: () => TrunkWithRegion[]
  /** Resolves to trunks that were read after the call. Concurrent calls share a query. */
  reloadTrunks: () => Promise<TrunkWithRegion[]>
}

export async function openTrunkDirectory({
  database,
  changes,
}: ServerContext): Promise<TrunkDirectory> {
  let cachedTrunks = await listTrunks(database)
  let runningReload: Promise<unknown> = Promise.resolve()
  let nextReload: Promise<TrunkWithRegion[]> | undefined

  async function runNextReload(): Promise<TrunkWithRegion[]> {
    await Promise.allSettled([runningReload])
    const query = listTrunks(database)
    runningReload = query
    nextReload = undefined
    cachedTrunks = await query
    return cachedTrunks
  }

  function reloadTrunks(): Promise<TrunkWithRegion[]> {
    return (nextReload ??= runNextReload())
  }

  changes.subscribe(workspaceTopic, async ({ resource }) => {
    if (resource === "trunk" || resource === "tenant") await reloadTrunks()
  })
  changes.onResync(reloadTrunks)
  return { listTrunks: () => cachedTrunks, reloadTrunks }
}

export async function decryptTrunk(secretKey: string, row: TrunkRow): Promise<DecryptedTrunk> {
  const { encryptedPassword } = row
  return {
    ...row,
    password: encryptedPassword && (await decryptSecret(secretKey, encryptedPassword)),
  }
}
