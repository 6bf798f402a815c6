import type { ReactNode } from "react"

import type { Tone } from "../theme/tone"
import styles from "./Status.module.css"

export interface StatusProps {
  tone: Tone
  label: string
}

/** A coloured dot beside the word that says what it means. */
export function Status({ tone, label }: StatusProps): ReactNode {
  return (
    <span className={styles.status} data-tone={tone}>
      {label}
    </span>
  )
}
