import type { InboxItem, TimelineItem } from "@jackfield/protocol/inbox"
import type { ReactElement, ReactNode } from "react"
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native"

import { spacing, useTheme } from "@/theme"

import { ActivityIcon } from "./ActivityIcon"

interface ActivityRowProps {
  item: InboxItem | TimelineItem
  onPress?: () => void
  children: ReactNode
}

/** The frame of a call or message in a list: its icon, beside lines of text. */
export function ActivityRow({ item, onPress, children }: ActivityRowProps): ReactElement {
  const { colors } = useTheme()
  const $borderedRow = [$activityRow, { borderColor: colors.border }]
  const content = (
    <>
      <ActivityIcon item={item} />
      <View style={$lines}>{children}</View>
    </>
  )
  if (!onPress) return <View style={$borderedRow}>{content}</View>

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [$borderedRow, pressed && { backgroundColor: colors.surfacePressed }]}
    >
      {content}
    </Pressable>
  )
}

const $activityRow: ViewStyle = {
  flexDirection: "row",
  gap: spacing.sm,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
  borderBottomWidth: StyleSheet.hairlineWidth,
}
const $lines: ViewStyle = { flex: 1, gap: spacing.xxxs }
