import { randomBytes } from "node:crypto"
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import { type MailCatcher, startMailCatcher } from "../../dev/mail/mailCatcher"
import { LOOPBACK_ENVIRONMENT } from "../../dev/server/loopbackEnvironment"
import type { Environment } from "../../server/src/settings/settings"
import { createTestDatabase } from "./testDatabase"

/** What the nodes of one installation share: a database, a files directory, a key and SMTP. */
export interface TestInstallation {
  databaseUrl: string
  /** Valid for any number of nodes: every port is chosen by the operating system. */
  environment: Environment
  mailCatcher: MailCatcher
  destroy: () => Promise<void>
}

export async function createTestInstallation(
  databaseOwner?: "superuser" | "ordinary",
): Promise<TestInstallation> {
  const database = await createTestDatabase(databaseOwner)
  const filesDirectory = await mkdtemp(path.join(tmpdir(), "jackfield-files-"))
  const mailCatcher = await startMailCatcher()

  return {
    databaseUrl: database.url,
    mailCatcher,
    environment: {
      ...LOOPBACK_ENVIRONMENT,
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: "8",
      SECRET_KEY: randomBytes(32).toString("hex"),
      FILES_DIRECTORY: filesDirectory,
      SMTP_URL: mailCatcher.smtpUrl,
      PUBLIC_URL: "http://127.0.0.1",
      HTTP_PORT: "0",
      SIP_PORT: "0",
      SIP_TLS_PORT: "0",
      LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
    },
    async destroy() {
      await mailCatcher.stop()
      await database.drop()
      await rm(filesDirectory, { recursive: true, force: true })
    },
  }
}
