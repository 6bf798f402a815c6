import { customerRoutes } from "@jackfield/protocol/customers"

import { startActivitySync } from "../inbox/activitySync"
import { createThrottledInvalidation } from "../queryCache/throttledInvalidation"
import type { SessionContext } from "../session/session.types"
import { cacheSavedNote, customerKeys } from "./customerQueries"
import { type NoteQueue, startNoteQueue } from "./noteQueue"
import { startRefusedNotes } from "./refusedNotes"
import type { QueuedNote } from "./storedNotes"

export interface CustomersModel {
  noteQueue: NoteQueue
  /** Half-typed notes by customer id, so that leaving a screen loses nothing. */
  noteDrafts: Map<string, string>
}

export function startCustomersModel(context: SessionContext): CustomersModel {
  const { storage, signal, socket, queryClient } = context
  startActivitySync(context)

  const refetchCustomers = createThrottledInvalidation(context, { queryKey: customerKeys.all })
  const refetchNotes = createThrottledInvalidation(context, { queryKey: customerKeys.notes })
  socket.subscribe("customer.changed", ({ id, part }) => {
    if (part === "profile") refetchCustomers()
    else if (queryClient.getQueryState([...customerKeys.notes, id])) refetchNotes()
  })
  socket.subscribe("workspace.changed", ({ resource }) => {
    if (resource === "customers") refetchCustomers()
  })

  const noteQueue = startNoteQueue({
    storage,
    signal,
    sendNote: (note) => sendNote(context, note),
    onRefused: startRefusedNotes(context).addNote,
  })
  socket.subscribeToStatus((isConnected) => {
    if (isConnected) noteQueue.sendNow()
  })
  return { noteQueue, noteDrafts: new Map() }
}

async function sendNote(
  { api, queryClient }: SessionContext,
  { id, customerId, body }: QueuedNote,
): Promise<void> {
  const request = { params: { id: customerId }, body: { id, body } }
  cacheSavedNote(queryClient, await api.request(customerRoutes.createNote, request))
}
