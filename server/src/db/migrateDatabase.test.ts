import { expect, onTestFinished, test } from "vitest"

import { createTestDatabase } from "../../../test/support/testDatabase"
import { createLogger } from "../observability/logger"
import { migrateDatabase } from "./migrateDatabase"

test("refuses a user who does not own the database", async () => {
  const ownDatabase = await createTestDatabase("ordinary")
  onTestFinished(ownDatabase.drop)
  const otherDatabase = await createTestDatabase()
  onTestFinished(otherDatabase.drop)
  const url = new URL(ownDatabase.url)
  url.pathname = new URL(otherDatabase.url).pathname

  await expect(migrateDatabase(url.href, createLogger("silent"))).rejects.toThrow(
    "The user in DATABASE_URL must own its database",
  )
})
