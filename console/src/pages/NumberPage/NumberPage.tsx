import {
  type ManagedNumber,
  newNumberSchema,
  numberAdminRoutes,
} from "@jackfield/protocol/admin/numbers"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import type { ReactNode } from "react"
import { useParams } from "react-router"

import { callApi } from "../../api/apiClient"
import { useApiData } from "../../api/useApiData"
import { Page, SplitSection } from "../../components/Page"
import { CheckboxField } from "../../forms/choiceFields"
import { PageForm } from "../../forms/PageForm"
import { useApiForm } from "../../forms/useApiForm"
import { useSession } from "../../session/sessionContext"
import { NotFoundPage } from "../ErrorPages/ErrorPages"
import { RoutingFields } from "../NumbersPage/RoutingFields"
import { Greeting } from "./Greeting"
import { OpeningHoursFields } from "./OpeningHoursFields"

export function NumberPage(): ReactNode {
  const { numberId } = useParams()
  const number = useApiData(numberAdminRoutes.listNumbers).items.find(({ id }) => id === numberId)
  if (!number) return <NotFoundPage />
  return (
    <Page
      title={number.label}
      description={formatPhoneNumber(number.e164)}
      parent={{ title: "Numbers", path: "/numbers" }}
    >
      <NumberForm number={number} />
    </Page>
  )
}

function NumberForm({ number }: { number: ManagedNumber }): ReactNode {
  const { workspace } = useSession()
  const form = useApiForm({
    schema: newNumberSchema,
    defaultValues: newNumberSchema.parse({ ...number, phoneNumber: number.e164 }),
    submit: (body) => callApi(numberAdminRoutes.updateNumber, { params: { id: number.id }, body }),
    successMessage: "Number saved",
  })
  const { control } = form

  return (
    <PageForm form={form}>
      <SplitSection title="Routing" description="Who gets this number’s calls and texts.">
        <RoutingFields control={control} />
      </SplitSection>
      <SplitSection
        title="Opening hours"
        description={`Outside these hours nobody is rung. Times are in ${workspace.timeZone}.`}
      >
        <OpeningHoursFields control={control} />
      </SplitSection>
      <SplitSection
        title="Voicemail"
        description="For callers out of hours, and those whom nobody answers. Agents play it from the missed call."
      >
        <CheckboxField control={control} name="voicemailEnabled" label="Take voicemail" />
        <Greeting number={number} />
      </SplitSection>
    </PageForm>
  )
}
