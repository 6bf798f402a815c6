import { DrizzleQueryError } from "drizzle-orm"
import { expect, test } from "vitest"

import { createLogger } from "./logger"

test("a logged query error holds its cause, but neither parameters nor row values", () => {
  const lines: string[] = []
  const cause = Object.assign(new Error("duplicate key"), { detail: "Key (body)=(private note)" })

  createLogger("error", { write: (line) => lines.push(line) }).error(
    { err: new DrizzleQueryError("insert", ["private note"], cause) },
    "Request failed",
  )

  expect(lines.join()).toContain("duplicate key")
  expect(lines.join()).not.toContain("private note")
})
