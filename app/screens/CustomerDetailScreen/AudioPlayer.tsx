import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import Pause from "lucide-react-native/icons/pause"
import Play from "lucide-react-native/icons/play"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View, type ViewStyle } from "react-native"

import { EmptyState } from "@/components/EmptyState"
import { IconButton } from "@/components/IconButton"
import { ProgressBar } from "@/components/ProgressBar"
import { Text } from "@/components/Text"
import { $row, spacing } from "@/theme"
import { formatDuration } from "@/utils/formatTime"

const SKIP_SEC = 15

/** Starts playing when mounted, and stops when unmounted. */
export function AudioPlayer({ url, onRetry }: { url: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation()
  // Deactivating the audio session would also silence a call answered during playback.
  const player = useAudioPlayer(url, { updateInterval: 200, keepAudioSessionActive: true })
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player)

  useEffect(() => {
    // On Android this would also turn the speakerphone on, and the next call could start there.
    if (Platform.OS === "ios") void setAudioModeAsync({ playsInSilentMode: true })
    player.play()
  }, [player])

  async function togglePlayback(): Promise<void> {
    if (playing) return player.pause()
    if (duration - currentTime < 0.1) await player.seekTo(0)
    player.play()
  }

  function skipBy(offsetSec: number): void {
    void player.seekTo(Math.min(Math.max(currentTime + offsetSec, 0), duration))
  }

  if (error) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t("customers.playback.failedTitle")}
        message={t("customers.playback.failedMessage")}
        action={{ label: t("common.tryAgain"), onPress: onRetry }}
      />
    )
  }

  return (
    <View style={$player}>
      <ProgressBar
        label={t("customers.playback.position")}
        progress={duration > 0 ? currentTime / duration : 0}
      />
      <View style={$times}>
        <Text preset="caption">{formatDuration(currentTime)}</Text>
        <Text preset="caption">{formatDuration(duration)}</Text>
      </View>
      <View style={$controls}>
        <IconButton
          icon={RotateCcw}
          label={t("customers.playback.skipBack", { count: SKIP_SEC })}
          disabled={duration === 0}
          onPress={() => skipBy(-SKIP_SEC)}
        />
        <IconButton
          preset="primary"
          icon={playing ? Pause : Play}
          label={t(playing ? "customers.playback.pause" : "customers.playback.play")}
          onPress={() => void togglePlayback()}
        />
        <IconButton
          icon={RotateCw}
          label={t("customers.playback.skipForward", { count: SKIP_SEC })}
          disabled={duration === 0}
          onPress={() => skipBy(SKIP_SEC)}
        />
      </View>
    </View>
  )
}

const $player: ViewStyle = {
  gap: spacing.xs,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.lg,
}
const $times: ViewStyle = { ...$row, justifyContent: "space-between" }
const $controls: ViewStyle = { ...$row, justifyContent: "center", gap: spacing.xl }
