import { useQuery } from "@tanstack/react-query"
import { type ReactElement, useCallback } from "react"

import { PendingScreen } from "@/components/PendingScreen"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useWorkspace } from "@/hooks/useWorkspace"
import { createCustomerQuery } from "@/models/customers/customerQueries"
import type { StackScreenProps } from "@/navigators/navigation.types"

import { CustomerForm } from "./CustomerForm"

export function CustomerFormScreen({
  route,
  navigation,
}: StackScreenProps<"CustomerForm">): ReactElement {
  const { customerId = "", e164 } = route.params ?? {}
  const { api, queryClient, t } = useAgentSession()
  const isEditing = customerId !== ""
  const query = useQuery({ ...createCustomerQuery(api, { customerId }), enabled: isEditing })
  const workspace = useWorkspace()
  const region = workspace.data?.region
  const title = t(isEditing ? "customers.form.editTitle" : "customers.newCustomer")

  const showCustomer = useCallback(
    (savedId: string) => navigation.popTo("CustomerDetail", { customerId: savedId }),
    [navigation],
  )

  if (!region || (isEditing && !query.data)) {
    return (
      <PendingScreen
        title={title}
        error={query.error ?? workspace.error}
        onRetry={() => queryClient.invalidateQueries()}
      />
    )
  }
  return (
    <CustomerForm
      title={title}
      customer={query.data ?? undefined}
      initialPhone={e164}
      region={region}
      onSaved={showCustomer}
    />
  )
}
