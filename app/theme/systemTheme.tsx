import { type ColorTokens, darkColors, lightColors } from "@jackfield/protocol/designTokens"
import { createContext, type PropsWithChildren, type ReactElement, useContext } from "react"
import { useColorScheme } from "react-native"

/** The meaning of a foreground colour. `onFill` is for content on a filled control. */
export type Tone = "default" | "muted" | "positive" | "warning" | "danger" | "onFill"

interface Theme {
  isDark: boolean
  colors: ColorTokens
  toneColors: Record<Tone, string>
}

function createTheme(colors: ColorTokens, isDark: boolean): Theme {
  const { text, textMuted, positive, warning, danger, onFill } = colors
  return {
    isDark,
    colors,
    toneColors: { default: text, muted: textMuted, positive, warning, danger, onFill },
  }
}

const DARK_THEME = createTheme(darkColors, true)
const LIGHT_THEME = createTheme(lightColors, false)
const SystemThemeContext = createContext(DARK_THEME)

export function SystemThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === "light" ? LIGHT_THEME : DARK_THEME
  return <SystemThemeContext value={theme}>{children}</SystemThemeContext>
}

export function useTheme(): Theme {
  return useContext(SystemThemeContext)
}
