import { z } from "zod"

const MINUTES_PER_DAY = 24 * 60
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY

/** Indexed by ISO weekday minus 1. */
export const WEEKDAY_NAMES = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
] as const

const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: "Use a time such as 09:00", abort: true })

const periodSchema = z.object({
  /** ISO weekday on which the period opens: 1 is Monday. */
  weekday: z.number().int().min(1).max(7),
  opensAt: timeOfDaySchema,
  /** On the following day when it is not later than `opensAt`. */
  closesAt: timeOfDaySchema,
})
export type OpeningPeriod = z.infer<typeof periodSchema>

/** Times and dates are in the tenant's time zone. */
export const openingHoursSchema = z.object({
  periods: z.array(periodSchema).max(70, { abort: true }).superRefine(reportOverlaps),
  /** Closed from midnight to midnight, whatever the periods say. */
  closedDates: z.array(z.iso.date("Use a date such as 2030-12-25")).max(500),
})
export type OpeningHours = z.infer<typeof openingHoursSchema>

/** A wall-clock time in the tenant's time zone. */
export interface LocalTime {
  /** Such as "2030-12-25". */
  date: string
  /** ISO weekday: 1 is Monday. */
  weekday: number
  /** Such as "09:00". */
  time: string
}

export function isOpenAt({ periods, closedDates }: OpeningHours, localTime: LocalTime): boolean {
  return (
    !closedDates.includes(localTime.date) &&
    periods.some((period) => isWithinPeriod(period, localTime.weekday, localTime.time))
  )
}

function reportOverlaps(periods: OpeningPeriod[], context: z.RefinementCtx): void {
  for (const [index, period] of periods.entries()) {
    const overlapped = periods
      .slice(0, index)
      .find(
        (other) =>
          isWithinPeriod(other, period.weekday, period.opensAt) ||
          isWithinPeriod(period, other.weekday, other.opensAt),
      )
    if (!overlapped) continue
    const { weekday, opensAt, closesAt } = overlapped
    context.addIssue({
      code: "custom",
      path: [index, "opensAt"],
      message: `These hours overlap ${WEEKDAY_NAMES[weekday - 1]} ${opensAt}–${closesAt}`,
    })
  }
}

function isWithinPeriod(period: OpeningPeriod, weekday: number, time: string): boolean {
  const openingMinute = parseMinuteOfDay(period.opensAt)
  const sameDayMinutes = parseMinuteOfDay(period.closesAt) - openingMinute
  const lengthMinutes = sameDayMinutes > 0 ? sameDayMinutes : sameDayMinutes + MINUTES_PER_DAY
  const minutesSinceOpening =
    (weekday - period.weekday) * MINUTES_PER_DAY + parseMinuteOfDay(time) - openingMinute
  return (minutesSinceOpening + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < lengthMinutes
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3))
}
