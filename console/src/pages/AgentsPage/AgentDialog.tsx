import {
  agentAdminRoutes,
  agentUpdateSchema,
  type ManagedAgent,
} from "@jackfield/protocol/admin/agents"
import type { ReactNode } from "react"

import { callApi } from "../../api/apiClient"
import { useDialog } from "../../components/DialogProvider"
import { SegmentedField } from "../../forms/choiceFields"
import { FormDialog } from "../../forms/FormDialog"
import { TextField } from "../../forms/TextField"
import { useApiForm } from "../../forms/useApiForm"
import { ROLE_OPTIONS } from "./roleOptions"

export function AgentDialog({ agent }: { agent: ManagedAgent }): ReactNode {
  const { id, displayName, email, role } = agent
  const form = useApiForm({
    schema: agentUpdateSchema,
    defaultValues: { displayName, email, role },
    submit: (body) => callApi(agentAdminRoutes.updateAgent, { params: { id }, body }),
    successMessage: "Agent saved",
    onSuccess: useDialog().closeDialog,
  })
  const { control } = form

  return (
    <FormDialog title={`Edit ${displayName}`} submitLabel="Save" form={form}>
      <TextField control={control} name="displayName" label="Name" />
      <TextField
        control={control}
        name="email"
        label="Work email"
        type="email"
        hint={
          agent.invitationPending
            ? "A new address gets a new invitation."
            : "They sign in with this address."
        }
      />
      <SegmentedField control={control} name="role" label="Role" options={ROLE_OPTIONS} />
    </FormDialog>
  )
}
