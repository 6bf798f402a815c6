import type { ReactElement } from "react"

import { Text, type TextProps } from "@/components/Text"
import { useCall } from "@/hooks/useCall"
import { useElapsedMs } from "@/hooks/useElapsedMs"
import { formatDuration } from "@/utils/formatTime"

/** The time since the call was answered. Each tick re-renders only this text. */
export function CallTimer(textProps: TextProps): ReactElement | null {
  const answeredAt = useCall(({ call }) => call?.record?.answeredAt)
  return answeredAt ? <ElapsedTime since={answeredAt} {...textProps} /> : null
}

function ElapsedTime({ since, ...textProps }: TextProps & { since: string }): ReactElement {
  const elapsedMs = useElapsedMs(since, 1000)
  return (
    <Text role="timer" {...textProps}>
      {formatDuration(elapsedMs / 1000)}
    </Text>
  )
}
