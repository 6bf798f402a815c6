import * as Clipboard from "expo-clipboard"

import type { SessionContext } from "../session/session.types"
import { openStoredNotes, type QueuedNote } from "./storedNotes"

interface RefusedNotes {
  addNote: (note: QueuedNote) => Promise<void>
}

/** Shows each note that the server refused, at every launch, until the agent dismisses it. */
export function startRefusedNotes({ storage, signal, toasts, t }: SessionContext): RefusedNotes {
  const { store, updateNotes } = openStoredNotes(storage, "refusedNotes", signal)

  function showNote(note: QueuedNote): void {
    if (signal.aborted) return
    toasts.show({
      tone: "danger",
      message: t("customers.notes.refused", { name: note.customerName }),
      detail: note.body,
      action: { label: t("common.copy"), onPress: () => void Clipboard.setStringAsync(note.body) },
      isPersistent: true,
      onDismiss: () => void updateNotes((notes) => omitNote(notes, note)).catch(() => null),
    })
  }

  // After a failed read or removal, the note is still stored and shows at the next launch.
  updateNotes((notes) => notes).then(
    () => store.getState().notes.forEach(showNote),
    () => null,
  )

  return {
    async addNote(note) {
      await updateNotes((notes) => [...omitNote(notes, note), note])
      showNote(note)
    },
  }
}

function omitNote(notes: QueuedNote[], { id }: QueuedNote): QueuedNote[] {
  return notes.filter((note) => note.id !== id)
}
