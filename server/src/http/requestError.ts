import { isUtf8 } from "node:buffer"

import type { ErrorBody, ErrorCode } from "@jackfield/protocol/errors"
import type { Logger } from "pino"
import type { z } from "zod"

import { DatabaseUnavailableError, getDatabaseError } from "../db/databaseErrors"

// PostgreSQL cannot store U+0000 in text (22021) or in JSON (22P05).
const NUL_CHARACTER_SQLSTATES = ["22021", "22P05"]

/** A refusal of an HTTP request or socket command. Its message is sent to the client. */
export class RequestError extends Error {
  readonly body: ErrorBody

  constructor(code: ErrorCode, message: string, extras: Omit<ErrorBody, "code" | "message"> = {}) {
    super(message)
    this.body = { code, message, ...extras }
  }
}

/** Returns the first row, or refuses with 404. `description` names the row: `Customer ${id}`. */
export function requireRow<Row>(rows: Row[], description: string): Row {
  const [row] = rows
  if (row === undefined) throw new RequestError("not_found", `${description} was not found`)
  return row
}

/** Validates client input, and refuses with a message for each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input)
  if (result.success) return result.data

  const fields: Record<string, string> = {}
  for (const issue of result.error.issues)
    fields[issue.path.join(".") || inputName] ??= issue.message
  const summary = Object.entries(fields).map(([field, message]) => `${field}: ${message}`)
  throw new RequestError("invalid_request", `Invalid ${inputName}. ${summary.join("; ")}`, {
    fields,
  })
}

/** Refuses invalid UTF-8 and unpaired surrogates, which would be stored as U+FFFD. */
export function parseJsonInput(bytes: ArrayBuffer | Buffer, inputName: string): unknown {
  function refuseInput(problem: string): never {
    throw new RequestError("invalid_request", `The ${inputName} ${problem}`)
  }

  function checkValue(key: string, value: unknown): unknown {
    return typeof value === "string" && /\p{Surrogate}/u.test(value)
      ? refuseInput(`has an unpaired UTF-16 surrogate in "${key}"`)
      : value
  }

  if (!isUtf8(bytes)) refuseInput("is not encoded as UTF-8")
  const json = new TextDecoder().decode(bytes)
  try {
    // A reviver triples the parsing time, and in UTF-8 only an escape can be unpaired.
    return JSON.parse(json, json.includes("\\u") ? checkValue : undefined)
  } catch (error) {
    if (error instanceof RequestError) throw error
    refuseInput("is not valid JSON")
  }
}

/** Logs an unexpected error, and hides its message from the client. */
export function convertToErrorBody(error: unknown, logger: Logger): ErrorBody {
  if (error instanceof RequestError) return error.body
  if (NUL_CHARACTER_SQLSTATES.includes(getDatabaseError(error)?.code ?? "")) {
    return { code: "invalid_request", message: "Text must not contain the NUL character (U+0000)" }
  }
  logger.error({ err: error }, "Request failed")
  if (error instanceof DatabaseUnavailableError) {
    return {
      code: "unavailable",
      message: "The server cannot reach its database. Try again shortly.",
    }
  }
  return { code: "internal", message: "The server could not complete the request" }
}
