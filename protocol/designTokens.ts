// Shared by the app and the console, which may not import each other.

const zinc = {
  50: "#fafafa",
  100: "#f4f4f5",
  200: "#e4e4e7",
  300: "#d4d4d8",
  400: "#a1a1aa",
  500: "#71717a",
  600: "#52525b",
  700: "#3f3f46",
  800: "#27272a",
  900: "#18181b",
  950: "#09090b",
}

export const darkColors = {
  background: "#000000",
  surface: zinc[900],
  surfacePressed: zinc[800],
  border: zinc[800],
  /** Outlines inputs, which need a contrast of 3 against the background. */
  borderStrong: zinc[500],
  text: zinc[100],
  textMuted: zinc[400],
  reversed: zinc[50],
  reversedPressed: zinc[300],
  /** Text and icons on a `reversed`, `positive`, `warning` or `danger` fill. */
  onFill: zinc[950],
  positive: "#4ade80",
  warning: "#fbbf24",
  danger: "#f87171",
  scrim: "rgba(0, 0, 0, 0.72)",
}
export type ColorTokens = typeof darkColors

export const lightColors: ColorTokens = {
  background: "#ffffff",
  surface: zinc[100],
  surfacePressed: zinc[200],
  border: zinc[200],
  borderStrong: zinc[500],
  text: zinc[950],
  textMuted: zinc[600],
  reversed: zinc[900],
  reversedPressed: zinc[700],
  onFill: "#ffffff",
  positive: "#166534",
  warning: "#92400e",
  danger: "#b91c1c",
  scrim: "rgba(9, 9, 11, 0.48)",
}

export const spacing = { xxxs: 2, xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48, xxxl: 64 }
export const radii = { sm: 4, md: 8 }
