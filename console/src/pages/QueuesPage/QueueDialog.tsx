import {
  DEFAULT_MAX_WAIT_SEC,
  type Queue,
  queueAdminRoutes,
  queueSettingsSchema,
} from "@jackfield/protocol/admin/queues"
import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"

import { callApi } from "../../api/apiClient"
import { useAgentOptions } from "../../api/useOptions"
import { useDialog } from "../../components/DialogProvider"
import { FormDialog } from "../../forms/FormDialog"
import { MultiSelectField } from "../../forms/MultiSelectField"
import { TextField } from "../../forms/TextField"
import { useApiForm } from "../../forms/useApiForm"

/** Adds a queue, or edits `queue`. */
export function QueueDialog({ queue }: { queue?: Queue }): ReactNode {
  const agentOptions = useAgentOptions()
  const form = useApiForm({
    schema: queueSettingsSchema,
    defaultValues: queue ?? { name: "", maxWaitSec: DEFAULT_MAX_WAIT_SEC, memberAgentIds: [] },
    submit: (body) =>
      queue
        ? callApi(queueAdminRoutes.updateQueue, { params: { id: queue.id }, body })
        : callApi(queueAdminRoutes.addQueue, { body }),
    successMessage: "Queue saved",
    onSuccess: useDialog().closeDialog,
  })
  const { control } = form
  const memberCount = useWatch({ control, name: "memberAgentIds" }).length

  return (
    <FormDialog title={queue ? `Edit ${queue.name}` : "Add a queue"} submitLabel="Save" form={form}>
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="Agents see it when their phone rings."
      />
      <TextField
        control={control}
        name="maxWaitSec"
        label="Longest wait, in seconds"
        valueType="integer"
        hint="After this the call is missed, or goes to the number’s voicemail."
      />
      <MultiSelectField
        control={control}
        name="memberAgentIds"
        label="Members"
        options={agentOptions}
        hint={`${memberCount} selected`}
      />
    </FormDialog>
  )
}
