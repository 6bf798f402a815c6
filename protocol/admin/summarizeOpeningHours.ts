import { type OpeningHours, WEEKDAY_NAMES } from "../openingHours"

/** Returns a line for each run of days with the same hours, such as "Mon–Fri 09:00–17:00". */
export function summarizeOpeningHours(openingHours: OpeningHours | null): string[] {
  if (!openingHours) return ["Always open"]
  if (openingHours.periods.length === 0) return ["Always closed"]

  const runs: { firstDay: string; lastDay: string; hours: string }[] = []
  for (const [index, weekdayName] of WEEKDAY_NAMES.entries()) {
    const day = weekdayName.slice(0, 3)
    const hours = openingHours.periods
      .filter(({ weekday }) => weekday === index + 1)
      .map(({ opensAt, closesAt }) => `${opensAt}–${closesAt}`)
      .sort()
      .join(", ")
    const lastRun = runs.at(-1)
    if (lastRun?.hours === hours) lastRun.lastDay = day
    else runs.push({ firstDay: day, lastDay: day, hours })
  }
  return runs
    .filter(({ hours }) => hours !== "")
    .map(({ firstDay, lastDay, hours }) =>
      firstDay === lastDay ? `${firstDay} ${hours}` : `${firstDay}–${lastDay} ${hours}`,
    )
}
