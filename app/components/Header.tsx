import ArrowLeft from "lucide-react-native/icons/arrow-left"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { $fill, $row, spacing } from "@/theme"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface HeaderProps {
  title: string
  subtitle?: string
  /** Adds the Back button, and makes the title compact. */
  onBack?: () => void
  trailing?: ReactNode
}

export function Header({ title, subtitle, onBack, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation()

  return (
    <View style={[$header, !onBack && $withoutBackButton]}>
      {onBack && <IconButton icon={ArrowLeft} label={t("common.back")} onPress={() => onBack()} />}
      <View style={$fill}>
        <Text role="heading" preset={onBack ? "heading" : "title"} numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text preset="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  )
}

const $header: ViewStyle = { ...$row, gap: spacing.xxs, minHeight: 56, padding: spacing.xxs }
const $withoutBackButton: ViewStyle = { paddingStart: spacing.md }
