import { execFile } from "node:child_process"
import { promisify } from "node:util"

import type { Environment } from "../../server/src/settings/settings"
import { REPOSITORY_ROOT } from "./serverProcess"

export const PRODUCTION_ENTRY_ARGUMENTS = ["dist/server/main.js"]

export function runNpm(
  npmArguments: string[],
  { workingDirectory = REPOSITORY_ROOT, environment = {} as Environment } = {},
) {
  return promisify(execFile)("npm", npmArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
  })
}

export async function buildProduction(): Promise<void> {
  // Test runners set NODE_ENV, which would select React's development build.
  await runNpm(["run", "build"], { environment: { NODE_ENV: "production" } })
}

export function buildCreateTenantArguments(adminEmail: string): string[] {
  const options = [
    "--name=Acme Support",
    "--region=GB",
    "--admin-name=Robin Hale",
    `--admin-email=${adminEmail}`,
  ]
  return ["run", "create-tenant", "--", ...options]
}
