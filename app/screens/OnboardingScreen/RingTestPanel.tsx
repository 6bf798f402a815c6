import type { RingTest } from "@jackfield/protocol/devices"
import { useMutation } from "@tanstack/react-query"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleDashed from "lucide-react-native/icons/circle-dashed"
import CircleDot from "lucide-react-native/icons/circle-dot"
import CircleX from "lucide-react-native/icons/circle-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCurrentTime } from "@/hooks/useCurrentTime"
import { useIsOnline } from "@/hooks/useIsOnline"
import { describeError } from "@/i18n/describeError"
import { isRingTestRunning, RING_TEST_DELAY_SEC } from "@/models/device/ringTests"
import { $fill, $row, spacing } from "@/theme"

import { getStageStates, RING_TEST_STAGES, summarizeRingTest } from "./ringTestProgress"

const STAGE_STYLES = {
  done: { icon: CircleCheck, tone: "positive" },
  active: { icon: CircleDot, tone: "default" },
  failed: { icon: CircleX, tone: "danger" },
  upcoming: { icon: CircleDashed, tone: "muted" },
} as const

export function RingTestPanel({ ringTest }: { ringTest: RingTest | undefined }): ReactElement {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const start = useMutation({ mutationFn: useAgentSession().deviceModel.startRingTest })
  const isRunning = isRingTestRunning(ringTest)
  const isFinished = ringTest !== undefined && !isRunning

  return (
    <View style={$panel}>
      <Text preset="detail">
        {t("onboarding.ringTest.explanation", { delaySec: RING_TEST_DELAY_SEC })}
      </Text>
      <Stages ringTest={ringTest} />
      {start.isError && (
        <Banner preset="boxed" tone="danger" message={describeError(t, start.error)} />
      )}
      {isFinished && !start.isError && (
        <Banner
          preset="boxed"
          tone={ringTest.failure ? "danger" : "positive"}
          message={summarizeRingTest(t, ringTest)}
          detail={
            ringTest.failure
              ? t(`onboarding.ringTest.failures.${ringTest.failure}`)
              : t("onboarding.ringTest.success")
          }
        />
      )}
      <Button
        preset="primary"
        label={t(isFinished ? "onboarding.ringTest.restart" : "onboarding.ringTest.start")}
        isLoading={start.isPending}
        disabled={isRunning || !isOnline}
        onPress={() => start.mutate()}
      />
    </View>
  )
}

function Stages({ ringTest }: { ringTest: RingTest | undefined }): ReactElement[] {
  const { t } = useTranslation()
  const states = getStageStates(ringTest)

  return RING_TEST_STAGES.map((stage) => {
    const state = states[stage]
    const title = t(`onboarding.ringTest.stages.${stage}`)
    const label = `${title}, ${t(`onboarding.ringTest.stageStates.${state}`)}`
    return (
      <View key={stage} accessible role="group" aria-label={label} style={$stage}>
        <Icon {...STAGE_STYLES[state]} />
        <Text tone={state === "upcoming" ? "muted" : "default"} style={$fill}>
          {title}
        </Text>
        {stage === "waiting" && ringTest?.status === "scheduled" && (
          <Countdown endsAt={ringTest.scheduledAt} />
        )}
      </View>
    )
  })
}

function Countdown({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation()
  const serverTime = useCurrentTime(250) + useAgentSession().socket.getClockOffsetMs()
  const seconds = Math.max(0, Math.round((Date.parse(endsAt) - serverTime) / 1000))
  return <Text preset="strong">{t("onboarding.ringTest.countdown", { seconds })}</Text>
}

const $panel: ViewStyle = { gap: spacing.md, padding: spacing.md }
const $stage: ViewStyle = { ...$row, gap: spacing.sm }
