export { radii, spacing } from "@jackfield/protocol/designTokens"

export { $fill, $row, DISABLED_OPACITY, MIN_TOUCH_SIZE } from "./layout"
export { SystemThemeProvider, type Tone, useTheme } from "./systemTheme"
export { fontAssets, fonts } from "./typography"
