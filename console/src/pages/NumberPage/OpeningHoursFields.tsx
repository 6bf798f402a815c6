import type { OpeningHours } from "@jackfield/protocol/openingHours"
import { type ReactNode, useState } from "react"
import { useController } from "react-hook-form"

import { SegmentedControl } from "../../forms/controls"
import { FieldGroup } from "../../forms/Field"
import type { NumberFormControl } from "../NumbersPage/RoutingFields"
import { ClosedDates } from "./ClosedDates"
import { DEFAULT_PERIOD, WeeklyHours } from "./WeeklyHours"

const OFFICE_HOURS: OpeningHours = {
  periods: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, ...DEFAULT_PERIOD })),
  closedDates: [],
}

const SCHEDULE_OPTIONS = [
  { value: "always", label: "Always" },
  { value: "scheduled", label: "Set hours" },
]

export function OpeningHoursFields({ control }: { control: NumberFormControl }): ReactNode {
  const { field, formState } = useController({ control, name: "openingHours" })
  const { value: hours, onChange: setHours } = field
  // Switching to "Always" and back must not lose what was entered.
  const [suspendedHours, setSuspendedHours] = useState(OFFICE_HOURS)
  const { periods: periodErrors, closedDates: dateErrors } = formState.errors.openingHours ?? {}

  function toggleSchedule(): void {
    if (hours) setSuspendedHours(hours)
    setHours(hours ? null : suspendedHours)
  }

  return (
    <>
      <FieldGroup label="Open">
        <SegmentedControl
          options={SCHEDULE_OPTIONS}
          value={hours ? "scheduled" : "always"}
          onChange={toggleSchedule}
        />
      </FieldGroup>
      {hours && (
        <>
          <WeeklyHours
            periods={hours.periods}
            getError={(index) =>
              (periodErrors?.[index]?.opensAt ?? periodErrors?.[index]?.closesAt)?.message
            }
            onChange={(periods) => setHours({ ...hours, periods })}
          />
          <ClosedDates
            dates={hours.closedDates}
            getError={(index) => dateErrors?.[index]?.message}
            onChange={(closedDates) => setHours({ ...hours, closedDates })}
          />
        </>
      )}
    </>
  )
}
