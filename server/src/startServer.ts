import { SOCKET_CLOSE_CODES } from "@jackfield/protocol/socket"
import type { Logger } from "pino"
import { Registry } from "prom-client"

import { createAuthenticator } from "./accounts/authenticator"
import { registerAccounts } from "./accounts/registerAccounts"
import { type CallService, startCalls } from "./calls/startCalls"
import { registerCustomers } from "./customers/registerCustomers"
import { openDatabase } from "./db/database"
import { migrateDatabase } from "./db/migrateDatabase"
import { startDevices } from "./devices/startDevices"
import { registerDiagnostics } from "./diagnostics/registerDiagnostics"
import { openFileStore } from "./files/fileStore"
import { registerConsoleRoutes } from "./http/consoleRoutes"
import { createHttpApp } from "./http/httpApp"
import { startHttpListener } from "./http/httpListener"
import { createRouter } from "./http/router"
import { startImports } from "./imports/startImports"
import { registerInbox } from "./inbox/registerInbox"
import { createJobQueue } from "./jobs/jobQueue"
import { startJobWorkers } from "./jobs/jobWorkers"
import { startMessaging } from "./messaging/startMessaging"
import { type CleanupStack, createCleanupStack } from "./nodes/cleanupStack"
import { createNodeRegistry } from "./nodes/nodeRegistry"
import { registerOperationsRoutes } from "./observability/operationsRoutes"
import { openChangeFeed } from "./realtime/changeFeed"
import { createSocketHub } from "./realtime/socketHub"
import { registerReports } from "./reports/registerReports"
import type { ServerContext } from "./serverContext.types"
import type { Settings } from "./settings/settings"
import { registerWorkspace } from "./workspace/registerWorkspace"

export interface ServerOptions {
  settings: Settings
  logger: Logger
  /** The built console. Without it, /console is not served. */
  consoleDirectory?: string
  /** Runs after the migrations, and before any request or call is accepted. */
  prepareData?: (context: ServerContext) => Promise<void>
}

export interface RunningServer extends CallService {
  url: string
  context: ServerContext
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const cleanups = createCleanupStack(options.logger)
  try {
    const context = await createContext(options, cleanups)
    if (options.consoleDirectory) registerConsoleRoutes(context.httpApp, options.consoleDirectory)
    await options.prepareData?.(context)
    return await startServices(context, cleanups)
  } catch (error) {
    await cleanups.runAll()
    throw error
  }
}

async function createContext(
  { settings, logger }: ServerOptions,
  cleanups: CleanupStack,
): Promise<ServerContext> {
  await migrateDatabase(settings.DATABASE_URL, logger)
  const database = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger)
  cleanups.add(() => database.pool.end())

  const nodes = createNodeRegistry(settings.DATABASE_URL, logger)
  cleanups.add(nodes.unregisterNode)
  const changes = await openChangeFeed(settings.DATABASE_URL, logger)
  cleanups.add(changes.close)

  const metrics = new Registry()
  const authenticator = createAuthenticator(database, settings)
  const httpApp = createHttpApp(settings.CORS_ORIGINS, metrics, logger)
  const router = createRouter(httpApp, authenticator)
  const files = await openFileStore(settings.FILES_DIRECTORY, settings.SECRET_KEY, router)
  const sockets = createSocketHub(authenticator, metrics, logger)
  changes.onResync(() => {
    for (const socket of sockets.listAllSockets()) socket.close(SOCKET_CLOSE_CODES.resync, "Resync")
  })

  return {
    settings,
    logger,
    metrics,
    database,
    httpApp,
    router,
    sockets,
    changes,
    jobs: createJobQueue(),
    files,
    nodes,
  }
}

async function startServices(
  context: ServerContext,
  cleanups: CleanupStack,
): Promise<RunningServer> {
  const { settings, logger, httpApp, sockets, database, metrics, jobs } = context
  let isAcceptingWork = false
  registerOperationsRoutes(httpApp, {
    database,
    metrics,
    metricsToken: settings.METRICS_TOKEN,
    isAcceptingWork: () => isAcceptingWork,
  })

  await registerAccounts(context)
  registerWorkspace(context)
  registerCustomers(context)
  registerInbox(context)
  registerDiagnostics(context)
  registerReports(context)
  cleanups.add(startImports(context).stop)
  const devices = startDevices(context)
  cleanups.add(devices.stop)
  const messaging = startMessaging(context, devices.notifier)
  cleanups.add(messaging.stop)
  const calls = await startCalls(context, devices.notifier)
  cleanups.add(calls.stop)

  const jobPoolId = await startJobWorkers(settings.DATABASE_URL, jobs.taskList, logger, cleanups)
  const listener = await startHttpListener(httpApp, settings)
  cleanups.add(listener.close)
  sockets.acceptUpgrades(listener.server)
  cleanups.add(sockets.close)
  await context.nodes.registerNode(settings.NODE_URL ?? listener.url, jobPoolId)
  isAcceptingWork = true

  return {
    url: listener.url,
    sipPort: calls.sipPort,
    sipTlsPort: calls.sipTlsPort,
    context,
    drain() {
      isAcceptingWork = false
      return calls.drain()
    },
    stop: cleanups.runAll,
  }
}
