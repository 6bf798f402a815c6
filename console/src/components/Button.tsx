import { Download, LoaderCircle, type LucideIcon } from "lucide-react"
import type { ComponentProps, MouseEvent, ReactNode } from "react"
import { Link, type LinkProps } from "react-router"

import styles from "./Button.module.css"

interface Appearance {
  variant?: "primary" | "secondary" | "danger" | "ghost"
  icon?: LucideIcon
}

type ButtonProps = ComponentProps<"button"> &
  Appearance & {
    /** Set it on a button that sends a request, which then also takes a double click as one. */
    isBusy?: boolean
  }

export function Button({
  variant = "secondary",
  icon: Icon,
  isBusy,
  onClick,
  children,
  ...props
}: ButtonProps): ReactNode {
  function handleClick(event: MouseEvent<HTMLButtonElement>): void {
    const isRepeatedRequest = isBusy !== undefined && event.detail > 1
    if (isBusy || isRepeatedRequest) event.preventDefault()
    else onClick?.(event)
  }

  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      // Not `disabled`, which would drop the keyboard focus.
      aria-disabled={isBusy || undefined}
      onClick={handleClick}
      {...props}
    >
      {isBusy ? <LoaderCircle size={16} className={styles.spinner} /> : Icon && <Icon size={16} />}
      {children}
    </button>
  )
}

export function IconButton({
  label,
  ...props
}: Omit<ButtonProps, "children"> & { icon: LucideIcon; label: string }): ReactNode {
  return <Button variant="ghost" aria-label={label} title={label} data-icon-only {...props} />
}

export function ButtonLink({
  variant = "secondary",
  icon: Icon,
  children,
  ...props
}: LinkProps & Appearance): ReactNode {
  return (
    <Link
      className={styles.button}
      data-variant={variant}
      data-icon-only={!children || undefined}
      {...props}
    >
      {Icon && <Icon size={16} />}
      {children}
    </Link>
  )
}

export function DownloadLink({ children, ...props }: ComponentProps<"a">): ReactNode {
  return (
    <a className={styles.button} data-variant="secondary" download {...props}>
      <Download size={16} />
      {children}
    </a>
  )
}
