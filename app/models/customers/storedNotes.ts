import { z } from "zod"
import { createStore, type StoreApi } from "zustand"

import type { AgentStorage } from "@/services/storage/agentStorage"

const FORMAT_VERSION = 1

const queuedNoteSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  body: z.string(),
})
export type QueuedNote = z.infer<typeof queuedNoteSchema>

const storedListSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  notes: z.array(queuedNoteSchema),
})

interface StoredNotes {
  /** Only ever shows what storage holds. It is empty until the first update. */
  store: StoreApi<{ notes: QueuedNote[] }>
  /** Updates run one at a time. Returning `notes` itself loads the list without writing it. */
  updateNotes: (change: (notes: QueuedNote[]) => QueuedNote[]) => Promise<void>
}

export function openStoredNotes(
  storage: AgentStorage,
  key: string,
  signal: AbortSignal,
): StoredNotes {
  const store = createStore<{ notes: QueuedNote[] }>(() => ({ notes: [] }))
  let lastUpdate: Promise<unknown> = Promise.resolve()

  return {
    store,
    updateNotes(change) {
      const update = lastUpdate.then(async () => {
        // The agent's next session may own the stored list by now.
        if (signal.aborted) throw new Error(`The session that opened "${key}" has ended`)
        const storedNotes = await readNotes(storage, key)
        const notes = change(storedNotes)
        if (notes !== storedNotes)
          await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, notes }))
        store.setState({ notes })
      })
      lastUpdate = update.catch(() => null)
      return update
    },
  }
}

async function readNotes(storage: AgentStorage, key: string): Promise<QueuedNote[]> {
  const storedText = await storage.getItem(key)
  if (storedText === null) return []
  try {
    return storedListSchema.parse(JSON.parse(storedText)).notes
  } catch {
    // A list in an unknown format is set aside, so that the next write does not destroy it.
    await storage.setItem(`${key}.unreadable`, storedText)
    return []
  }
}
