import { type OpeningPeriod, WEEKDAY_NAMES } from "@jackfield/protocol/openingHours"
import { CopyCheck, Plus, X } from "lucide-react"
import { type ReactNode, useId } from "react"

import { IconButton } from "../../components/Button"
import { Row } from "../../components/Stack"
import { Input } from "../../forms/controls"
import { FieldMessage } from "../../forms/Field"
import styles from "./WeeklyHours.module.css"

export const DEFAULT_PERIOD = { opensAt: "09:00", closesAt: "17:00" }

interface WeeklyHoursProps {
  periods: OpeningPeriod[]
  getError: (periodIndex: number) => string | undefined
  onChange: (periods: OpeningPeriod[]) => void
}

export function WeeklyHours(props: WeeklyHoursProps): ReactNode {
  return (
    <div>
      {WEEKDAY_NAMES.map((name, index) => (
        <DayHours key={name} name={name} weekday={index + 1} {...props} />
      ))}
    </div>
  )
}

function DayHours({
  name,
  weekday,
  periods,
  getError,
  onChange,
}: WeeklyHoursProps & { name: string; weekday: number }): ReactNode {
  const dayEntries = [...periods.entries()].filter(([, period]) => period.weekday === weekday)

  function copyToOpenDays(): void {
    const openWeekdays = new Set(periods.map((period) => period.weekday))
    onChange(
      [...openWeekdays].flatMap((openWeekday) =>
        dayEntries.map(([, period]) => ({ ...period, weekday: openWeekday })),
      ),
    )
  }

  return (
    <div className={styles.day} role="group" aria-label={name}>
      <strong>{name}</strong>
      <div className={styles.periods}>
        {dayEntries.length === 0 && <small>Closed</small>}
        {dayEntries.map(([index, period]) => (
          <PeriodInputs
            key={index}
            period={period}
            error={getError(index)}
            onChange={(changedPeriod) => onChange(periods.with(index, changedPeriod))}
            onRemove={() => onChange(periods.toSpliced(index, 1))}
          />
        ))}
      </div>
      <div className={styles.actions}>
        {dayEntries.length > 0 && (
          <IconButton
            icon={CopyCheck}
            label={`Copy ${name} to every open day`}
            onClick={copyToOpenDays}
          />
        )}
        <IconButton
          icon={Plus}
          label={`Add hours on ${name}`}
          onClick={() => onChange([...periods, { weekday, ...DEFAULT_PERIOD }])}
        />
      </div>
    </div>
  )
}

interface PeriodInputsProps {
  period: OpeningPeriod
  error: string | undefined
  onChange: (period: OpeningPeriod) => void
  onRemove: () => void
}

function PeriodInputs({ period, error, onChange, onRemove }: PeriodInputsProps): ReactNode {
  const messageId = useId()
  const isOvernight = period.closesAt !== "" && period.closesAt <= period.opensAt
  const renderTimeInput = (key: "opensAt" | "closesAt", label: string): ReactNode => (
    <Input
      type="time"
      aria-label={label}
      aria-describedby={messageId}
      aria-invalid={Boolean(error)}
      value={period[key]}
      onChange={(event) => onChange({ ...period, [key]: event.target.value })}
    />
  )

  return (
    <>
      <Row>
        {renderTimeInput("opensAt", "Opens")}
        <small>to</small>
        {renderTimeInput("closesAt", "Closes")}
        <IconButton icon={X} label="Remove these hours" onClick={onRemove} />
      </Row>
      <FieldMessage id={messageId} error={error} hint={isOvernight && "Closes on the next day."} />
    </>
  )
}
