import type { WorkspaceResource } from "@jackfield/protocol/workspace"

import type { Topic } from "../realtime/changeFeed"

export const workspaceTopic: Topic<{ tenantId: string; resource: WorkspaceResource }> = {
  name: "workspace",
}
