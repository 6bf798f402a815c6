import type { ReactElement } from "react"
import Svg, { Circle, Rect } from "react-native-svg"

import { useTheme } from "@/theme"

/** A two-by-two panel of jack sockets, one of them plugged. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { text: color } = useTheme().colors
  const outline = { fill: "none", stroke: color, strokeWidth: 2.5 }

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect x={1.5} y={1.5} width={45} height={45} rx={8} {...outline} />
      <Circle cx={15.5} cy={15.5} r={5} {...outline} />
      <Circle cx={32.5} cy={15.5} r={5} {...outline} />
      <Circle cx={15.5} cy={32.5} r={5} {...outline} />
      <Circle cx={32.5} cy={32.5} r={5} {...outline} fill={color} />
    </Svg>
  )
}
