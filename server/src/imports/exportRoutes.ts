import { tz } from "@date-fns/tz"
import { exportRoutes } from "@jackfield/protocol/imports"
import { formatISO } from "date-fns/formatISO"

import type { CustomerRow } from "../customers/customerQueries"
import { searchCustomers } from "../customers/searchCustomers"
import { runAsTenant } from "../db/database"
import type { NamedCallRecordRow } from "../reports/namedCallRecords"
import { searchCalls } from "../reports/searchCalls"
import type { ServerContext } from "../serverContext.types"
import { writeAuditEntry } from "../workspace/auditLog"
import { getTenant } from "../workspace/tenantQueries"
import { type CsvColumns, sendCsv } from "./csvExport"

const PAGE_SIZE = 500

const CUSTOMER_COLUMNS: CsvColumns<CustomerRow> = {
  Name: (customer) => customer.name,
  Email: (customer) => customer.email,
  Phones: (customer) => customer.phones.join(" | "),
}

export function registerExportRoutes({ router, database }: ServerContext): void {
  router.addRoute(exportRoutes.exportCustomers, async ({ tx, principal, http }) => {
    await writeAuditEntry(tx, principal, { action: "customers.exported", subject: "" })
    return sendCsv(http, "customers.csv", CUSTOMER_COLUMNS, (cursor) =>
      runAsTenant(database, principal.tenantId, (pageTx) =>
        searchCustomers(pageTx, { q: "", cursor, limit: PAGE_SIZE }),
      ),
    )
  })

  router.addRoute(exportRoutes.exportCalls, async ({ tx, principal, http, query }) => {
    const tenant = await getTenant(tx, principal.tenantId)
    await writeAuditEntry(tx, principal, { action: "calls.exported", subject: "" })
    return sendCsv(http, "calls.csv", createCallColumns(tenant.timeZone), (cursor) =>
      runAsTenant(database, tenant.id, (pageTx) =>
        searchCalls(pageTx, tenant, { ...query, cursor, limit: PAGE_SIZE }),
      ),
    )
  })
}

function createCallColumns(timeZone: string): CsvColumns<NamedCallRecordRow> {
  const formatTime = (time: Date | null): string | null =>
    time && formatISO(time, { in: tz(timeZone) })
  return {
    "Task ID": (call) => call.taskId,
    "Started": (call) => formatTime(call.startedAt),
    "Answered": (call) => formatTime(call.answeredAt),
    "Duration (s)": (call) => call.durationSec,
    "Direction": (call) => call.direction,
    "From": (call) => call.fromE164 ?? "Withheld",
    "To": (call) => call.toE164,
    "Customer": (call) => call.customerName,
    "Agent": (call) => call.agentName,
    "Queue": (call) => call.queueName,
    "State": (call) => call.state,
    "End reason": (call) => call.endReason,
    "Recorded": (call) => (call.recorded ? "yes" : "no"),
    "MOS": (call) => call.avgMos,
  }
}
