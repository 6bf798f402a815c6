import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"

import type { CallStoreState } from "@/models/call/call.types"

import { useAgentSession } from "./useAgentSession"

/** Re-renders only when the selected value changes, compared shallowly. */
export function useCall<Selected>(selector: (state: CallStoreState) => Selected): Selected {
  return useStore(useAgentSession().callModel.store, useShallow(selector))
}
