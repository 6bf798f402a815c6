import { TZDate } from "@date-fns/tz"
import { isOpenAt, type OpeningHours } from "@jackfield/protocol/openingHours"
import { format } from "date-fns/format"
import { getISODay } from "date-fns/getISODay"

/** Compares wall-clock times, so the hours follow daylight saving. No hours means always open. */
export function isNumberOpen(hours: OpeningHours | null, timeZone: string, instant: Date): boolean {
  if (hours === null) return true
  const localDate = new TZDate(instant, timeZone)
  return isOpenAt(hours, {
    date: format(localDate, "yyyy-MM-dd"),
    weekday: getISODay(localDate),
    time: format(localDate, "HH:mm"),
  })
}
