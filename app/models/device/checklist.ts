import { REQUIREMENT_IDS, type RequirementId } from "@/services/device/device.types"

import type { DeviceState, PushProblem } from "./deviceStore"

export type ChecklistItem =
  | { id: RequirementId | "push"; status: "granted" }
  | { id: RequirementId; status: "missing" }
  | { id: "push"; status: "pending" }
  | { id: "push"; status: "missing"; problem: PushProblem }

/** Lists what this phone needs in order to ring, in the order that the agent should fix it. */
export function buildChecklist({
  requirements,
  pushStatus,
}: Pick<DeviceState, "requirements" | "pushStatus">): ChecklistItem[] {
  const requirementItems = REQUIREMENT_IDS.filter((id) => id in requirements).map(
    (id): ChecklistItem => ({ id, status: requirements[id] === "granted" ? "granted" : "missing" }),
  )
  return [...requirementItems, buildPushItem(pushStatus)]
}

function buildPushItem(pushStatus: DeviceState["pushStatus"]): ChecklistItem {
  if (pushStatus === "registered") return { id: "push", status: "granted" }
  if (pushStatus === "pending") return { id: "push", status: "pending" }
  return { id: "push", status: "missing", problem: pushStatus }
}
