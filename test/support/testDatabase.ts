import { randomBytes } from "node:crypto"

import {
  createPostgresError,
  getDatabaseUrl,
  runMaintenanceStatement,
} from "../../dev/server/databases"

export interface TestDatabase {
  url: string
  drop: () => Promise<void>
}

/** With `ordinary`, the URL names a new owner that has neither SUPERUSER nor CREATEROLE. */
export async function createTestDatabase(
  owner: "superuser" | "ordinary" = "superuser",
): Promise<TestDatabase> {
  const name = `jackfield_test_${randomBytes(8).toString("hex")}`
  const url = getDatabaseUrl(name)
  if (owner === "ordinary") {
    url.username = name
    url.password = randomBytes(16).toString("hex")
    await runMaintenanceStatement(`create role ${name} login password '${url.password}'`)
  }
  const ownerClause = owner === "ordinary" ? `owner ${name}` : ""
  await runMaintenanceStatement(`create database ${name} ${ownerClause}`).catch((cause) => {
    throw createPostgresError(cause)
  })

  return {
    url: url.href,
    async drop() {
      await runMaintenanceStatement(`drop database ${name} with (force)`)
      if (owner === "ordinary") await runMaintenanceStatement(`drop role ${name}`)
    },
  }
}
