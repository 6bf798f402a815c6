import { diagnosticRoutes } from "@jackfield/protocol/diagnostics"
import { getQualityLevel } from "@jackfield/protocol/mos"
import { useQuery } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SectionLabel } from "@/components/SectionLabel"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"
import { activityKeys } from "@/models/inbox/inboxQueries"
import { QUALITY_TONES } from "@/utils/qualityTones"

import { type Metric, MetricRow } from "./MetricRow"

export function QualitySection(): ReactElement {
  const { t } = useTranslation()
  const { api } = useAgentSession()
  const call = useCall((state) => state.call)
  const { data: summary, isPending } = useQuery({
    // Under the activity key, it is refetched whenever a call ends.
    queryKey: [...activityKeys.all, "callQuality"],
    queryFn: () => api.request(diagnosticRoutes.getCallQuality),
  })
  const unloadedText = t(isPending ? "diagnostics.checking" : "diagnostics.unknown")
  const noHistoryText = summary ? t("diagnostics.quality.noCallsYet") : unloadedText

  function describeMos(mos: number | null | undefined, fallbackText: string): Metric {
    if (!mos) return { text: fallbackText, tone: "muted" }
    const score = mos.toFixed(1)
    const level = getQualityLevel(Number(score))
    const text = t("diagnostics.quality.score", {
      score,
      level: t(`calls.quality.${level}`),
    })
    return { text, tone: QUALITY_TONES[level] }
  }

  return (
    <>
      <SectionLabel title={t("diagnostics.quality.title")} />
      <MetricRow
        label={t("diagnostics.quality.currentCall")}
        metric={describeMos(
          call?.quality?.mos,
          t(call ? "diagnostics.checking" : "diagnostics.quality.noCall"),
        )}
      />
      <MetricRow
        label={t("diagnostics.quality.lastCall")}
        metric={describeMos(summary?.lastCall?.mos, noHistoryText)}
      />
      <MetricRow
        label={t("diagnostics.quality.average")}
        detail={
          summary?.callCount
            ? t("diagnostics.quality.averageOver", { count: summary.callCount })
            : undefined
        }
        metric={describeMos(summary?.averageMos, noHistoryText)}
      />
    </>
  )
}
