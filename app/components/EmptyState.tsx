import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"

import { radii, spacing, useTheme } from "@/theme"

import { Button } from "./Button"
import { Icon } from "./Icon"
import { Text } from "./Text"

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message?: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme()

  return (
    <View style={$container}>
      <View style={[$iconFrame, { borderColor: colors.border }]}>
        <Icon icon={icon} size={24} tone="muted" />
      </View>
      <Text preset="strong" style={$text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text preset="detail" style={$text}>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={() => action.onPress()} style={$action} />}
    </View>
  )
}

const $container: ViewStyle = {
  flexGrow: 1,
  alignItems: "center",
  justifyContent: "center",
  gap: spacing.xs,
  padding: spacing.xl,
}
const $iconFrame: ViewStyle = {
  marginBottom: spacing.xs,
  padding: spacing.md,
  borderWidth: 1,
  borderRadius: radii.md,
}
const $text: TextStyle = { maxWidth: 300, textAlign: "center" }
const $action: ViewStyle = { marginTop: spacing.md, paddingHorizontal: spacing.lg }
