import { useStore } from "zustand"

import { buildChecklist } from "@/models/device/checklist"
import type { RequirementId } from "@/services/device/device.types"

import { useAgentSession } from "./useAgentSession"

interface Requirement {
  isMissing: boolean
  /** The system will not prompt again, so `resolve` opens its settings. */
  isDenied: boolean
  /** Resolves to true if the requirement is now granted. */
  resolve: () => Promise<boolean>
}

export function useRequirement(id: RequirementId): Requirement {
  const { store, resolveRequirement } = useAgentSession().deviceModel
  const status = useStore(store, (state) => state.requirements[id])
  return {
    isMissing: status === "requestable" || status === "denied",
    isDenied: status === "denied",
    resolve: () => resolveRequirement(id),
  }
}

export function useMissingRequirementCount(): number {
  return useStore(
    useAgentSession().deviceModel.store,
    (state) => buildChecklist(state).filter(({ status }) => status === "missing").length,
  )
}

export function useHasMissingRequirements(): boolean {
  return useMissingRequirementCount() > 0
}

/** Null until it has been read from storage. */
export function useIsOnboardingDue(): boolean | null {
  return useStore(useAgentSession().deviceModel.store, (state) => state.isOnboardingDue)
}
