import type { NewNumber } from "@jackfield/protocol/admin/numbers"
import type { ReactNode } from "react"
import { type Control, useWatch } from "react-hook-form"

import { useAgentOptions, useQueueOptions } from "../../api/useOptions"
import { CheckboxField, SegmentedField, SelectField } from "../../forms/choiceFields"
import type { Option } from "../../forms/controls"
import { TextField } from "../../forms/TextField"

export type NumberFormControl = Control<NewNumber, unknown, NewNumber>

const NO_CHOICE: Option = { value: "", label: "Choose…" }

const BINDING_OPTIONS: Option<NewNumber["binding"]>[] = [
  { value: "queue", label: "A queue", detail: "Its members can also call out from this number." },
  { value: "agent", label: "One agent", detail: "Only they can call out from this number." },
  {
    value: "outbound_only",
    label: "Nobody",
    detail: "Outbound only: it never rings, and every agent can call out from it.",
  },
]

export function RoutingFields({ control }: { control: NumberFormControl }): ReactNode {
  const queueOptions = useQueueOptions()
  const agentOptions = useAgentOptions()
  const binding = useWatch({ control, name: "binding" })

  return (
    <>
      <TextField
        control={control}
        name="label"
        label="Label"
        hint="Agents see it when choosing a caller ID."
      />
      <SegmentedField control={control} name="binding" label="Rings" options={BINDING_OPTIONS} />
      {binding === "queue" && (
        <SelectField
          control={control}
          name="queueId"
          label="Queue"
          options={[NO_CHOICE, ...queueOptions]}
          hint={queueOptions.length === 0 && "There are no queues yet. Add one on the Queues page."}
        />
      )}
      {binding === "agent" && (
        <SelectField
          control={control}
          name="boundAgentId"
          label="Agent"
          options={[NO_CHOICE, ...agentOptions]}
        />
      )}
      <CheckboxField
        control={control}
        name="smsCapable"
        label="Can send texts"
        hint="Your SMS provider must carry this number."
      />
    </>
  )
}
