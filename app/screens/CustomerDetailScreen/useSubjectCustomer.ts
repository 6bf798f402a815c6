import type { TimelineSubject } from "@jackfield/protocol/inbox"
import { useQuery } from "@tanstack/react-query"
import { useState } from "react"

import { useAgentSession } from "@/hooks/useAgentSession"
import {
  createCustomerQuery,
  type CustomerSummary,
  findListedCustomer,
} from "@/models/customers/customerQueries"
import { LIVE_STALE_TIME_MS } from "@/utils/liveStaleTime"

interface SubjectCustomer {
  /** Null for an unknown or withheld number. Undefined until it is known. */
  customer: CustomerSummary | null | undefined
  error: Error | null
  refetch: () => unknown
}

export function useSubjectCustomer(subject: TimelineSubject): SubjectCustomer {
  const { api, queryClient } = useAgentSession()
  const { data, error, refetch } = useQuery({
    ...createCustomerQuery(api, subject),
    staleTime: LIVE_STALE_TIME_MS,
  })
  const [listedCustomer] = useState(() =>
    "customerId" in subject ? findListedCustomer(queryClient, subject.customerId) : null,
  )
  return { customer: data ?? listedCustomer, error, refetch }
}
