import { useStore } from "zustand"

import { useAgentSession } from "./useAgentSession"

export function useUnsentNoteCount(): number {
  const { noteQueue } = useAgentSession().customersModel
  return useStore(noteQueue.store, (state) => state.notes.length)
}
