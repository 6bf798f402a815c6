import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { spacing } from "@/theme"

import { Button } from "./Button"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

interface ConfirmDialogProps {
  isOpen: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  onConfirm: () => void
  onCancel: () => void
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation()

  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onCancel}>
      <View style={$content}>
        <Text>{props.message}</Text>
        <View style={$actions}>
          <Button
            preset={props.isDestructive ? "danger" : "primary"}
            label={props.confirmLabel}
            onPress={() => props.onConfirm()}
          />
          <Button
            preset="plain"
            label={props.cancelLabel ?? t("common.cancel")}
            onPress={() => props.onCancel()}
          />
        </View>
      </View>
    </Sheet>
  )
}

const $content: ViewStyle = { gap: spacing.lg, padding: spacing.md }
const $actions: ViewStyle = { gap: spacing.xs }
