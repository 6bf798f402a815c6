import type { CallReplay } from "@jackfield/protocol/admin/callReplay"
import type { ReactNode } from "react"

import { Chart, type ChartPoint } from "../../components/Chart"
import { MosChart } from "../../components/MosChart"
import { Columns, Stack } from "../../components/Stack"
import { useSession } from "../../session/sessionContext"
import { formatInTimeZone } from "../../utils/format"

type Sample = CallReplay["qualitySamples"][number]

const formatMilliseconds = (value: number): string => `${Math.round(value)} ms`
const formatPercent = (value: number): string => `${Number(value.toFixed(1))}%`

export function QualityCharts({ samples }: { samples: Sample[] }): ReactNode {
  const { timeZone } = useSession().workspace
  if (samples.length === 0) return <small>No phone reported quality during this call.</small>

  const selectPoints = (getValue: (sample: Sample) => number): ChartPoint[] =>
    samples.map((sample) => ({
      label: formatInTimeZone(sample.at, timeZone, "HH:mm:ss"),
      values: [getValue(sample)],
    }))
  return (
    <Stack>
      <MosChart points={selectPoints((sample) => sample.mos)} />
      <Columns minWidthRem={16}>
        <Chart
          title="Round trip"
          mark="line"
          points={selectPoints((sample) => sample.roundTripMs)}
          formatValue={formatMilliseconds}
        />
        <Chart
          title="Jitter"
          mark="line"
          points={selectPoints((sample) => sample.jitterMs)}
          formatValue={formatMilliseconds}
        />
        <Chart
          title="Packet loss"
          mark="line"
          points={selectPoints((sample) => 100 * sample.lossRatio)}
          formatValue={formatPercent}
        />
      </Columns>
    </Stack>
  )
}
