import type { ReactNode } from "react"

/** A two-by-two panel of jack sockets, one of them plugged. */
export function Logo(): ReactNode {
  return (
    <svg
      width={36}
      height={36}
      viewBox="0 0 48 48"
      fill="none"
      stroke="currentColor"
      strokeWidth={2.5}
      aria-hidden
    >
      <rect x={1.5} y={1.5} width={45} height={45} rx={8} />
      <circle cx={15.5} cy={15.5} r={5} />
      <circle cx={32.5} cy={15.5} r={5} />
      <circle cx={15.5} cy={32.5} r={5} />
      <circle cx={32.5} cy={32.5} r={5} fill="currentColor" />
    </svg>
  )
}
