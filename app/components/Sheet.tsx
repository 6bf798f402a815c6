import { useIsFocused } from "@react-navigation/native"
import * as Dialog from "@rn-primitives/dialog"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native"
import Animated, { type CSSStyle } from "react-native-reanimated"

import { $fill, $row, radii, spacing, useTheme } from "@/theme"

import { DoubleTapGuard } from "./DoubleTapGuard"
import { IconButton } from "./IconButton"
import { KeyboardSpacer } from "./KeyboardSpacer"
import { useSheetRegistration } from "./SheetHost"
import { Text } from "./Text"

const MAX_HEIGHT_RATIO = 0.88

interface SheetProps {
  isOpen: boolean
  title: string
  onClose: () => void
  /** `scroll` fits its content. `fixed` is full height, for content that scrolls itself. */
  preset?: "scroll" | "fixed"
  children: ReactNode
}

/** A modal panel at the bottom of the screen. Its children are mounted only while it is open. */
export function Sheet(props: SheetProps): ReactElement | null {
  // A sheet is drawn above every screen, so it must yield when an answered call covers its own.
  const isScreenFocused = useIsFocused()
  return props.isOpen && isScreenFocused ? <OpenSheet {...props} /> : null
}

function OpenSheet({ title, onClose, preset = "scroll", children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO
  useSheetRegistration()

  return (
    <Dialog.Root open onOpenChange={() => onClose()} style={$root}>
      <Dialog.Portal>
        {/* The portal merges each child's style by spreading it, so this cannot be an array. */}
        <Dialog.Overlay tabIndex={-1} style={{ ...$overlay, backgroundColor: colors.scrim }} />
        <Animated.View style={$entrance}>
          <Dialog.Content
            // A native scroll view stops scrolling while an ancestor is the touch responder.
            onStartShouldSetResponder={undefined}
            style={[
              $panel,
              { maxHeight, backgroundColor: colors.surface, borderColor: colors.border },
              preset === "fixed" && { height: maxHeight },
            ]}
          >
            <View style={[$titleBar, { borderColor: colors.border }]}>
              <Dialog.Title style={$fill}>
                <Text preset="heading">{title}</Text>
              </Dialog.Title>
              <IconButton icon={X} label={t("common.close")} onPress={() => onClose()} />
            </View>
            {preset === "scroll" ? (
              <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
            ) : (
              <View style={$fill}>{children}</View>
            )}
            <KeyboardSpacer />
            <DoubleTapGuard />
          </Dialog.Content>
        </Animated.View>
      </Dialog.Portal>
    </Dialog.Root>
  )
}

const $root: ViewStyle = { position: "absolute" }
const $overlay: ViewStyle = { position: "absolute", inset: 0 }
const $entrance: CSSStyle<ViewStyle> = {
  position: "absolute",
  left: 0,
  right: 0,
  bottom: 0,
  animationName: { from: { opacity: 0, transform: [{ translateY: spacing.lg }] } },
  animationDuration: 140,
  animationTimingFunction: "ease-out",
}
const $panel: ViewStyle = {
  borderTopWidth: 1,
  borderTopLeftRadius: radii.md,
  borderTopRightRadius: radii.md,
}
const $titleBar: ViewStyle = {
  ...$row,
  padding: spacing.xxs,
  paddingStart: spacing.md,
  borderBottomWidth: StyleSheet.hairlineWidth,
}
