// Parses one uploaded file, away from the event loop that signals calls. The file arrives on standard
// input, and each line of standard output is a JSON `ParserMessage`.
import { buffer } from "node:stream/consumers"
import { pipeline } from "node:stream/promises"

import type { ParserMessage, RowOptions } from "./parseUpload"
import { parseRowBatches, readCustomerTable } from "./parsing/parseFile"
import { UnreadableFileError } from "./parsing/table"

function serializeMessage(message: ParserMessage): string {
  return `${JSON.stringify(message)}\n`
}

async function* parseStandardInput(rowOptions: RowOptions | null): AsyncGenerator<string> {
  try {
    const table = await readCustomerTable(await buffer(process.stdin))
    yield serializeMessage({ columns: table.columns })
    if (!rowOptions) return
    for (const batch of parseRowBatches(table, rowOptions.region, rowOptions.fields))
      yield serializeMessage({ batch })
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error
    yield serializeMessage({ error: error.message })
  }
}

await pipeline(
  parseStandardInput(JSON.parse(process.argv[2] ?? "null") as RowOptions | null),
  process.stdout,
)
