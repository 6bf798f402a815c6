import type { Env, Hono } from "hono"
import type { Logger } from "pino"
import type { Registry } from "prom-client"

import type { Database } from "./db/database"
import type { FileStore } from "./files/fileStore"
import type { Router } from "./http/router"
import type { JobQueue } from "./jobs/jobQueue"
import type { NodeRegistry } from "./nodes/nodeRegistry"
import type { ChangeFeed } from "./realtime/changeFeed"
import type { SocketHub } from "./realtime/socketHub.types"
import type { Settings } from "./settings/settings"

/** What `startServer` passes to each subject's entry point. Inner functions take only what they use. */
export interface ServerContext {
  settings: Settings
  logger: Logger
  metrics: Registry
  database: Database
  /** For routes outside the public API. */
  httpApp: Hono<Env>
  router: Router
  sockets: SocketHub
  changes: ChangeFeed
  jobs: JobQueue
  files: FileStore
  nodes: NodeRegistry
}
