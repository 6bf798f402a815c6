import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { type ReactNode, useState } from "react"

import { Panel } from "../../../console/src/components/Panel"
import { Stack } from "../../../console/src/components/Stack"
import { Select } from "../../../console/src/forms/controls"
import { Field } from "../../../console/src/forms/Field"
import type { LabelledNumber, PeerActivity, WorkbenchConfig } from "../workbench.types"
import { CustomerCalls } from "./CustomerCalls"
import { CustomerTexts } from "./CustomerTexts"

const OTHER_CALLERS: LabelledNumber[] = [
  { e164: "+447700900999", label: "Unknown number" },
  { e164: "", label: "Withheld" },
]

export function CustomerPhone({
  config,
  activity,
}: {
  config: WorkbenchConfig
  activity: PeerActivity
}): ReactNode {
  const [from, setFrom] = useState(config.customerNumbers[0]?.e164 ?? "")
  const [to, setTo] = useState(config.tenantNumbers[0]?.e164 ?? "")

  return (
    <>
      <Panel title="Customer's phone">
        <Stack>
          <NumberPicker
            label="From"
            numbers={[...config.customerNumbers, ...OTHER_CALLERS]}
            value={from}
            onChange={setFrom}
          />
          <NumberPicker label="To" numbers={config.tenantNumbers} value={to} onChange={setTo} />
          <CustomerCalls from={from || null} to={to} calls={activity.calls} />
        </Stack>
      </Panel>
      <Panel title="Customer's texts">
        {from ? (
          <CustomerTexts from={from} to={to} activity={activity} />
        ) : (
          <small>A withheld number cannot text.</small>
        )}
      </Panel>
    </>
  )
}

interface NumberPickerProps {
  label: string
  numbers: LabelledNumber[]
  value: string
  onChange: (e164: string) => void
}

function NumberPicker({ label, numbers, value, onChange }: NumberPickerProps): ReactNode {
  const options = numbers.map((number) => ({
    value: number.e164,
    label: `${number.label} ${formatPhoneNumber(number.e164)}`,
  }))
  return (
    <Field label={label}>
      {(controlProps) => (
        <Select
          options={options}
          value={value}
          onChange={({ target }) => onChange(target.value)}
          {...controlProps}
        />
      )}
    </Field>
  )
}
