import { collectDefaultMetrics } from "prom-client"

import { createLogger } from "./observability/logger"
import { exitWithError } from "./observability/exitWithError"
import { CONSOLE_DIRECTORY } from "./paths"
import { parseSettings } from "./settings/settings"
import { startServer } from "./startServer"

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve))
}

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env)
  const logger = createLogger(settings.LOG_LEVEL)
  // Ending the process would drop every live call on this node.
  process.on("unhandledRejection", (error) => logger.error({ err: error }, "Unhandled rejection"))

  const stopSignal = waitForStopSignal()
  const server = await startServer({ settings, logger, consoleDirectory: CONSOLE_DIRECTORY })
  collectDefaultMetrics({ register: server.context.metrics })
  const { url, sipPort, sipTlsPort } = server
  logger.info({ nodeId: server.context.nodes.nodeId, url, sipPort, sipTlsPort }, "Server started")

  if ((await stopSignal) === "SIGTERM") {
    logger.info("Draining: refusing new calls until the live ones end; SIGINT ends them now")
    await Promise.race([server.drain(), new Promise((resolve) => process.on("SIGINT", resolve))])
  }
  await server.stop()
  logger.info("Server stopped")
}

await runServer().catch(exitWithError)
