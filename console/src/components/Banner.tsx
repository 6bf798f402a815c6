import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from "lucide-react"
import type { ReactNode } from "react"

import type { Tone } from "../theme/tone"
import styles from "./Banner.module.css"

const ICON_BY_TONE: Record<Tone, LucideIcon> = {
  neutral: Info,
  muted: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
}

export function Banner({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  const Icon = ICON_BY_TONE[tone]
  return (
    <div className={styles.banner} data-tone={tone} role={tone === "danger" ? "alert" : undefined}>
      <Icon size={16} />
      <div>{children}</div>
    </div>
  )
}
