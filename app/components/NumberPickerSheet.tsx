import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import type { TenantNumber } from "@jackfield/protocol/workspace"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "./Badge"
import { ListRow } from "./ListRow"
import { Sheet } from "./Sheet"

interface NumberPickerSheetProps {
  isOpen: boolean
  title: string
  numbers: Pick<TenantNumber, "id" | "label" | "e164">[]
  selectedId: string | null | undefined
  defaultId?: string | null
  /** `onClose` is called as well. */
  onSelect: (numberId: string) => void
  onClose: () => void
}

export function NumberPickerSheet(props: NumberPickerSheetProps): ReactElement {
  const { t } = useTranslation()

  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      {props.numbers.map(({ id, label, e164 }) => (
        <ListRow
          key={id}
          title={label}
          subtitle={formatPhoneNumber(e164)}
          isSelected={id === props.selectedId}
          trailing={
            id === props.defaultId && (
              <Badge preset="outlined" tone="muted" label={t("common.default")} />
            )
          }
          onPress={() => {
            props.onSelect(id)
            props.onClose()
          }}
        />
      ))}
    </Sheet>
  )
}
