import { useEffect, useState } from "react"

import { useAgentSession } from "./useAgentSession"

/** The time since a server timestamp. Re-renders its caller at each multiple of `stepMs`. */
export function useElapsedMs(serverTimestamp: string, stepMs: number): number {
  const startTime = Date.parse(serverTimestamp) - useAgentSession().socket.getClockOffsetMs()
  const [currentTime, setCurrentTime] = useState(Date.now)
  const elapsedMs = Math.max(0, currentTime - startTime)

  useEffect(() => {
    const timer = setTimeout(() => setCurrentTime(Date.now()), stepMs - (elapsedMs % stepMs))
    return () => clearTimeout(timer)
  }, [currentTime, elapsedMs, stepMs])

  return elapsedMs
}
