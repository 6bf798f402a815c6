import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino"

import { unwrapQueryError } from "../db/databaseErrors"

/** Log an error as `{ err: error }`, followed by a message. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination)
}

/** Keeps only known fields: libraries attach row values, bodies and credentials to their errors. */
function serializeError(thrownValue: unknown): object {
  const error = unwrapQueryError(thrownValue)
  if (!(error instanceof Error)) return { message: String(error) }
  return {
    type: error.name,
    message: error.message,
    code: "code" in error ? error.code : undefined,
    stack: error.stack,
  }
}
