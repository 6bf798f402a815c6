import {
  type ColorTokens,
  darkColors,
  lightColors,
  radii,
  spacing,
} from "@jackfield/protocol/designTokens"

/** Declares the shared tokens as CSS variables: `--color-textMuted`, `--space-md`, `--radius-sm`. */
export function applyDesignTokens({ style }: HTMLElement): void {
  for (const name of Object.keys(darkColors) as (keyof ColorTokens)[]) {
    style.setProperty(`--color-${name}`, `light-dark(${lightColors[name]}, ${darkColors[name]})`)
  }
  for (const [name, size] of Object.entries(spacing))
    style.setProperty(`--space-${name}`, `${size}px`)
  for (const [name, size] of Object.entries(radii))
    style.setProperty(`--radius-${name}`, `${size}px`)
}
