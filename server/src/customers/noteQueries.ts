import type { Page } from "@jackfield/protocol/common"
import { and, desc, eq, getTableColumns, type SQL } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { notes } from "../db/schema/customers"
import { agents } from "../db/schema/workspace"
import { buildPage, matchOlderRows } from "../http/pagination"
import { requireRow } from "../http/requestError"

export type NoteRow = typeof notes.$inferSelect & { authorName: string }

export async function listNotes(
  tx: Transaction,
  customerId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<NoteRow>> {
  const isOnPage = and(
    eq(notes.customerId, customerId),
    matchOlderRows(cursor, notes.createdAt, notes.id),
  )
  const rows = await selectNotes(tx, isOnPage, limit + 1)
  return buildPage(rows, limit, (note) => [note.createdAt, note.id])
}

export async function requireNote(tx: Transaction, id: string): Promise<NoteRow> {
  return requireRow(await selectNotes(tx, eq(notes.id, id), 1), `Note ${id}`)
}

function selectNotes(
  tx: Transaction,
  condition: SQL | undefined,
  limit: number,
): Promise<NoteRow[]> {
  return tx
    .select({ ...getTableColumns(notes), authorName: agents.displayName })
    .from(notes)
    .innerJoin(agents, and(eq(agents.tenantId, notes.tenantId), eq(agents.id, notes.authorAgentId)))
    .where(condition)
    .orderBy(desc(notes.createdAt), desc(notes.id))
    .limit(limit)
}
