import type { Page } from "@jackfield/protocol/common"
import type { TimelineItem, TimelineSubject } from "@jackfield/protocol/inbox"
import { type SQL, sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { callRecords } from "../db/schema/callRecords"
import { messages } from "../db/schema/messaging"
import { type ActivitySource, defineMergedPage, type PageRequest } from "./mergedPage"

type TimelineSource = ActivitySource<TimelineItem["kind"]>

function defineCallSource(condition: SQL): TimelineSource {
  return {
    kind: "call",
    timeColumn: callRecords.startedAt,
    condition: sql`${condition} and task_id <> ${sql.placeholder("excludedTaskId")}`,
  }
}

/** `condition` holds for call records and for conversations alike. */
function defineSources(condition: SQL): TimelineSource[] {
  return [
    defineCallSource(condition),
    {
      kind: "message",
      timeColumn: messages.createdAt,
      owners: sql`select id from conversations where ${condition}`,
      condition: sql`conversation_id = owner.id`,
    },
  ]
}

const listByCustomer = defineMergedPage<TimelineItem>("list_customer_timeline", [
  defineSources(sql`customer_id = ${sql.placeholder("customerId")}`),
])
const listByNumber = defineMergedPage<TimelineItem>("list_number_timeline", [
  defineSources(sql`customer_e164 = ${sql.placeholder("e164")}`),
])
const listByCall = defineMergedPage<TimelineItem>("list_call_timeline", [
  [
    defineCallSource(
      sql`task_id = (select task_id from call_records where id = ${sql.placeholder("callId")})`,
    ),
  ],
])

export function listTimeline(
  tx: Transaction,
  subject: TimelineSubject,
  { excludedTaskId = "", ...page }: PageRequest & { excludedTaskId?: string },
): Promise<Page<TimelineItem>> {
  const values = { ...subject, excludedTaskId }
  if ("customerId" in subject) return listByCustomer(tx, values, page)
  if ("e164" in subject) return listByNumber(tx, values, page)
  return listByCall(tx, values, page)
}
