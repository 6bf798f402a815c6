import type { Logger } from "pino"

import type { CleanupStack } from "../../server/src/nodes/cleanupStack"
import { type Environment, parseSettings } from "../../server/src/settings/settings"
import { type RunningServer, startServer } from "../../server/src/startServer"
import { startSmsCarrier } from "../carrier/sms/smsCarrier"
import { startVoiceCarrier } from "../carrier/voice/voiceCarrier"
import { startMailCatcher } from "../mail/mailCatcher"
import { startPushService } from "../push/pushService"
import { connectCarriers } from "../seed/connectCarriers"
import { seedDatabase } from "../seed/seedDatabase"
import { startWorkbench } from "../workbench/workbenchServer"

interface DevStackOptions {
  environment: Environment
  appUrl: string
  workbenchPort: number
  /** Where the workbench's page is built. */
  workbenchDirectory: string
  consoleDirectory: string
  logger: Logger
}

/** Starts the seeded server with its simulated carrier, mail and push peers, and the workbench. */
export async function startDevStack(
  options: DevStackOptions,
  cleanups: CleanupStack,
): Promise<{ serverUrl: string; workbenchUrl: string }> {
  const { appUrl, consoleDirectory, logger } = options
  const mailCatcher = await startMailCatcher()
  cleanups.add(mailCatcher.stop)
  const pushService = await startPushService()
  cleanups.add(pushService.stop)
  const smsCarrier = await startSmsCarrier()
  cleanups.add(smsCarrier.stop)
  const voiceCarrier = await startVoiceCarrier({ logger, getServerSipPort: () => server.sipPort })
  cleanups.add(voiceCarrier.stop)

  const server: RunningServer = await startServer({
    settings: parseSettings({
      ...options.environment,
      SMTP_URL: mailCatcher.smtpUrl,
      CORS_ORIGINS: `${appUrl},${appUrl.replace("127.0.0.1", "localhost")}`,
    }),
    logger,
    consoleDirectory,
    async prepareData(context) {
      await seedDatabase(context)
      await connectCarriers(context, voiceCarrier.port, smsCarrier)
    },
  })
  cleanups.add(server.stop)

  const workbench = await startWorkbench({
    port: options.workbenchPort,
    pageDirectory: options.workbenchDirectory,
    phoneUrl: `${appUrl}/?${new URLSearchParams({ serverUrl: server.url, pushUrl: pushService.url }).toString()}`,
    consoleUrl: `${server.url}/console`,
    peers: { voiceCarrier, smsCarrier, mailCatcher },
  })
  cleanups.add(workbench.stop)
  return { serverUrl: server.url, workbenchUrl: workbench.url }
}
