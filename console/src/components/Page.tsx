import { ArrowLeft } from "lucide-react"
import { type ReactNode, useId } from "react"
import { Link } from "react-router"

import { DataBoundary } from "./DataBoundary"
import styles from "./Page.module.css"
import { Row } from "./Stack"

interface PageProps {
  title: string
  description?: ReactNode
  actions?: ReactNode
  parent?: { title: string; path: string }
  children: ReactNode
}

/** The heading stays on screen while `children` load or fail. */
export function Page({ title, description, actions, parent, children }: PageProps): ReactNode {
  return (
    <div className={styles.page}>
      <title>{`${title} · Jackfield`}</title>
      <header className={styles.header}>
        <div className={styles.heading}>
          {parent && (
            <Link to={parent.path} className={styles.parent}>
              <ArrowLeft size={14} />
              {parent.title}
            </Link>
          )}
          <h1>{title}</h1>
          {description && <small>{description}</small>}
        </div>
        {actions && <Row>{actions}</Row>}
      </header>
      <DataBoundary>{children}</DataBoundary>
    </div>
  )
}

interface SectionProps {
  title: string
  actions?: ReactNode
  children: ReactNode
}

export function Section({ title, actions, children }: SectionProps): ReactNode {
  const titleId = useId()
  return (
    <section className={styles.section} aria-labelledby={titleId}>
      <div className={styles.sectionHeader}>
        <h2 id={titleId}>{title}</h2>
        {actions && <Row>{actions}</Row>}
      </div>
      {children}
    </section>
  )
}

interface SplitSectionProps {
  title: string
  description: ReactNode
  children: ReactNode
}

/** A settings section: what it is for on the left, and its controls on the right. */
export function SplitSection({ title, description, children }: SplitSectionProps): ReactNode {
  const titleId = useId()
  return (
    <section className={styles.splitSection} aria-labelledby={titleId}>
      <div className={styles.heading}>
        <h2 id={titleId}>{title}</h2>
        <small>{description}</small>
      </div>
      <div className={styles.splitContent}>{children}</div>
    </section>
  )
}
