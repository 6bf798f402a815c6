import type { TimelineSubject } from "@jackfield/protocol/inbox"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PendingScreen } from "@/components/PendingScreen"
import type { StackScreenProps } from "@/navigators/navigation.types"

import { CustomerDetail } from "./CustomerDetail"
import { useSubjectCustomer } from "./useSubjectCustomer"

export function CustomerDetailScreen({ route }: StackScreenProps<"CustomerDetail">): ReactElement {
  // The navigator may reuse this screen for another customer.
  return <SubjectLoader key={JSON.stringify(route.params)} subject={route.params} />
}

function SubjectLoader({ subject }: { subject: TimelineSubject }): ReactElement {
  const { t } = useTranslation()
  const { customer, error, refetch } = useSubjectCustomer(subject)
  if (customer === undefined)
    return <PendingScreen title={t("customers.customer")} error={error} onRetry={refetch} />
  return <CustomerDetail subject={subject} customer={customer} />
}
