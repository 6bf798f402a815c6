import { Plus, X } from "lucide-react"
import type { ReactNode } from "react"

import { Button, IconButton } from "../../components/Button"
import { Row } from "../../components/Stack"
import { Input } from "../../forms/controls"
import { FieldGroup } from "../../forms/Field"

interface ClosedDatesProps {
  dates: string[]
  getError: (dateIndex: number) => string | undefined
  onChange: (dates: string[]) => void
}

export function ClosedDates({ dates, getError, onChange }: ClosedDatesProps): ReactNode {
  const errors = dates.map((_, index) => getError(index))
  return (
    <FieldGroup
      label="Closed dates"
      hint="Closed all day, such as on public holidays."
      error={errors.find(Boolean)}
    >
      <Row>
        {dates.map((date, index) => (
          <Row key={index}>
            <Input
              type="date"
              aria-label={`Closed date ${index + 1}`}
              aria-invalid={Boolean(errors[index])}
              value={date}
              onChange={(event) => onChange(dates.with(index, event.target.value))}
            />
            <IconButton
              icon={X}
              label={`Remove date ${index + 1}`}
              onClick={() => onChange(dates.toSpliced(index, 1))}
            />
          </Row>
        ))}
        <Button icon={Plus} onClick={() => onChange([...dates, ""])}>
          Add date
        </Button>
      </Row>
    </FieldGroup>
  )
}
