import {
  carrierAdminRoutes,
  type SmsAccount,
  smsAccountSettingsSchema,
} from "@jackfield/protocol/admin/carriers"
import type { ReactNode } from "react"

import { callApi } from "../../api/apiClient"
import { useDialog } from "../../components/DialogProvider"
import { Columns } from "../../components/Stack"
import { SegmentedField } from "../../forms/choiceFields"
import { FormDialog } from "../../forms/FormDialog"
import { TextField } from "../../forms/TextField"
import { useApiForm } from "../../forms/useApiForm"
import {
  CA_CERTIFICATE_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
  UNENCRYPTED_WARNING,
} from "./carrierFields"

const TRANSPORT_OPTIONS = [
  { value: "tls", label: "TLS" },
  { value: "tcp", label: "Plain TCP", detail: UNENCRYPTED_WARNING },
]

export function SmsAccountDialog({ account }: { account: SmsAccount | null }): ReactNode {
  const form = useApiForm({
    schema: smsAccountSettingsSchema,
    defaultValues: {
      host: "",
      port: 3550,
      transport: "tls",
      systemId: "",
      password: null,
      maxSegmentsPerSecond: 10,
      caCertificate: null,
      ...account,
    },
    submit: (body) => callApi(carrierAdminRoutes.saveSmsAccount, { body }),
    successMessage: "SMS account saved",
    onSuccess: useDialog().closeDialog,
  })
  const { control } = form

  return (
    <FormDialog title="SMS account" submitLabel="Save" form={form}>
      <Columns>
        <TextField control={control} name="host" label="Host" placeholder="smpp.example.com" />
        <TextField control={control} name="port" label="Port" valueType="integer" />
      </Columns>
      <SegmentedField
        control={control}
        name="transport"
        label="Connection"
        options={TRANSPORT_OPTIONS}
      />
      <Columns>
        <TextField control={control} name="systemId" label="System ID" />
        <TextField
          control={control}
          placeholder={account ? "Unchanged" : undefined}
          {...PASSWORD_FIELD_PROPS}
        />
      </Columns>
      <TextField
        control={control}
        name="maxSegmentsPerSecond"
        label="Segments a second"
        valueType="integer"
        hint="The sending rate that your provider allows. A long text is several segments."
      />
      <TextField control={control} {...CA_CERTIFICATE_FIELD_PROPS} />
    </FormDialog>
  )
}
