import { formatPhoneNumber, parseTypedNumber } from "@jackfield/protocol/phoneNumbers"
import type { CommandPayload } from "@jackfield/protocol/socket"
import type { TFunction } from "i18next"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Sheet } from "@/components/Sheet"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useWorkspace } from "@/hooks/useWorkspace"

import { buildAgentSection, type TargetOption } from "./targetOptions"
import { TargetPicker } from "./TargetPicker"

type PartyTarget = CommandPayload<"call.addParty">["target"]

export function AddPartySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()
  const region = useWorkspace().data?.region ?? ""

  return (
    <Sheet isOpen preset="fixed" title={t("calls.conference.title")} onClose={onClose}>
      <TargetPicker<PartyTarget>
        searchLabel={t("calls.conference.search")}
        emptyHint={t("calls.conference.emptyHint")}
        buildSections={(directory, searchText) => [
          {
            title: t("calls.conference.outsideNumber"),
            data: buildNumberOptions(t, searchText, region),
          },
          buildAgentSection(t, directory, searchText),
        ]}
        onSelect={({ target }) => {
          callModel.sendCommand("call.addParty", { target })
          onClose()
        }}
      />
    </Sheet>
  )
}

function buildNumberOptions(
  t: TFunction,
  searchText: string,
  region: string,
): TargetOption<PartyTarget>[] {
  const parsedNumber = parseTypedNumber(searchText, region)
  const option = { key: "number", target: { kind: "number", to: searchText } } as const

  switch (parsedNumber.kind) {
    case "dialable":
      return [{ ...option, name: formatPhoneNumber(parsedNumber.e164), isEnabled: true }]
    case "emergency": {
      const status = { label: t("calls.conference.emergency"), tone: "danger" } as const
      return [{ ...option, name: parsedNumber.digits, status, isEnabled: false }]
    }
    case "invalid":
      return []
  }
}
