import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"

import { useRuntime } from "./useRuntime"

/** True while the screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { device } = useRuntime().adapters
  const isFocused = useIsFocused()
  const [isForeground, setIsForeground] = useState(true)
  useEffect(() => device.subscribeToForeground(setIsForeground), [device])
  return isFocused && isForeground
}
