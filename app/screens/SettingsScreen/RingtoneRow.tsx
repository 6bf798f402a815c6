import Music from "lucide-react-native/icons/music"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import type { TextStyle } from "react-native"

import { ListRow } from "@/components/ListRow"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { useRuntime } from "@/hooks/useRuntime"
import { RINGTONE_IDS, type RingtoneId } from "@/services/device/device.types"
import { spacing } from "@/theme"

export function RingtoneRow(): ReactElement {
  const { t } = useTranslation()
  const { device } = useRuntime().adapters
  const [selectedId, setSelectedId] = useState(() => device.getRingtone())
  const [isOpen, setIsOpen] = useState(false)
  const title = t("settings.ringtone.title")

  function selectRingtone(id: RingtoneId): void {
    device.setRingtone(id)
    device.startRingtonePreview(id)
    setSelectedId(id)
  }

  return (
    <>
      <ListRow
        icon={Music}
        title={title}
        subtitle={t(`settings.ringtone.names.${selectedId}`)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RingtonePicker selectedId={selectedId} onSelect={selectRingtone} />
      </Sheet>
    </>
  )
}

function RingtonePicker(props: {
  selectedId: RingtoneId
  onSelect: (id: RingtoneId) => void
}): ReactElement {
  const { t } = useTranslation()
  const { device } = useRuntime().adapters

  useEffect(() => () => device.stopRingtonePreview(), [device])

  return (
    <>
      {RINGTONE_IDS.map((id) => (
        <ListRow
          key={id}
          title={t(`settings.ringtone.names.${id}`)}
          isSelected={id === props.selectedId}
          onPress={() => props.onSelect(id)}
        />
      ))}
      <Text preset="detail" style={$hint}>
        {t(`settings.ringtone.hints.${device.getInfo().platform}`)}
      </Text>
    </>
  )
}

const $hint: TextStyle = { padding: spacing.md }
