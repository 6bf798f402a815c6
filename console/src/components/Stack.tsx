import type { CSSProperties, PropsWithChildren, ReactNode } from "react"

import styles from "./Stack.module.css"

export function Stack({ children }: PropsWithChildren): ReactNode {
  return <div className={styles.stack}>{children}</div>
}

export function Row({ children }: PropsWithChildren): ReactNode {
  return <div className={styles.row}>{children}</div>
}

/** Equal columns, which stack once each would be narrower than `minWidthRem`. */
export function Columns({
  minWidthRem = 12,
  children,
}: PropsWithChildren<{ minWidthRem?: number }>): ReactNode {
  const style = { "--min-width": `${minWidthRem}rem` } as CSSProperties
  return (
    <div className={styles.columns} style={style}>
      {children}
    </div>
  )
}
