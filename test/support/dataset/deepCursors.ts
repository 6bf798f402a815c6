import { randomUUID } from "node:crypto"

import { buildPage } from "../../../server/src/http/pagination"
import { HISTORY_DAYS } from "./historyStatements"

function buildCursor(sortKey: unknown[]): string {
  return String(buildPage([sortKey, sortKey], 1, (key) => key).nextCursor)
}

/** Halfway through any list ordered by time. */
export const MID_HISTORY_CURSOR = buildCursor([
  new Date(Date.now() - (HISTORY_DAYS / 2) * 86_400_000),
  randomUUID(),
])

/** Halfway through the list of all customers. */
export const MID_CUSTOMERS_CURSOR = buildCursor(["*", "john", randomUUID()])
