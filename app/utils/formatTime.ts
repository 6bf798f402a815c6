import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { differenceInHours } from "date-fns/differenceInHours"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import { format } from "date-fns/format"
import { isSameYear } from "date-fns/isSameYear"
import { secondsToHours } from "date-fns/secondsToHours"
import { secondsToMinutes } from "date-fns/secondsToMinutes"
import type { TFunction } from "i18next"

type Timestamp = string | number | Date

/** "0:07", "12:34" or "1:02:03". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSec))
  const hours = secondsToHours(totalSeconds)
  const minutes = String(secondsToMinutes(totalSeconds) % 60)
  const seconds = String(totalSeconds % 60).padStart(2, "0")
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`
}

/** "now", "5m", "3h", "Tue", "8 Jan" or "8 Jan 2024": short enough for the end of a row. */
export function formatRelativeTime(t: TFunction, timestamp: Timestamp, now: Timestamp): string {
  const minuteCount = differenceInMinutes(now, timestamp)
  if (minuteCount < 1) return t("common.time.now")
  if (minuteCount < 60) return t("common.time.minutes", { count: minuteCount })
  const hourCount = differenceInHours(now, timestamp)
  if (hourCount < 24) return t("common.time.hours", { count: hourCount })
  if (differenceInCalendarDays(now, timestamp) < 7) return format(timestamp, "EEE")
  return formatDate(timestamp, now)
}

/** "Today", "Yesterday", "8 Jan" or "8 Jan 2024". */
export function formatDay(t: TFunction, timestamp: Timestamp, now: Timestamp): string {
  const dayCount = differenceInCalendarDays(now, timestamp)
  if (dayCount === 0) return t("common.time.today")
  return dayCount === 1 ? t("common.time.yesterday") : formatDate(timestamp, now)
}

/** "14:05". */
export function formatClockTime(timestamp: Timestamp): string {
  return format(timestamp, "HH:mm")
}

/** "Today 14:05" or "8 Jan 14:05". */
export function formatDayAndTime(t: TFunction, timestamp: Timestamp, now: Timestamp): string {
  return `${formatDay(t, timestamp, now)} ${formatClockTime(timestamp)}`
}

function formatDate(timestamp: Timestamp, now: Timestamp): string {
  return format(timestamp, isSameYear(timestamp, now) ? "d MMM" : "d MMM yyyy")
}
