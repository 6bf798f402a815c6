import { agentAdminRoutes, invitationSchema } from "@jackfield/protocol/admin/agents"
import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"
import { z } from "zod"

import { callApi } from "../../api/apiClient"
import { useDialog } from "../../components/DialogProvider"
import { SegmentedField } from "../../forms/choiceFields"
import { FormDialog } from "../../forms/FormDialog"
import { TextField } from "../../forms/TextField"
import { useApiForm } from "../../forms/useApiForm"
import { parseInvitees } from "./parseInvitees"
import { ROLE_OPTIONS } from "./roleOptions"

const inviteFormSchema = invitationSchema.extend({
  invitees: z
    .string()
    .transform((text, context) => {
      const { invitees = [], error } = parseInvitees(text)
      if (error) context.addIssue(error)
      return invitees
    })
    .pipe(invitationSchema.shape.invitees),
})

export function InviteDialog(): ReactNode {
  const form = useApiForm({
    schema: inviteFormSchema,
    defaultValues: { invitees: "", role: "agent" },
    submit: (body) => callApi(agentAdminRoutes.inviteAgents, { body }),
    successMessage: "The invitations are on their way",
    onSuccess: useDialog().closeDialog,
  })
  const { control } = form
  const { invitees = [] } = parseInvitees(useWatch({ control, name: "invitees" }))
  const names = invitees.map((invitee) => invitee.displayName).join(", ")

  return (
    <FormDialog title="Invite agents" submitLabel="Send invitations" form={form}>
      <TextField
        control={control}
        name="invitees"
        label="People"
        rows={6}
        placeholder={"Alex Morgan <alex@example.com>\nsam.patel@example.com"}
        hint={
          names
            ? `Inviting ${invitees.length}: ${names}`
            : "One on each line, or paste from a spreadsheet. Each gets an email with a code."
        }
      />
      <SegmentedField control={control} name="role" label="Role" options={ROLE_OPTIONS} />
    </FormDialog>
  )
}
