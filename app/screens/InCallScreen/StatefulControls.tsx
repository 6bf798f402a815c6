import CircleDot from "lucide-react-native/icons/circle-dot"
import Mic from "lucide-react-native/icons/mic"
import MicOff from "lucide-react-native/icons/mic-off"
import Pause from "lucide-react-native/icons/pause"
import Play from "lucide-react-native/icons/play"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useAgentSession } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"
import { selectIsHeld } from "@/models/call/callSelectors"

import { ControlButton } from "./ControlButton"
import { AUDIO_ROUTE_ICONS } from "./sheets/AudioRouteSheet"

export function MuteControl(): ReactElement {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()
  const isMuted = useCall(({ call }) => Boolean(call?.isMuted))

  return (
    <ControlButton
      icon={isMuted ? MicOff : Mic}
      label={t(isMuted ? "calls.inCall.unmute" : "calls.inCall.mute")}
      isOn={isMuted}
      onPress={() => callModel.setMuted(!isMuted)}
    />
  )
}

export function HoldControl({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()
  const isHeld = useCall(selectIsHeld)

  return (
    <ControlButton
      icon={isHeld ? Play : Pause}
      label={t(isHeld ? "calls.inCall.resume" : "calls.inCall.hold")}
      isOn={isHeld}
      isEnabled={isEnabled}
      onPress={() => callModel.setHeld(!isHeld)}
    />
  )
}

export function RecordControl({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()
  const isRecording = useCall(({ call }) => Boolean(call?.record?.recording))

  return (
    <ControlButton
      icon={CircleDot}
      label={t(isRecording ? "calls.inCall.stopRecordingShort" : "calls.inCall.record")}
      accessibleName={isRecording ? t("calls.inCall.stopRecording") : undefined}
      isOn={isRecording}
      isEnabled={isEnabled}
      onPress={() => callModel.sendCommand("call.setRecording", { recording: !isRecording })}
    />
  )
}

export function AudioRouteControl({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation()
  const { available, current } = useCall((state) => state.audioRoutes)
  const label = t(`calls.audio.${current ?? "title"}`)

  return (
    <ControlButton
      icon={AUDIO_ROUTE_ICONS[current ?? "earpiece"]}
      label={label}
      accessibleName={current ? t("calls.audio.label", { route: label }) : undefined}
      isOn={current !== null && current !== "earpiece"}
      isEnabled={available.length > 0}
      onPress={onPress}
    />
  )
}
