import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { Banner } from "@/components/Banner"
import { SectionLabel } from "@/components/SectionLabel"
import { useCall } from "@/hooks/useCall"
import { useRuntime } from "@/hooks/useRuntime"

import { type Metric, MetricRow } from "./MetricRow"
import type { MediaPathStatus } from "./useMediaPath"

export function NetworkSection({ mediaPath, isProbing }: MediaPathStatus): ReactElement {
  const { t } = useTranslation()
  const { network, isOnline } = useStore(useRuntime().connectivity.store)
  const isSocketConnected = useCall((state) => state.isSocketConnected)
  const unmeasured: Metric = {
    text: t(isProbing ? "diagnostics.checking" : "diagnostics.unknown"),
    tone: "muted",
  }

  function describeConnection(): Metric {
    if (!network) return unmeasured
    const text = t(`diagnostics.network.connectionTypes.${network.connectionType}`)
    return { text, tone: network.isOnline ? "default" : "danger" }
  }

  function describeServer(): Metric {
    return isOnline && isSocketConnected
      ? { text: t("diagnostics.network.connected"), tone: "positive" }
      : { text: t("diagnostics.network.disconnected"), tone: "danger" }
  }

  function describeMediaServer(): Metric {
    if (!mediaPath) return unmeasured
    return mediaPath.isReachable
      ? { text: t("diagnostics.network.reachable"), tone: "positive" }
      : { text: t("diagnostics.network.unreachable"), tone: "danger" }
  }

  function describeRoundTrip(): Metric {
    if (typeof mediaPath?.roundTripMs !== "number") return unmeasured
    const value = Math.max(1, Math.round(mediaPath.roundTripMs))
    return { text: t("diagnostics.network.milliseconds", { value }), tone: "default" }
  }

  return (
    <>
      <SectionLabel title={t("diagnostics.network.title")} />
      <MetricRow label={t("diagnostics.network.connection")} metric={describeConnection()} />
      <MetricRow label={t("diagnostics.network.server")} metric={describeServer()} />
      <MetricRow label={t("diagnostics.network.mediaServer")} metric={describeMediaServer()} />
      {mediaPath?.isReachable === false && (
        <Banner tone="warning" message={t("diagnostics.network.unreachableAdvice")} />
      )}
      <MetricRow label={t("diagnostics.network.roundTrip")} metric={describeRoundTrip()} />
    </>
  )
}
