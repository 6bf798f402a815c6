import { openDatabase } from "../db/database"
import type { ServerContext } from "../serverContext.types"
import { registerExportRoutes } from "./exportRoutes"
import { registerImportJob } from "./importJob"
import { registerImportRoutes } from "./importRoutes"

const IMPORT_CONNECTION_COUNT = 2

export function startImports(context: ServerContext): { stop: () => Promise<void> } {
  const { settings, jobs, logger } = context
  registerImportRoutes(context)
  registerExportRoutes(context)

  // Saving a batch discards its connection's cached plans, so requests must not share it.
  const importDatabase = openDatabase(settings.DATABASE_URL, IMPORT_CONNECTION_COUNT, logger)
  registerImportJob(jobs, importDatabase)
  return { stop: () => importDatabase.pool.end() }
}
