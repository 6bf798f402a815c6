import { useEffect, useState } from "react"

const TICK_INTERVAL_MS = 60_000

/** Advances once a minute, so that a page left on a wall display rolls over at midnight. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date())
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])
  return now
}
