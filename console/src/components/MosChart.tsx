import type { ReactNode } from "react"

import { formatMos } from "../utils/format"
import { Chart, type ChartPoint } from "./Chart"

const MOS_SCALE = [1, 2, 3, 4, 5]

export function MosChart({ points }: { points: ChartPoint[] }): ReactNode {
  return (
    <Chart
      title="Quality (MOS)"
      mark="line"
      points={points}
      formatValue={formatMos}
      ticks={MOS_SCALE}
    />
  )
}
