import { spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"

import type { ColumnField, ImportColumn } from "@jackfield/protocol/imports"

import type { ParsedRow } from "../db/schema/imports"
import { RequestError } from "../http/requestError"
import { resolveChildEntry } from "../paths"

const PARSER_HEAP_MEGABYTES = 2048
const PARSER_TIMEOUT_MS = 5 * 60_000

export interface RowOptions {
  region: string
  fields?: ColumnField[]
}

export type ParserMessage = { columns: ImportColumn[] } | { batch: ParsedRow[] } | { error: string }

export interface ParsedUpload {
  columns: ImportColumn[]
  batches: ParsedRow[][]
}

/** Parses a CSV or .xlsx file in a child process. Without `rowOptions` it reads only the columns. */
export async function parseUpload(
  content: ArrayBuffer,
  rowOptions: RowOptions | null,
): Promise<ParsedUpload> {
  const { execArgv, modulePath } = resolveChildEntry(import.meta.url, "parserProcess")
  const parser = spawn(
    process.execPath,
    [
      ...execArgv,
      `--max-old-space-size=${PARSER_HEAP_MEGABYTES}`,
      modulePath,
      JSON.stringify(rowOptions),
    ],
    { stdio: ["pipe", "pipe", "inherit"], timeout: PARSER_TIMEOUT_MS },
  )
  // A parser that dies early breaks the pipe. Its exit code reports that below.
  parser.stdin.on("error", () => undefined).end(new Uint8Array(content))

  const messages: ParserMessage[] = []
  createInterface(parser.stdout).on("line", (line) =>
    messages.push(JSON.parse(line) as ParserMessage),
  )
  await once(parser, "close")
  if (parser.signalCode)
    throw new RequestError(
      "payload_too_large",
      "The file is too large to read. Split it into smaller files.",
    )
  if (parser.exitCode !== 0)
    throw new Error(`The import parser exited with code ${parser.exitCode}`)

  const upload: ParsedUpload = { columns: [], batches: [] }
  for (const message of messages) {
    if ("error" in message) throw new RequestError("invalid_request", message.error)
    if ("columns" in message) upload.columns = message.columns
    else upload.batches.push(message.batch)
  }
  return upload
}
