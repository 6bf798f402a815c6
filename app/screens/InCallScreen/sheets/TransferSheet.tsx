import type { CommandPayload } from "@jackfield/protocol/socket"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import PhoneForwarded from "lucide-react-native/icons/phone-forwarded"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ListRow"
import { Sheet } from "@/components/Sheet"
import { useAgentSession } from "@/hooks/useAgentSession"

import { buildAgentSection, buildQueueSection, type TargetOption } from "./targetOptions"
import { TargetPicker } from "./TargetPicker"

type Transfer = CommandPayload<"call.startTransfer">

export function TransferSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()
  const [selection, setSelection] = useState<TargetOption<Transfer["target"]> | null>(null)

  if (!selection) {
    return (
      <Sheet isOpen preset="fixed" title={t("calls.transfer.title")} onClose={onClose}>
        <TargetPicker<Transfer["target"]>
          searchLabel={t("calls.transfer.search")}
          emptyHint={t("calls.transfer.emptyHint")}
          buildSections={(directory, searchText) => [
            buildQueueSection(t, directory, searchText),
            buildAgentSection(t, directory, searchText),
          ]}
          onSelect={setSelection}
        />
      </Sheet>
    )
  }

  const { name, target } = selection
  function startTransfer(mode: Transfer["mode"]): void {
    callModel.sendCommand("call.startTransfer", { mode, target })
    onClose()
  }

  return (
    <Sheet isOpen title={t("calls.transfer.titleWithTarget", { name })} onClose={onClose}>
      <ListRow
        icon={MessagesSquare}
        title={t("calls.transfer.warm")}
        subtitle={t("calls.transfer.warmHint")}
        onPress={() => startTransfer("warm")}
      />
      <ListRow
        icon={PhoneForwarded}
        title={t("calls.transfer.cold")}
        subtitle={t("calls.transfer.coldHint")}
        onPress={() => startTransfer("cold")}
      />
      <ListRow
        icon={ArrowLeft}
        tone="muted"
        title={t("calls.transfer.chooseAnother")}
        onPress={() => setSelection(null)}
      />
    </Sheet>
  )
}
