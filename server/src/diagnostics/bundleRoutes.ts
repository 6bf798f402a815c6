import { readFile } from "node:fs/promises"

import { type BundleContent, diagnosticRoutes } from "@jackfield/protocol/diagnostics"
import { and, desc, eq, getTableColumns, type SQL } from "drizzle-orm"

import type { AgentKey } from "../accounts/agentQueries"
import type { Transaction } from "../db/database"
import { callRecords } from "../db/schema/callRecords"
import { diagnosticBundles } from "../db/schema/diagnostics"
import { agents } from "../db/schema/workspace"
import type { FileStore } from "../files/fileStore"
import { buildPage, matchOlderRows } from "../http/pagination"
import { createRateLimiter } from "../http/rateLimiter"
import { RequestError, requireRow } from "../http/requestError"
import type { ServerContext } from "../serverContext.types"
import { scheduleBundleExpiry } from "./bundleExpiry"

const MAX_UPLOADS_PER_HOUR = 60

type BundleRow = typeof diagnosticBundles.$inferSelect & { agentName: string }

export function registerBundleRoutes({ router, files }: ServerContext): void {
  const rateLimiter = createRateLimiter("diagnostics uploads", MAX_UPLOADS_PER_HOUR, 3600)

  router.addRoute(diagnosticRoutes.uploadBundle, async ({ tx, principal, body }) => {
    await rateLimiter.consumeAttempt(principal.agentId)
    await storeBundle(tx, files, principal, body)
    const bundle = await requireBundle(tx, body.id)
    if (bundle.agentId === principal.agentId) return bundle
    throw new RequestError("conflict", `Bundle ${body.id} was uploaded by another agent`)
  })

  router.addRoute(diagnosticRoutes.listBundles, async ({ tx, query }) => {
    const isOlder = matchOlderRows(query.cursor, diagnosticBundles.createdAt, diagnosticBundles.id)
    const rows = await listBundles(tx, isOlder, query.limit + 1)
    return buildPage(rows, query.limit, (bundle) => [bundle.createdAt, bundle.id])
  })

  router.addRoute(diagnosticRoutes.getBundle, async ({ tx, params }) => {
    const bundle = await requireBundle(tx, params.id)
    const json = await readFile(files.getFilePath(bundle.fileKey), "utf8")
    return { ...bundle, content: JSON.parse(json) as BundleContent }
  })
}

/** Does nothing if a bundle with that id exists. */
async function storeBundle(
  tx: Transaction,
  files: FileStore,
  { tenantId, agentId }: AgentKey,
  content: BundleContent,
): Promise<void> {
  const json = JSON.stringify(content)
  const fileKey = await files.allocateFileKey(tenantId, "diagnostics", "json")
  // A call that failed before it reached the server has an id but no record.
  const hasCallRecord =
    content.callId !== null &&
    (await tx.$count(
      callRecords,
      and(eq(callRecords.id, content.callId), eq(callRecords.agentId, agentId)),
    )) > 0

  const [bundle] = await tx
    .insert(diagnosticBundles)
    .values({
      id: content.id,
      agentId,
      callId: hasCallRecord ? content.callId : null,
      note: content.note || null,
      fileKey,
      sizeBytes: Buffer.byteLength(json),
    })
    .onConflictDoNothing()
    .returning()
  if (!bundle) return
  await scheduleBundleExpiry(tx, bundle)
  await files.writeFile(fileKey, json)
}

function listBundles(
  tx: Transaction,
  condition: SQL | undefined,
  limit: number,
): Promise<BundleRow[]> {
  const { tenantId, agentId, createdAt, id } = diagnosticBundles
  return tx
    .select({ ...getTableColumns(diagnosticBundles), agentName: agents.displayName })
    .from(diagnosticBundles)
    .innerJoin(agents, and(eq(agents.tenantId, tenantId), eq(agents.id, agentId)))
    .where(condition)
    .orderBy(desc(createdAt), desc(id))
    .limit(limit)
}

async function requireBundle(tx: Transaction, bundleId: string): Promise<BundleRow> {
  return requireRow(
    await listBundles(tx, eq(diagnosticBundles.id, bundleId), 1),
    `Bundle ${bundleId}`,
  )
}
