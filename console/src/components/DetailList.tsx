import type { ReactNode } from "react"

import { NO_VALUE } from "../utils/format"
import styles from "./DetailList.module.css"

/** Values by label, in rows between hairlines. */
export function DetailList({ details }: { details: Record<string, ReactNode> }): ReactNode {
  return (
    <dl className={styles.list}>
      {Object.entries(details).map(([label, value]) => (
        <div key={label}>
          <dt className="muted">{label}</dt>
          <dd>{value ?? NO_VALUE}</dd>
        </div>
      ))}
    </dl>
  )
}
