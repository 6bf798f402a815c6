import type { CallSearch } from "@jackfield/protocol/admin/callReplay"
import { idSchema, type Page } from "@jackfield/protocol/common"
import { normalizePhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { and, eq, gte, inArray, lt, or, type SQL } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { callRecords } from "../db/schema/callRecords"
import { tenantNumbers } from "../db/schema/workspace"
import { buildPage, matchOlderRows } from "../http/pagination"
import type { TenantRow } from "../workspace/tenantQueries"
import { listNamedCallRecords, type NamedCallRecordRow } from "./namedCallRecords"
import { getDayStart } from "./reportIntervals"

export async function searchCalls(
  tx: Transaction,
  tenant: TenantRow,
  { q: searchText, agentId, from, to, cursor, limit }: CallSearch,
): Promise<Page<NamedCallRecordRow>> {
  const condition = and(
    searchText ? await buildTextCondition(tx, tenant, searchText) : undefined,
    agentId ? eq(callRecords.agentId, agentId) : undefined,
    from ? gte(callRecords.startedAt, getDayStart(from, tenant.timeZone)) : undefined,
    to ? lt(callRecords.startedAt, getDayStart(to, tenant.timeZone, 1)) : undefined,
    matchOlderRows(cursor, callRecords.startedAt, callRecords.id),
  )
  const records = await listNamedCallRecords(tx, condition, limit + 1)
  return buildPage(records, limit, (record) => [record.startedAt, record.id])
}

async function buildTextCondition(
  tx: Transaction,
  tenant: TenantRow,
  searchText: string,
): Promise<SQL | undefined> {
  const e164 = normalizePhoneNumber(searchText, tenant.defaultRegion)
  if (e164) {
    const [ownNumber] = await tx
      .select({ id: tenantNumbers.id })
      .from(tenantNumbers)
      .where(and(eq(tenantNumbers.tenantId, tenant.id), eq(tenantNumbers.e164, e164)))
    return ownNumber ? eq(callRecords.numberId, ownNumber.id) : eq(callRecords.customerE164, e164)
  }
  const callId = idSchema.safeParse(searchText).data
  return or(
    inArray(callRecords.taskId, [searchText, searchText.toLowerCase()]),
    callId ? eq(callRecords.id, callId) : undefined,
  )
}
