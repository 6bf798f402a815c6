import { tz } from "@date-fns/tz"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { format } from "date-fns/format"

export const NO_VALUE = "–"

/** Such as "42s", "3m 05s" or "1h 02m". */
export function formatDuration(durationSec: number | null): string {
  if (durationSec === null) return NO_VALUE
  const seconds = Math.max(0, Math.round(durationSec))
  const minutes = Math.floor(seconds / 60)
  const padRemainder = (count: number): string => String(count % 60).padStart(2, "0")
  if (minutes === 0) return `${seconds}s`
  if (minutes < 60) return `${minutes}m ${padRemainder(seconds)}s`
  return `${Math.floor(minutes / 60)}h ${padRemainder(minutes)}m`
}

export function formatCount(count: number): string {
  return count.toLocaleString("en")
}

/** Such as "1 agent" or "3 agents". */
export function formatQuantity(count: number, singularNoun: string): string {
  return `${formatCount(count)} ${singularNoun}${count === 1 ? "" : "s"}`
}

export function formatShare(part: number, total: number): string {
  return total === 0 ? NO_VALUE : `${Math.round((100 * part) / total)}%`
}

export function formatMos(mos: number | null): string {
  return mos?.toFixed(2) ?? NO_VALUE
}

/** `pattern` is a date-fns format string. */
export function formatInTimeZone(
  time: string | number | Date,
  timeZone: string,
  pattern: string,
): string {
  return format(time, pattern, { in: tz(timeZone) })
}

export function formatCaller(call: {
  customerName: string | null
  customerE164: string | null
}): string {
  return (
    call.customerName ?? (call.customerE164 ? formatPhoneNumber(call.customerE164) : "Withheld")
  )
}

/** Turns "phone_account" or "phoneAccount" into "Phone account". */
export function humanizeIdentifier(identifier: string): string {
  const words = identifier.replace(/[_.]|(?<=[a-z])(?=[A-Z])/g, " ").toLowerCase()
  return words.charAt(0).toUpperCase() + words.slice(1)
}
