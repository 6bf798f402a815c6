import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { useHasElapsed } from "@/utils/useHasElapsed"

const DOUBLE_TAP_INTERVAL_MS = 300

/** Briefly covers its parent, so the second half of a double tap misses what the first revealed. */
export function DoubleTapGuard(): ReactElement | null {
  const hasElapsed = useHasElapsed(DOUBLE_TAP_INTERVAL_MS)
  return hasElapsed ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />
}
