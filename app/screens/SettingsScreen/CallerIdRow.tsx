import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import type { TenantNumber } from "@jackfield/protocol/workspace"
import PhoneOutgoing from "lucide-react-native/icons/phone-outgoing"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ListRow"
import { NumberPickerSheet } from "@/components/NumberPickerSheet"
import { chooseCallerId } from "@/models/call/callerId"

interface CallerIdRowProps {
  numbers: TenantNumber[]
  selectedId: string | null
  disabled: boolean
  onChange: (numberId: string) => void
}

export function CallerIdRow({
  numbers,
  selectedId,
  disabled,
  onChange,
}: CallerIdRowProps): ReactElement {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const title = t("settings.callerId.title")
  const selectedNumber = chooseCallerId(numbers, [selectedId])
  if (!selectedNumber) {
    return <ListRow icon={PhoneOutgoing} title={title} subtitle={t("settings.callerId.none")} />
  }

  return (
    <>
      <ListRow
        icon={PhoneOutgoing}
        title={title}
        subtitle={`${selectedNumber.label}\n${formatPhoneNumber(selectedNumber.e164)}`}
        hasChevron
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <NumberPickerSheet
        isOpen={isOpen}
        title={title}
        numbers={numbers}
        selectedId={selectedNumber.id}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
