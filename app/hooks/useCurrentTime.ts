import { useEffect, useState } from "react"

/** Re-renders the caller every `intervalMs`, so call it from a small component. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])
  return currentTime
}
