import { unwrapQueryError } from "../db/databaseErrors"

/** Ends a command-line entry point with the cause alone, without a stack trace. */
export function exitWithError(thrownValue: unknown): never {
  const error = unwrapQueryError(thrownValue)
  process.stderr.write(`${error instanceof Error ? error.message : String(error)}\n`)
  process.exit(1)
}
