import type { PropsWithChildren, ReactElement } from "react"
import { View, type ViewStyle } from "react-native"

import { radii, spacing, useTheme } from "@/theme"

/** Frames something in progress on the call, such as a transfer or a script. */
export function Panel({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme()
  return <View style={[$panel, { borderColor: colors.borderStrong }]}>{children}</View>
}

const $panel: ViewStyle = {
  gap: spacing.sm,
  padding: spacing.sm,
  borderWidth: 1,
  borderRadius: radii.md,
}
