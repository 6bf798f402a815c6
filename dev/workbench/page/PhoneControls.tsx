import type { ReactNode } from "react"

import { Columns, Stack } from "../../../console/src/components/Stack"
import {
  Checkbox,
  type Option,
  SegmentedControl,
  Select,
} from "../../../console/src/forms/controls"
import { Field, FieldGroup } from "../../../console/src/forms/Field"
import { humanizeIdentifier } from "../../../console/src/utils/format"
import type { PhoneSwitches } from "../../app/phoneControl.types"

const MANUFACTURERS = [
  "Apple",
  "Google",
  "Huawei",
  "Motorola",
  "OnePlus",
  "Oppo",
  "Samsung",
  "Vivo",
  "Xiaomi",
]
const REQUIREMENTS = [
  "microphone",
  "notifications",
  "phoneAccount",
  "fullScreenRinging",
  "batteryExemption",
] as const

const APP_STATE_OPTIONS: Option<PhoneSwitches["appState"]>[] = [
  { value: "foreground", label: "Open" },
  { value: "background", label: "Background" },
  { value: "killed", label: "Killed" },
]
const NETWORK_OPTIONS: Option<PhoneSwitches["network"]>[] = [
  { value: "wifi", label: "Wi-Fi" },
  { value: "cellular", label: "Cellular" },
  { value: "off", label: "Off" },
]

interface PhoneControlsProps {
  switches: PhoneSwitches
  onChange: (switches: Partial<PhoneSwitches>) => void
}

export function PhoneControls({ switches, onChange }: PhoneControlsProps): ReactNode {
  return (
    <Stack>
      <FieldGroup label="App">
        <SegmentedControl
          options={APP_STATE_OPTIONS}
          value={switches.appState}
          onChange={(appState) => onChange({ appState })}
        />
      </FieldGroup>
      <FieldGroup label="Network">
        <SegmentedControl
          options={NETWORK_OPTIONS}
          value={switches.network}
          onChange={(network) => onChange({ network })}
        />
      </FieldGroup>
      <Columns minWidthRem={9}>
        <Checkbox
          label="Locked"
          checked={switches.isLocked}
          onChange={({ target }) => onChange({ isLocked: target.checked })}
        />
        <Checkbox
          label="Headset"
          checked={switches.isHeadsetConnected}
          onChange={({ target }) => onChange({ isHeadsetConnected: target.checked })}
        />
      </Columns>
      <FieldGroup label="Permissions">
        {REQUIREMENTS.map((requirement) => (
          <Checkbox
            key={requirement}
            label={humanizeIdentifier(requirement)}
            checked={switches[requirement] === "granted"}
            onChange={({ target }) =>
              onChange({ [requirement]: target.checked ? "granted" : "denied" })
            }
          />
        ))}
      </FieldGroup>
      <Field label="Maker">
        {(controlProps) => (
          <Select
            options={MANUFACTURERS.map((name) => ({ value: name, label: name }))}
            value={switches.manufacturer}
            onChange={({ target }) =>
              onChange({
                manufacturer: target.value,
                platform: target.value === "Apple" ? "ios" : "android",
              })
            }
            {...controlProps}
          />
        )}
      </Field>
    </Stack>
  )
}
