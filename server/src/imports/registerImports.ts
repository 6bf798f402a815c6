import type { ServerContext } from "../serverContext.types"
import { registerExportRoutes } from "./exportRoutes"
import { registerImportJob } from "./importJob"
import { registerImportRoutes } from "./importRoutes"

export function registerImports(context: ServerContext): void {
  registerImportRoutes(context)
  registerExportRoutes(context)
  registerImportJob(context.jobs, context.database)
}
