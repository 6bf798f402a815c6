import type { Page } from "@jackfield/protocol/common"
import { type InboxFilter, type InboxItem, MAX_UNREAD_COUNT } from "@jackfield/protocol/inbox"
import { count, sql } from "drizzle-orm"

import type { AgentKey } from "../accounts/agentQueries"
import { getOnlyRow, type Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { INBOX_STAGES, WITH_ABSENT_OWNERS } from "./inboxSources"
import { defineMergedPage, type MergedPageQuery, type PageRequest } from "./mergedPage"

function defineInboxPage(filter: InboxFilter): MergedPageQuery<InboxItem> {
  return defineMergedPage(`list_inbox_${filter}`, INBOX_STAGES[filter], WITH_ABSENT_OWNERS)
}

const pageQueryByFilter = {
  all: defineInboxPage("all"),
  calls: defineInboxPage("calls"),
  messages: defineInboxPage("messages"),
  missed: defineInboxPage("missed"),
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
  const branches = INBOX_STAGES.messages.flat().map(
    ({ owners, condition }) => sql`
      select from (${owners}) owner,
        lateral (select from conversations where ${condition} and unread_count > 0 ${limit}) unread`,
  )
  return tx
    .select({ conversationCount: count() })
    .from(sql`(${WITH_ABSENT_OWNERS} ${sql.join(branches, sql` union all `)} ${limit}) unread`)
    .prepare("count_unread_conversations")
})

export async function countUnread(
  tx: Transaction,
  { tenantId, agentId }: AgentKey,
): Promise<{ conversationCount: number }> {
  return getOnlyRow(await prepareUnreadCountQuery(tx).execute({ tenantId, agentId }))
}
