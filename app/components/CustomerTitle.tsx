import type { ReactElement } from "react"
import type { TextStyle } from "react-native"

import { Text } from "./Text"

const MAX_FULL_SIZE_LENGTH = 20

interface CustomerTitleProps {
  title: string
  numberOfLines?: number
}

/** A customer's name or number as a heading. A long one is set smaller. */
export function CustomerTitle({ title, numberOfLines }: CustomerTitleProps): ReactElement {
  return (
    <Text
      role="heading"
      preset="title"
      numberOfLines={numberOfLines}
      style={title.length > MAX_FULL_SIZE_LENGTH && $longTitle}
    >
      {title}
    </Text>
  )
}

const $longTitle: TextStyle = { fontSize: 19, lineHeight: 26 }
