import { fileURLToPath } from "node:url"

// The build mirrors this layout: dist/server/*.js stands beside dist/migrations and dist/console.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url))
export const CONSOLE_DIRECTORY = fileURLToPath(new URL("../console", import.meta.url))

/** Locates a child process's entry beside the calling module: TypeScript in source, else bundled. */
export function resolveChildEntry(
  parentModuleUrl: string,
  entryName: string,
): { modulePath: string; execArgv: string[] } {
  const isSource = parentModuleUrl.endsWith(".ts")
  return {
    modulePath: fileURLToPath(new URL(`${entryName}.${isSource ? "ts" : "js"}`, parentModuleUrl)),
    execArgv: isSource ? ["--import", "tsx"] : [],
  }
}
