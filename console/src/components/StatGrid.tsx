import type { ReactNode } from "react"

import styles from "./StatGrid.module.css"

export interface Stat {
  label: string
  value: string
  detail?: string
}

export function StatGrid({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <dl className={styles.grid}>
      {stats.map(({ label, value, detail }) => (
        <div key={label}>
          <dt className="overline">{label}</dt>
          <dd>
            <span className={styles.value}>{value}</span> <small>{detail}</small>
          </dd>
        </div>
      ))}
    </dl>
  )
}
