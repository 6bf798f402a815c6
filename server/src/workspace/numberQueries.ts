import type { ManagedNumber } from "@jackfield/protocol/admin/numbers"
import { and, eq, isNull, type SQL } from "drizzle-orm"

import { getOnlyRow, type Transaction } from "../db/database"
import { tenantNumbers } from "../db/schema/workspace"
import type { FileStore } from "../files/fileStore"
import { requireRow } from "../http/requestError"
import type { NumberRow } from "./usableNumbers"

/** Leaves out removed numbers. */
export function listNumbers(
  tx: Transaction,
  tenantId: string,
  condition?: SQL,
): Promise<NumberRow[]> {
  return tx
    .select()
    .from(tenantNumbers)
    .where(and(eq(tenantNumbers.tenantId, tenantId), isNull(tenantNumbers.removedAt), condition))
    .orderBy(tenantNumbers.label, tenantNumbers.e164)
}

export async function requireNumber(
  tx: Transaction,
  tenantId: string,
  numberId: string,
): Promise<NumberRow> {
  const numbers = await listNumbers(tx, tenantId, eq(tenantNumbers.id, numberId))
  return requireRow(numbers, `Number ${numberId}`)
}

export async function updateNumberRow(
  tx: Transaction,
  { tenantId, id }: NumberRow,
  values: Partial<NumberRow>,
): Promise<NumberRow> {
  const matchesNumber = and(eq(tenantNumbers.tenantId, tenantId), eq(tenantNumbers.id, id))
  return getOnlyRow(await tx.update(tenantNumbers).set(values).where(matchesNumber).returning())
}

export async function serializeNumber(files: FileStore, number: NumberRow): Promise<ManagedNumber> {
  const { greetingFileKey } = number
  return {
    ...number,
    greetingUrl: greetingFileKey && (await files.createDownloadUrl(greetingFileKey)),
  }
}
