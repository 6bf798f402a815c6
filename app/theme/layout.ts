import { spacing } from "@jackfield/protocol/designTokens"
import type { ViewStyle } from "react-native"

export const MIN_TOUCH_SIZE = 48
export const DISABLED_OPACITY = 0.4

export const $fill = { flex: 1 } satisfies ViewStyle
export const $row: ViewStyle = { flexDirection: "row", alignItems: "center", gap: spacing.xs }
