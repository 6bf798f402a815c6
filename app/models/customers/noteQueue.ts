import type { StoreApi } from "zustand"

import { ApiError, type ApiFailure } from "@/services/api/apiFailure"
import type { AgentStorage } from "@/services/storage/agentStorage"
import { getBackoffDelayMs } from "@/utils/backoff"

import { openStoredNotes, type QueuedNote } from "./storedNotes"

const RETRY_BACKOFF = { initialDelayMs: 2000, maxDelayMs: 60_000 }
const REFUSAL_KINDS: ApiFailure["kind"][] = ["forbidden", "not_found", "rejected"]

interface NoteQueueOptions {
  storage: AgentStorage
  signal: AbortSignal
  /** Must be safe to repeat for one note. */
  sendNote: (note: QueuedNote) => Promise<void>
  /** Takes a note that the server will never accept. It leaves the queue once this resolves. */
  onRefused: (note: QueuedNote) => Promise<void>
}

export interface NoteQueue {
  /** Unsent notes, oldest first. */
  store: StoreApi<{ notes: QueuedNote[] }>
  /** Resolves once the note is stored on the phone. */
  addNote: (note: QueuedNote) => Promise<void>
  /** Skips the rest of any backoff. */
  sendNow: () => void
}

/** Every note goes through this queue, online or not, and is sent in order until it has a verdict. */
export function startNoteQueue({
  storage,
  signal,
  sendNote,
  onRefused,
}: NoteQueueOptions): NoteQueue {
  const { store, updateNotes } = openStoredNotes(storage, "noteQueue", signal)
  let isSending = false
  let failureCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function settleNote(note: QueuedNote): Promise<void> {
    await sendNote(note).catch((error: unknown) => {
      const isRefusal = error instanceof ApiError && REFUSAL_KINDS.includes(error.failure.kind)
      if (!isRefusal || signal.aborted) throw error
      return onRefused(note)
    })
    await updateNotes((notes) => notes.filter(({ id }) => id !== note.id))
  }

  async function sendQueuedNotes(): Promise<void> {
    if (isSending || signal.aborted) return
    isSending = true
    clearTimeout(retryTimer)
    try {
      await updateNotes((storedNotes) => storedNotes)
      for (let note = getOldestNote(); note; note = getOldestNote()) {
        await settleNote(note)
        failureCount = 0
      }
    } catch {
      if (!signal.aborted)
        retryTimer = setTimeout(
          () => void sendQueuedNotes(),
          getBackoffDelayMs(failureCount++, RETRY_BACKOFF),
        )
    }
    isSending = false
  }

  function getOldestNote(): QueuedNote | undefined {
    return store.getState().notes[0]
  }

  function sendNow(): void {
    failureCount = 0
    void sendQueuedNotes()
  }

  signal.addEventListener("abort", () => clearTimeout(retryTimer))
  sendNow()

  return {
    store,
    sendNow,
    addNote: (note) => updateNotes((notes) => [...notes, note]).then(sendNow),
  }
}
