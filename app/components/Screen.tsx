import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { type ReactElement, type ReactNode, useContext, useState } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { $fill, spacing, useTheme } from "@/theme"

import { KeyboardSpacer } from "./KeyboardSpacer"

interface ScreenProps {
  /**
   * The `fixed` presets are for content that scrolls itself, such as a list. `fixed` ignores the
   * keyboard, so that a covered screen is not laid out again on each frame of its animation.
   */
  preset?: "fixed" | "fixedWithInput" | "scroll"
  header?: ReactNode
  /** Padded, and pinned above the keyboard and the home bar. */
  footer?: ReactNode
  contentStyle?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** Keeps content clear of the keyboard and the home bar. The navigator applies the top inset. */
export function Screen(props: ScreenProps): ReactElement {
  const { colors } = useTheme()

  return (
    <View style={[$fill, { backgroundColor: colors.background }]}>
      {props.header}
      {props.preset === "scroll" ? <ScrollingBody {...props} /> : <FixedBody {...props} />}
    </View>
  )
}

function FixedBody({ preset, footer, contentStyle, children }: ScreenProps): ReactElement {
  const footerStyle = useFooterStyle()
  const tabBarHeight = useContext(BottomTabBarHeightContext)
  const { bottom: bottomInset } = useSafeAreaInsets()

  return (
    <>
      <View style={[$fill, contentStyle]}>{children}</View>
      {footer && <View style={footerStyle}>{footer}</View>}
      {preset === "fixedWithInput" ? (
        <KeyboardSpacer offset={tabBarHeight} />
      ) : (
        !tabBarHeight && <View style={{ height: bottomInset }} />
      )}
    </>
  )
}

function ScrollingBody({ footer, contentStyle, children }: ScreenProps): ReactElement {
  const footerStyle = useFooterStyle()
  const tabBarHeight = useContext(BottomTabBarHeightContext)
  const { bottom: bottomInset } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <View style={[$fill, !tabBarHeight && { paddingBottom: bottomInset }]}>
      <KeyboardAwareScrollView
        style={$fill}
        contentContainerStyle={[$scrollContent, contentStyle]}
        // Leaves room for the focused field's error message.
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          style={footerStyle}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  )
}

/** Opaque, because content that the keyboard has squeezed can overflow behind it. */
function useFooterStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme()
  return [$footer, { backgroundColor: colors.background, borderColor: colors.border }]
}

const $scrollContent: ViewStyle = { flexGrow: 1 }
const $footer: ViewStyle = {
  gap: spacing.xs,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
  borderTopWidth: StyleSheet.hairlineWidth,
}
