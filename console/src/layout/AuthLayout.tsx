import type { ReactNode } from "react"

import { Logo } from "../components/Logo"
import styles from "./AuthLayout.module.css"

interface AuthLayoutProps {
  title: string
  description: string
  links?: ReactNode
  children?: ReactNode
}

/** The frame of the pages that need no session. */
export function AuthLayout({ title, description, links, children }: AuthLayoutProps): ReactNode {
  return (
    <main className={styles.layout}>
      <title>{`${title} · Jackfield`}</title>
      <p className={styles.brand}>
        <Logo />
        Jackfield
      </p>
      <div className={styles.heading}>
        <h1>{title}</h1>
        <small>{description}</small>
      </div>
      {children}
      {links && <div className={styles.links}>{links}</div>}
    </main>
  )
}
