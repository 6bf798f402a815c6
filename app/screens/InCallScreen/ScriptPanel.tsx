import Square from "lucide-react-native/icons/square"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/Button"
import { ProgressBar } from "@/components/ProgressBar"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"
import { useElapsedMs } from "@/hooks/useElapsedMs"
import { $fill, $row } from "@/theme"
import { formatDuration } from "@/utils/formatTime"

import { Panel } from "./Panel"

const PROGRESS_STEP_MS = 100

export function ScriptPanel(): ReactElement | null {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()
  const script = useCall(({ call }) => call?.record?.script)
  if (!script) return null

  return (
    <Panel>
      <View style={$row}>
        <View style={$fill}>
          <Text preset="strong" numberOfLines={1}>
            {script.title}
          </Text>
          <Text preset="detail">{t("calls.scripts.playing")}</Text>
        </View>
        <Button
          icon={Square}
          label={t("calls.inCall.stop")}
          aria-label={t("calls.scripts.stop")}
          onPress={() => callModel.sendCommand("call.stopScript", {})}
        />
      </View>
      <ScriptProgress startedAt={script.startedAt} durationMs={script.durationMs} />
    </Panel>
  )
}

function ScriptProgress(props: { startedAt: string; durationMs: number }): ReactElement {
  const { t } = useTranslation()
  const elapsedMs = useElapsedMs(props.startedAt, PROGRESS_STEP_MS)
  const remainingSec = Math.ceil((props.durationMs - elapsedMs) / 1000)

  return (
    <View style={$row}>
      <View style={$fill}>
        <ProgressBar label={t("calls.scripts.progress")} progress={elapsedMs / props.durationMs} />
      </View>
      <Text preset="caption">−{formatDuration(remainingSec)}</Text>
    </View>
  )
}
