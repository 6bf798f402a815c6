import { type ReactNode, useId } from "react"

import styles from "./Panel.module.css"

interface PanelProps {
  title: string
  /** A legend or a summary, opposite the title. */
  aside?: ReactNode
  children: ReactNode
}

export function Panel({ title, aside, children }: PanelProps): ReactNode {
  const titleId = useId()
  return (
    <section className={styles.panel} aria-labelledby={titleId}>
      <div className={styles.header}>
        <h3 id={titleId} className="overline">
          {title}
        </h3>
        {aside}
      </div>
      {children}
    </section>
  )
}
