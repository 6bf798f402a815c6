import Clock from "lucide-react-native/icons/clock"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View, type ViewStyle } from "react-native"

import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import { useIsOnline } from "@/hooks/useIsOnline"
import { $fill, $row, spacing, useTheme } from "@/theme"

interface NoteRowProps {
  body: string
  caption: string
  isPending?: boolean
  onDelete?: () => void
}

export function NoteRow({ body, caption, isPending, onDelete }: NoteRowProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isOnline = useIsOnline()

  return (
    <View style={[$noteRow, { borderColor: colors.border }]}>
      <View style={$content}>
        <Text selectable>{body}</Text>
        <View style={$captionRow}>
          {isPending && <Icon icon={Clock} size={14} tone="warning" />}
          <Text preset="caption" tone={isPending ? "warning" : "muted"} style={$fill}>
            {caption}
          </Text>
        </View>
      </View>
      {onDelete && (
        <IconButton
          icon={Trash}
          tone="muted"
          label={t("customers.notes.delete")}
          disabled={!isOnline}
          onPress={onDelete}
          style={$deleteButton}
        />
      )}
    </View>
  )
}

const $noteRow: ViewStyle = {
  flexDirection: "row",
  paddingHorizontal: spacing.md,
  borderBottomWidth: StyleSheet.hairlineWidth,
}
const $content: ViewStyle = { flex: 1, gap: spacing.xxs, paddingVertical: spacing.sm }
const $captionRow: ViewStyle = { ...$row, gap: spacing.xxs }
const $deleteButton: ViewStyle = { marginEnd: -spacing.sm }
