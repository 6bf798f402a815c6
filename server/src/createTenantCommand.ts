import { randomUUID } from "node:crypto"
import { parseArgs } from "node:util"

import { workspaceSettingsSchema } from "@jackfield/protocol/admin/settings"
import { createTextSchema, emailSchema } from "@jackfield/protocol/common"
import { z } from "zod"

import { getOnlyRow, openDatabase, runAsTenant, type Transaction } from "./db/database"
import { migrateDatabase } from "./db/migrateDatabase"
import { agents, tenants } from "./db/schema/workspace"
import { exitWithError } from "./observability/exitWithError"
import { createLogger } from "./observability/logger"
import { parseSettings } from "./settings/settings"
import { enqueueInvitation } from "./workspace/inviteAgents"

const USAGE = `Usage: npm run create-tenant -- --name "Acme Support" --region GB --time-zone Europe/London \\
  --admin-name "Sam Taylor" --admin-email sam@acme.example`

const optionsSchema = z.object({
  "name": workspaceSettingsSchema.shape.name,
  "region": workspaceSettingsSchema.shape.defaultRegion,
  "time-zone": workspaceSettingsSchema.shape.timeZone.default("UTC"),
  "admin-name": createTextSchema(100),
  "admin-email": emailSchema,
})
type CommandOptions = z.infer<typeof optionsSchema>

function readArguments(): Record<string, unknown> {
  const optionEntries = Object.keys(optionsSchema.shape).map(
    (name) => [name, { type: "string" }] as const,
  )
  try {
    return parseArgs({ options: Object.fromEntries(optionEntries) }).values
  } catch (cause) {
    throw new Error(`${(cause as Error).message}\n${USAGE}`, { cause })
  }
}

function parseCommandOptions(): CommandOptions {
  const values = readArguments()
  const result = optionsSchema.safeParse(values)
  if (result.success) return result.data

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0])
    return `--${name}: ${name in values ? message : "missing"}`
  })
  throw new Error([...problems, USAGE].join("\n"))
}

async function insertTenant(tx: Transaction, options: CommandOptions): Promise<void> {
  await tx
    .insert(tenants)
    .values({ name: options.name, defaultRegion: options.region, timeZone: options["time-zone"] })
  const administrators = await tx
    .insert(agents)
    .values({ email: options["admin-email"], displayName: options["admin-name"], role: "admin" })
    .onConflictDoNothing()
    .returning()
  if (administrators.length === 0)
    throw new Error(`--admin-email: ${options["admin-email"]} already has an account`)
  await enqueueInvitation(tx, getOnlyRow(administrators))
}

async function createTenant(): Promise<void> {
  const options = parseCommandOptions()
  const settings = parseSettings(process.env)
  const logger = createLogger("warn")
  await migrateDatabase(settings.DATABASE_URL, logger)
  const database = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger)

  await runAsTenant(database, randomUUID(), (tx) => insertTenant(tx, options))
  await database.pool.end()
  process.stdout.write(
    `Created ${options.name}. The server mails an invitation to ${options["admin-email"]} as soon as it is running.\n`,
  )
}

await createTenant().catch(exitWithError)
