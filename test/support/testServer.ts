import { createLogger } from "../../server/src/observability/logger"
import { type Environment, parseSettings } from "../../server/src/settings/settings"
import { type RunningServer, startServer } from "../../server/src/startServer"
import { createTestInstallation, type TestInstallation } from "./testInstallation"

export interface TestServerOptions {
  /** Joins an installation that the caller destroys. By default the server gets its own. */
  installation?: TestInstallation
  environment?: Environment
  consoleDirectory?: string
}

export interface TestServer extends RunningServer {
  installation: TestInstallation
}

/** Starts the real server in this process, on loopback. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const installation = options.installation ?? (await createTestInstallation())
  const destroyOwnInstallation = () => (options.installation ? undefined : installation.destroy())
  try {
    const settings = parseSettings({ ...installation.environment, ...options.environment })
    const logger = createLogger(settings.LOG_LEVEL)
    const server = await startServer({
      settings,
      logger,
      consoleDirectory: options.consoleDirectory,
    })
    return { ...server, installation, stop: () => server.stop().then(destroyOwnInstallation) }
  } catch (error) {
    await destroyOwnInstallation()
    throw error
  }
}
