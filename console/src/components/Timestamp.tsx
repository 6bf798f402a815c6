import type { ReactNode } from "react"

import { useSession } from "../session/sessionContext"
import { formatInTimeZone } from "../utils/format"

interface TimestampProps {
  value: string
  /** A date-fns format string. */
  pattern?: string
}

/** Shown in the workspace's time zone, like opening hours and reports. */
export function Timestamp({ value, pattern = "d MMM yyyy, HH:mm" }: TimestampProps): ReactNode {
  const { workspace } = useSession()
  return (
    <time dateTime={value} className="nowrap">
      {formatInTimeZone(value, workspace.timeZone, pattern)}
    </time>
  )
}
