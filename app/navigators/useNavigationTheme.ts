import { DefaultTheme, type Theme } from "@react-navigation/native"
import { useMemo } from "react"

import { useTheme } from "@/theme"

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme()
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.text,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.reversed,
      },
    }),
    [colors, isDark],
  )
}
