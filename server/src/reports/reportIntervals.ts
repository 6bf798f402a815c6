import { tz } from "@date-fns/tz"
import type { CallReport, ReportPeriod } from "@jackfield/protocol/admin/reports"
import { addDays } from "date-fns/addDays"
import { addHours } from "date-fns/addHours"
import { parseISO } from "date-fns/parseISO"
import { startOfDay } from "date-fns/startOfDay"

export interface ReportIntervals {
  unit: CallReport["intervalUnit"]
  starts: Date[]
  /** Exclusive. */
  ends: Date[]
}

/** Returns the first instant of the day that is `dayOffset` days after `date` in `timeZone`. */
export function getDayStart(date: string, timeZone: string, dayOffset = 0): Date {
  return new Date(startOfDay(addDays(parseISO(date, { in: tz(timeZone) }), dayOffset)).getTime())
}

/** Splits one day into its 23 to 25 hours, and a longer period into days. */
export function splitPeriod({ from, to }: ReportPeriod, timeZone: string): ReportIntervals {
  const unit = from === to ? "hour" : "day"
  const end = getDayStart(to, timeZone, 1)

  const starts: Date[] = []
  let nextStart = getDayStart(from, timeZone)
  while (nextStart < end) {
    starts.push(nextStart)
    nextStart =
      unit === "hour" ? addHours(nextStart, 1) : getDayStart(from, timeZone, starts.length)
  }
  return { unit, starts, ends: [...starts.slice(1), end] }
}
