import type { ServerContext } from "../serverContext.types"
import { registerAccountMailJob } from "./accountMail"
import { registerPasswordRoutes } from "./passwordRoutes"
import { registerProfileRoutes } from "./profileRoutes"
import { registerSessionRoutes } from "./sessionRoutes"
import { closeSocketsOfEndedSessions } from "./sessions"

export async function registerAccounts(context: ServerContext): Promise<void> {
  await registerSessionRoutes(context)
  registerPasswordRoutes(context)
  registerProfileRoutes(context)
  registerAccountMailJob(context)
  closeSocketsOfEndedSessions(context.changes, context.sockets)
}
