import {
  carrierAdminRoutes,
  type Trunk,
  trunkSettingsSchema,
} from "@jackfield/protocol/admin/carriers"
import type { ReactNode } from "react"
import { z } from "zod"

import { callApi } from "../../api/apiClient"
import { useDialog } from "../../components/DialogProvider"
import { Columns } from "../../components/Stack"
import { CheckboxField, SegmentedField } from "../../forms/choiceFields"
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
  { value: "tcp", label: "TCP", detail: UNENCRYPTED_WARNING },
  { value: "udp", label: "UDP", detail: UNENCRYPTED_WARNING },
]

const MEDIA_OPTIONS = [
  { value: "srtp", label: "SRTP" },
  { value: "none", label: "Plain RTP", detail: UNENCRYPTED_WARNING },
]

/** The form holds the inbound addresses as one text. */
type TrunkFormValues = Omit<z.input<typeof trunkSettingsSchema>, "inboundAddresses"> & {
  inboundAddresses: string
}

const trunkFormSchema = z
  .transform((values: TrunkFormValues): z.input<typeof trunkSettingsSchema> => ({
    ...values,
    inboundAddresses: values.inboundAddresses.match(/[^\s,;]+/g) ?? [],
  }))
  .pipe(trunkSettingsSchema)

const EMPTY_VALUES: TrunkFormValues = {
  host: "",
  port: null,
  secondaryHost: null,
  secondaryPort: null,
  transport: "tls",
  mediaEncryption: "srtp",
  inboundAddresses: "",
  username: null,
  password: null,
  registrationEnabled: false,
  caCertificate: null,
}

export function TrunkDialog({ trunk }: { trunk: Trunk | null }): ReactNode {
  const form = useApiForm({
    schema: trunkFormSchema,
    defaultValues: trunk
      ? { ...trunk, password: null, inboundAddresses: trunk.inboundAddresses.join("\n") }
      : EMPTY_VALUES,
    submit: (body) => callApi(carrierAdminRoutes.saveTrunk, { body }),
    successMessage: "SIP trunk saved",
    onSuccess: useDialog().closeDialog,
  })
  const { control } = form

  return (
    <FormDialog title="SIP trunk" submitLabel="Save" form={form}>
      <Columns>
        <TextField control={control} name="host" label="Host" placeholder="sip.example.com" />
        <TextField
          control={control}
          name="port"
          label="Port (optional)"
          valueType="integer"
          placeholder="From DNS"
        />
      </Columns>
      <Columns>
        <SegmentedField
          control={control}
          name="transport"
          label="Signalling"
          options={TRANSPORT_OPTIONS}
        />
        <SegmentedField
          control={control}
          name="mediaEncryption"
          label="Audio"
          options={MEDIA_OPTIONS}
        />
      </Columns>
      <Columns>
        <TextField
          control={control}
          name="username"
          label="Username (optional)"
          valueType="optionalText"
        />
        <TextField
          control={control}
          placeholder={trunk?.username ? "Unchanged" : undefined}
          {...PASSWORD_FIELD_PROPS}
        />
      </Columns>
      <CheckboxField
        control={control}
        name="registrationEnabled"
        label="Register with the carrier"
        hint="Leave it off if the carrier sends calls to a fixed address."
      />
      <TextField
        control={control}
        name="inboundAddresses"
        label="Accept calls from (optional)"
        rows={2}
        placeholder="203.0.113.0/24"
        hint="The carrier’s addresses or ranges. Empty accepts only its hosts."
      />
      <Columns>
        <TextField
          control={control}
          name="secondaryHost"
          label="Failover host (optional)"
          valueType="optionalText"
        />
        <TextField
          control={control}
          name="secondaryPort"
          label="Failover port (optional)"
          valueType="integer"
          placeholder="From DNS"
        />
      </Columns>
      <TextField control={control} {...CA_CERTIFICATE_FIELD_PROPS} />
    </FormDialog>
  )
}
