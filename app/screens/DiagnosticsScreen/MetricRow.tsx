import type { ReactElement } from "react"
import { View } from "react-native"

import { ListRow } from "@/components/ListRow"
import { StatusDot } from "@/components/StatusDot"
import { Text } from "@/components/Text"
import { $row, type Tone } from "@/theme"

export interface Metric {
  text: string
  /** `muted` stands in for a missing value. A colour adds a status dot. */
  tone: Tone
}

interface MetricRowProps {
  label: string
  detail?: string
  metric: Metric
}

export function MetricRow({ label, detail, metric: { text, tone } }: MetricRowProps): ReactElement {
  const hasValue = tone !== "muted"
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`}>
      <ListRow
        title={label}
        subtitle={detail}
        trailing={
          <View style={$row}>
            {hasValue && tone !== "default" && <StatusDot tone={tone} />}
            <Text preset={hasValue ? "strong" : "detail"}>{text}</Text>
          </View>
        }
      />
    </View>
  )
}
