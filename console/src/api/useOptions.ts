import { agentAdminRoutes } from "@jackfield/protocol/admin/agents"
import { queueAdminRoutes } from "@jackfield/protocol/admin/queues"

import type { Option } from "../forms/controls"
import { useApiData } from "./useApiData"

export function useAgentOptions(): Option[] {
  return useApiData(agentAdminRoutes.listAgents).items.map(
    ({ id, displayName, email, status }) => ({
      value: id,
      label: status === "disabled" ? `${displayName} (disabled)` : displayName,
      detail: email,
    }),
  )
}

export function useQueueOptions(): Option[] {
  return useApiData(queueAdminRoutes.listQueues).items.map(({ id, name }) => ({
    value: id,
    label: name,
  }))
}
