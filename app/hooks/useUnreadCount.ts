import { useQuery } from "@tanstack/react-query"

import { createUnreadCountQuery } from "@/models/inbox/inboxQueries"

import { useAgentSession } from "./useAgentSession"

/** The number of conversations in the agent's inbox that have unread messages. */
export function useUnreadCount(): number {
  return useQuery(createUnreadCountQuery(useAgentSession().api)).data ?? 0
}
