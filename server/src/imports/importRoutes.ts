import { setTimeout as sleep } from "node:timers/promises"

import { type ColumnField, importRoutes } from "@jackfield/protocol/imports"
import type { Context } from "hono"
import PQueue from "p-queue"

import { runAsTenant } from "../db/database"
import type { ParsedRow, PlannedRow } from "../db/schema/imports"
import type { Principal } from "../http/authenticator.types"
import { RequestError } from "../http/requestError"
import { streamText } from "../http/streamText"
import { enqueueJob } from "../jobs/jobQueue"
import type { ServerContext } from "../serverContext.types"
import { writeAuditEntry } from "../workspace/auditLog"
import { getTenant } from "../workspace/tenantQueries"
import { importJob } from "./importJob"
import { type CustomerImport, insertImport, requireImport } from "./importQueries"
import { loadSavedBatches, planDryRun, serializeReport } from "./importReport"
import { type ParsedUpload, parseUpload, type RowOptions } from "./parseUpload"

const MAX_CONCURRENT_PARSERS = 2
const STATUS_POLL_INTERVAL_MS = 100

export function registerImportRoutes({ router, database }: ServerContext): void {
  const parserQueue = new PQueue({ concurrency: MAX_CONCURRENT_PARSERS })

  async function parseRequestBody(
    http: Context,
    rowOptions: RowOptions | null,
  ): Promise<ParsedUpload> {
    const content = await http.req.arrayBuffer()
    return parserQueue.add(() => parseUpload(content, rowOptions))
  }

  async function parseRows(
    http: Context,
    { tenantId }: Principal,
    fields?: ColumnField[],
  ): Promise<ParsedRow[][]> {
    const tenant = await runAsTenant(database, tenantId, (tx) => getTenant(tx, tenantId))
    return (await parseRequestBody(http, { region: tenant.defaultRegion, fields })).batches
  }

  function startImport(principal: Principal, batches: ParsedRow[][]): Promise<CustomerImport> {
    const { tenantId } = principal
    return runAsTenant(database, tenantId, async (tx) => {
      const customerImport = await insertImport(tx, batches)
      await enqueueJob(tx, importJob, { tenantId, importId: customerImport.id })
      await writeAuditEntry(tx, principal, {
        action: "customers.imported",
        subject: "",
        after: { Rows: customerImport.rowCount },
      })
      return customerImport
    })
  }

  /** Returns early when `signal` aborts. The import itself continues. */
  async function waitForImport(
    { id, tenantId }: CustomerImport,
    signal: AbortSignal,
  ): Promise<void> {
    while (!signal.aborted) {
      await sleep(STATUS_POLL_INTERVAL_MS)
      const { status, processedRowCount } = await runAsTenant(database, tenantId, (tx) =>
        requireImport(tx, id),
      )
      if (status === "finished") return
      if (status === "failed")
        throw new RequestError(
          "internal",
          `Import ${id} failed after ${processedRowCount} rows; it is safe to repeat`,
        )
    }
  }

  router.addNonTransactionalRoute(importRoutes.recognizeColumns, ({ http }) =>
    parseRequestBody(http, null),
  )

  router.addNonTransactionalRoute(
    importRoutes.importCustomers,
    async ({ http, principal, query }) => {
      const batches = await parseRows(http, principal, query.columns)
      if (query.dryRun)
        return sendReport(http, await planDryRun(database, principal.tenantId, batches))
      const customerImport = await startImport(principal, batches)
      await waitForImport(customerImport, http.req.raw.signal)
      return sendReport(http, await loadSavedBatches(database, customerImport))
    },
  )

  router.addNonTransactionalRoute(importRoutes.startImport, async ({ http, principal, query }) =>
    startImport(principal, await parseRows(http, principal, query.columns)),
  )

  router.addRoute(importRoutes.getProgress, ({ tx, params }) => requireImport(tx, params.id))

  router.addNonTransactionalRoute(importRoutes.getReport, async ({ http, principal, params }) => {
    const customerImport = await runAsTenant(database, principal.tenantId, (tx) =>
      requireImport(tx, params.id),
    )
    return sendReport(http, await loadSavedBatches(database, customerImport))
  })
}

function sendReport(http: Context, batches: PlannedRow[][]): Response {
  return streamText(http, serializeReport(batches), { "content-type": "application/json" })
}
