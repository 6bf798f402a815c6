import type { Principal } from "../../http/authenticator.types"
import type { CallContext } from "../callContext.types"
import type { AgentLeg, Task } from "./task.types"

/** One agent's part in a task. */
export interface AgentCall {
  task: Task
  leg: AgentLeg
}

/** Finds a call that this node owns, if it belongs to the principal's session. It may have ended. */
export function findAgentCall(
  { tasks }: CallContext,
  { sessionId }: Principal,
  callId: string,
): AgentCall | undefined {
  const isMatch = (leg: AgentLeg): boolean =>
    leg.id === callId && leg.session.sessionId === sessionId
  for (const task of tasks.values()) {
    const leg = task.agentLegs.find(isMatch) ?? task.endedAgentLegs.find(isMatch)
    if (leg) return { task, leg }
  }
  return undefined
}

export function listLiveTasks({ tasks }: CallContext): Task[] {
  return [...tasks.values()].filter((task) => !task.isEnded)
}

export function groupLiveTasksByTenant(context: CallContext): Map<string, Task[]> {
  const tasksByTenantId = new Map<string, Task[]>()
  for (const task of listLiveTasks(context)) {
    const tenantTasks = tasksByTenantId.get(task.tenant.id) ?? []
    tenantTasks.push(task)
    tasksByTenantId.set(task.tenant.id, tenantTasks)
  }
  return tasksByTenantId
}
