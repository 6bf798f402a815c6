import type { ServerContext } from "../serverContext.types"
import { registerAgentRoutes } from "./agentRoutes"
import { deleteAudioFileJob } from "./audio/audioFiles"
import { registerAuditLogRoutes } from "./auditLogRoutes"
import { registerCarrierRoutes } from "./carrierRoutes"
import { registerGreetingRoutes } from "./greetingRoutes"
import { registerNumberRoutes } from "./numberRoutes"
import { registerQueueRoutes } from "./queueRoutes"
import { registerScriptRoutes } from "./scriptRoutes"
import { registerSettingsRoutes } from "./settingsRoutes"
import { registerWorkspaceRoutes } from "./workspaceRoutes"
import { workspaceTopic } from "./workspaceTopic"

export function registerWorkspace(context: ServerContext): void {
  registerWorkspaceRoutes(context)
  registerAgentRoutes(context)
  registerNumberRoutes(context)
  registerGreetingRoutes(context)
  registerQueueRoutes(context)
  registerScriptRoutes(context)
  registerCarrierRoutes(context)
  registerSettingsRoutes(context)
  registerAuditLogRoutes(context)

  context.jobs.addHandler(deleteAudioFileJob, ({ fileKey }) => context.files.deleteFile(fileKey))
  context.changes.subscribe(workspaceTopic, ({ tenantId, resource }) => {
    for (const socket of context.sockets.listTenantSockets(tenantId)) {
      socket.sendEvent({ type: "workspace.changed", payload: { resource } })
    }
  })
}
