import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"

import { $fill, $row, spacing } from "@/theme"

import { Icon } from "./Icon"
import { Text } from "./Text"

/** Says that a missed call needs no call back. */
export function FollowUpLabel({ label }: { label: string }): ReactElement {
  return (
    <View style={$container}>
      <Icon icon={Check} size={14} tone="positive" />
      <Text preset="detail" numberOfLines={1} style={$fill}>
        {label}
      </Text>
    </View>
  )
}

const $container: ViewStyle = { ...$row, gap: spacing.xxs }
