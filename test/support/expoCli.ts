import { execFile } from "node:child_process"
import { promisify } from "node:util"

import { EXPO_ENVIRONMENT } from "../../dev/expoEnvironment"

/** Runs one of Expo's installed tools offline, and returns its standard output. */
export async function runExpoTool(projectDirectory: string, commandLine: string[]) {
  const { stdout } = await promisify(execFile)("npx", ["--no", "--", ...commandLine], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: "production" },
  })
  return stdout
}
