import type { ReactNode } from "react"
import { Bar, CartesianGrid, ComposedChart, Line, Tooltip, XAxis, YAxis } from "recharts"

import type { Tone } from "../theme/tone"
import styles from "./Chart.module.css"
import { Panel } from "./Panel"
import { Status } from "./Status"

const COLOR_BY_TONE = {
  neutral: "var(--color-text)",
  danger: "var(--color-danger)",
} satisfies Partial<Record<Tone, string>>

const AXIS_PROPS = { axisLine: false, tickLine: false, tick: { fill: "var(--color-textMuted)" } }
const MAX_POINTS_WITH_DOTS = 62

export interface ChartPoint {
  label: string
  /** One for each series. Null leaves a gap. */
  values: (number | null)[]
}

interface ChartProps {
  title: string
  /** Bars are stacked. */
  mark: "bar" | "line"
  /** Defaults to one series, named by `title`. */
  series?: { label: string; tone: keyof typeof COLOR_BY_TONE }[]
  points: ChartPoint[]
  formatValue: (value: number) => string
  /** Fixes the value axis. By default it runs from 0 to just past the largest value. */
  ticks?: number[]
}

export function Chart({
  title,
  mark,
  series = [{ label: title, tone: "neutral" }],
  points,
  formatValue,
  ticks,
}: ChartProps): ReactNode {
  const legend = series.length > 1 && series.map((each) => <Status key={each.label} {...each} />)
  const plottedCount = points.filter((point) => point.values[0] !== null).length

  const marks = series.map(({ label, tone }, index) => {
    const color = COLOR_BY_TONE[tone]
    const props = { name: label, dataKey: `values.${index}`, isAnimationActive: false }
    const dot = plottedCount <= MAX_POINTS_WITH_DOTS && { r: 1.5, fill: color }
    return mark === "bar" ? (
      <Bar key={label} {...props} stackId="total" fill={color} maxBarSize={40} />
    ) : (
      <Line key={label} {...props} stroke={color} strokeWidth={1.5} dot={dot} />
    )
  })

  return (
    <Panel title={title} aside={legend}>
      <ComposedChart
        responsive
        aria-label={`${title} chart. Use the arrow keys to read its values.`}
        className={styles.chart}
        style={{ height: mark === "bar" ? 240 : 160 }}
        margin={{ top: 8, right: 4 }}
        barCategoryGap="20%"
        data={points}
      >
        <CartesianGrid vertical={false} stroke="var(--color-border)" />
        <XAxis dataKey="label" minTickGap={24} tickMargin={8} {...AXIS_PROPS} />
        <YAxis
          width="auto"
          allowDecimals={false}
          niceTicks="snap125"
          tickFormatter={(value: number) => formatValue(value).replaceAll(" ", "\u00a0")}
          ticks={ticks}
          domain={ticks && [Math.min(...ticks), Math.max(...ticks)]}
          {...AXIS_PROPS}
        />
        <Tooltip
          isAnimationActive={false}
          cursor={{ stroke: "var(--color-borderStrong)" }}
          contentStyle={{ backgroundColor: "var(--color-surface)", border: "var(--hairline)" }}
          separator=": "
          formatter={(value) => formatValue(Number(value))}
        />
        {marks}
      </ComposedChart>
    </Panel>
  )
}
