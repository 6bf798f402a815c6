import { createWebPushClient } from "../push/webPush"
import type { ServerContext } from "../serverContext.types"
import { createAgentNotifier } from "./agentNotifier"
import type { AgentNotifier } from "./agentNotifier.types"
import { createPushDelivery } from "./pushDelivery"
import { registerRegistrationRoutes } from "./registrationRoutes"
import { registerRingTests } from "./ringTests"

export function startDevices(context: ServerContext): {
  notifier: AgentNotifier
  stop: () => Promise<void>
} {
  const webPush = createWebPushClient(context.settings)
  const deliverPush = createPushDelivery(context, webPush)
  registerRegistrationRoutes(context, webPush.vapidPublicKey)
  registerRingTests(context, deliverPush)

  const notifier = createAgentNotifier(context, deliverPush)
  return { notifier, stop: notifier.waitUntilIdle }
}
