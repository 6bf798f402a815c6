import type { ReactElement } from "react"
import type { TextStyle } from "react-native"

import { spacing } from "@/theme"

import { Text } from "./Text"

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" preset="label" style={$label}>
      {title}
    </Text>
  )
}

const $label: TextStyle = {
  paddingHorizontal: spacing.md,
  paddingTop: spacing.lg,
  paddingBottom: spacing.xs,
}
