import type { AgentNotifier } from "../devices/agentNotifier.types"
import type { ServerContext } from "../serverContext.types"
import { registerConversationRoutes } from "./conversationRoutes"
import { startLinkSupervisor } from "./link/linkSupervisor"
import { registerMessageEvents } from "./messageEvents"
import { registerMessageRoutes } from "./messageRoutes"
import { registerQueueTimeoutJob } from "./queueTimeout"

export function startMessaging(
  context: ServerContext,
  notifier: AgentNotifier,
): { stop: () => Promise<void> } {
  registerConversationRoutes(context.router)
  registerMessageRoutes(context)
  registerMessageEvents(context)
  registerQueueTimeoutJob(context)
  return startLinkSupervisor(context, notifier)
}
