import type { LucideIcon } from "lucide-react-native"
import Bluetooth from "lucide-react-native/icons/bluetooth"
import Headphones from "lucide-react-native/icons/headphones"
import Smartphone from "lucide-react-native/icons/smartphone"
import Volume2 from "lucide-react-native/icons/volume-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ListRow"
import { Sheet } from "@/components/Sheet"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"
import type { AudioRouteKind } from "@/services/callHost/callHost.types"

export const AUDIO_ROUTE_ICONS: Record<AudioRouteKind, LucideIcon> = {
  earpiece: Smartphone,
  speaker: Volume2,
  bluetooth: Bluetooth,
  wired: Headphones,
}

export function AudioRouteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()
  const { available, current } = useCall((state) => state.audioRoutes)

  return (
    <Sheet isOpen title={t("calls.audio.title")} onClose={onClose}>
      {available.map(({ kind, name }) => (
        <ListRow
          key={kind + name}
          icon={AUDIO_ROUTE_ICONS[kind]}
          title={t(`calls.audio.${kind}`)}
          subtitle={kind === "bluetooth" ? name : undefined}
          isSelected={kind === current}
          onPress={() => {
            callModel.selectAudioRoute(kind)
            onClose()
          }}
        />
      ))}
    </Sheet>
  )
}
