import { customerRoutes } from "@jackfield/protocol/customers"
import { eq } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { notes } from "../db/schema/customers"
import { RequestError } from "../http/requestError"
import type { Router } from "../http/router"
import { publishChange } from "../realtime/changeFeed"
import { requireCustomer } from "./customerQueries"
import { customerTopic } from "./customerTopic"
import { listNotes, type NoteRow, requireNote } from "./noteQueries"

export function registerNoteRoutes(router: Router): void {
  router.addRoute(customerRoutes.listNotes, async ({ tx, params, query }) => {
    await requireCustomer(tx, params.id)
    return listNotes(tx, params.id, query)
  })

  router.addRoute(customerRoutes.createNote, async ({ tx, principal, params, body }) => {
    await requireCustomer(tx, params.id)
    await tx
      .insert(notes)
      .values({ ...body, customerId: params.id, authorAgentId: principal.agentId })
      .onConflictDoNothing()

    const note = await requireNote(tx, body.id)
    const isSameNote =
      note.customerId === params.id &&
      note.authorAgentId === principal.agentId &&
      note.body === body.body
    if (!isSameNote) throw new RequestError("conflict", `Id ${body.id} belongs to a different note`)
    await publishNotesChange(tx, note)
    return note
  })

  router.addRoute(customerRoutes.deleteNote, async ({ tx, principal, params }) => {
    const note = await requireNote(tx, params.id)
    if (note.authorAgentId !== principal.agentId)
      throw new RequestError("forbidden", `Only its author may delete note ${note.id}`)
    await tx.delete(notes).where(eq(notes.id, note.id))
    await publishNotesChange(tx, note)
  })
}

function publishNotesChange(tx: Transaction, { tenantId, customerId }: NoteRow): Promise<void> {
  return publishChange(tx, customerTopic, { tenantId, id: customerId, part: "notes" })
}
