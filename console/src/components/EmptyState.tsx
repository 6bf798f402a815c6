import type { LucideIcon } from "lucide-react"
import type { ReactNode } from "react"

import styles from "./EmptyState.module.css"

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message: string
  action?: ReactNode
}

export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <div className={styles.emptyState}>
      <Icon size={24} strokeWidth={1.5} className="muted" />
      <p>
        <strong>{title}</strong>
        <small>{message}</small>
      </p>
      {action}
    </div>
  )
}
