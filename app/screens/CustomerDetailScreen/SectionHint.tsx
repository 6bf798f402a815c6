import type { ReactElement } from "react"
import type { TextStyle } from "react-native"

import { Text } from "@/components/Text"
import { spacing } from "@/theme"

/** Stands in for the rows of an empty section. */
export function SectionHint({ text }: { text: string }): ReactElement {
  return (
    <Text preset="detail" style={$hint}>
      {text}
    </Text>
  )
}

const $hint: TextStyle = { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs }
