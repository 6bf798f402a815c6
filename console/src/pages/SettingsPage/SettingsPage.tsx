import {
  PHONE_CODEC_LABELS,
  settingsAdminRoutes,
  workspaceSettingsSchema,
} from "@jackfield/protocol/admin/settings"
import { type ReactNode, useId } from "react"
import { useWatch } from "react-hook-form"

import { callApi } from "../../api/apiClient"
import { Page, SplitSection } from "../../components/Page"
import { Columns } from "../../components/Stack"
import { CheckboxField, SegmentedField, SelectField } from "../../forms/choiceFields"
import { MultiSelectField } from "../../forms/MultiSelectField"
import { PageForm } from "../../forms/PageForm"
import { TextField } from "../../forms/TextField"
import { useApiForm } from "../../forms/useApiForm"
import { useSession } from "../../session/sessionContext"
import { getRegionName, REGION_OPTIONS } from "./regionOptions"

const TIME_ZONES = [...new Set(["UTC", ...Intl.supportedValuesOf("timeZone")])]

const CODEC_OPTIONS = [
  {
    value: "opus",
    label: PHONE_CODEC_LABELS.opus,
    detail: "Recommended. It hides lost packets on mobile networks.",
  },
  {
    value: "g711",
    label: PHONE_CODEC_LABELS.g711,
    detail: "Lighter on the server, but it needs a steady network.",
  },
]

export function SettingsPage(): ReactNode {
  const form = useApiForm({
    schema: workspaceSettingsSchema,
    defaultValues: useSession().workspace,
    submit: (body) => callApi(settingsAdminRoutes.updateSettings, { body }),
    successMessage: "Settings saved",
  })
  const { control } = form
  const timeZoneListId = useId()
  const allowedNames = useWatch({ control, name: "allowedCountries" }).map(getRegionName).join(", ")

  return (
    <Page title="Settings" description="These apply to everyone in the workspace.">
      <PageForm form={form}>
        <SplitSection
          title="Workspace"
          description="Agents see the name in their invitation and in the app."
        >
          <TextField control={control} name="name" label="Name" />
          <Columns>
            <SelectField
              control={control}
              name="defaultRegion"
              label="Default region"
              options={REGION_OPTIONS}
              hint="For numbers typed with no country code."
            />
            <TextField
              control={control}
              name="timeZone"
              label="Time zone"
              list={timeZoneListId}
              hint="For opening hours and reports."
            />
          </Columns>
          <datalist id={timeZoneListId}>
            {TIME_ZONES.map((timeZone) => (
              <option key={timeZone} value={timeZone} />
            ))}
          </datalist>
        </SplitSection>
        <SplitSection
          title="Call and text limits"
          description="They cap the bill from a slip of the thumb or a stolen phone."
        >
          <CheckboxField
            control={control}
            name="allowPremiumRate"
            label="Allow calls and texts to premium-rate numbers"
          />
          <TextField
            control={control}
            name="maxConcurrentCalls"
            label="Most calls at once"
            valueType="integer"
            placeholder="No limit"
          />
          <MultiSelectField
            control={control}
            name="allowedCountries"
            label="Allowed countries"
            options={REGION_OPTIONS}
            hint={
              allowedNames
                ? `Agents can call and text only: ${allowedNames}.`
                : "With none ticked, agents can call and text every country."
            }
          />
        </SplitSection>
        <SplitSection title="Audio" description="Between the server and agents’ phones.">
          <SegmentedField
            control={control}
            name="phoneCodec"
            label="Codec"
            options={CODEC_OPTIONS}
          />
        </SplitSection>
      </PageForm>
    </Page>
  )
}
