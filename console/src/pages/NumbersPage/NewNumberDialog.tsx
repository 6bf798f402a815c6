import { newNumberSchema, numberAdminRoutes } from "@jackfield/protocol/admin/numbers"
import { formatPhoneNumber, normalizePhoneNumber } from "@jackfield/protocol/phoneNumbers"
import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"

import { callApi } from "../../api/apiClient"
import { useQueueOptions } from "../../api/useOptions"
import { useDialog } from "../../components/DialogProvider"
import { FormDialog } from "../../forms/FormDialog"
import { TextField } from "../../forms/TextField"
import { useApiForm } from "../../forms/useApiForm"
import { useSession } from "../../session/sessionContext"
import { RoutingFields } from "./RoutingFields"

export function NewNumberDialog(): ReactNode {
  const { workspace } = useSession()
  const hasQueues = useQueueOptions().length > 0
  const form = useApiForm({
    schema: newNumberSchema,
    defaultValues: {
      phoneNumber: "",
      label: "",
      binding: hasQueues ? "queue" : "agent",
      queueId: null,
      boundAgentId: null,
      smsCapable: false,
    },
    submit: (body) => callApi(numberAdminRoutes.addNumber, { body }),
    successMessage: "Number added. Open it to set its hours and voicemail.",
    onSuccess: useDialog().closeDialog,
  })
  const { control } = form
  const e164 = normalizePhoneNumber(
    useWatch({ control, name: "phoneNumber" }),
    workspace.defaultRegion,
  )

  return (
    <FormDialog title="Add a number" submitLabel="Save" form={form}>
      <TextField
        control={control}
        name="phoneNumber"
        label="Phone number"
        type="tel"
        hint={e164 ? `Reads as ${formatPhoneNumber(e164)}` : "In national or international form."}
      />
      <RoutingFields control={control} />
    </FormDialog>
  )
}
