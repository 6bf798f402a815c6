import type { Page } from "@jackfield/protocol/common"
import { type InboxFilter, type InboxItem, MAX_UNREAD_COUNT } from "@jackfield/protocol/inbox"
import { count, sql } from "drizzle-orm"

import type { AgentKey } from "../accounts/agentQueries"
import { getOnlyRow, type Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { INBOX_SOURCES } from "./inboxSources"
import { defineMergedPage, type PageRequest } from "./mergedPage"

const pageQueryByFilter = {
  all: defineMergedPage<InboxItem>("list_inbox", INBOX_SOURCES.all),
  calls: defineMergedPage<InboxItem>("list_inbox_calls", INBOX_SOURCES.calls),
  messages: defineMergedPage<InboxItem>("list_inbox_messages", INBOX_SOURCES.messages),
  missed: defineMergedPage<InboxItem>("list_inbox_missed", INBOX_SOURCES.missed),
}

export function listInbox(
  tx: Transaction,
  agentKey: AgentKey,
  { filter, ...page }: PageRequest & { filter: InboxFilter },
): Promise<Page<InboxItem>> {
  return pageQueryByFilter[filter](tx, agentKey, page)
}

const prepareUnreadCountQuery = definePreparedQuery((tx) => {
  const limit = sql.raw(`limit ${MAX_UNREAD_COUNT}`)
  const branches = INBOX_SOURCES.messages.map(
    ({ owners, condition }) => sql`
      select from (${owners}) owner,
        lateral (select from conversations where ${condition} and unread_count > 0 ${limit}) unread`,
  )
  return tx
    .select({ conversationCount: count() })
    .from(sql`(${sql.join(branches, sql` union all `)} ${limit}) unread`)
    .prepare("count_unread_conversations")
})

export async function countUnread(
  tx: Transaction,
  { tenantId, agentId }: AgentKey,
): Promise<{ conversationCount: number }> {
  return getOnlyRow(await prepareUnreadCountQuery(tx).execute({ tenantId, agentId }))
}
