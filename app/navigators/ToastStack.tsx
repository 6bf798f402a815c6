import { memo, type ReactElement, useEffect } from "react"
import { AccessibilityInfo, Platform, type ViewStyle } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"

import { Banner } from "@/components/Banner"
import { useRuntime } from "@/hooks/useRuntime"
import { getDisplayDurationMs, type Toast } from "@/models/toasts/toasts"
import { spacing, useTheme } from "@/theme"

const MAX_VISIBLE_TOASTS = 2
/** Clear of a header, and of the tab bar with the dial button above it. */
const EDGE_OFFSETS = { top: 56, bottom: 140 }

/** Memoized, because the frame around it renders on each change of route. */
export const ToastStack = memo(function ToastStack({
  edge,
}: {
  edge: "top" | "bottom"
}): ReactElement {
  const insets = useSafeAreaInsets()
  const toasts = useStore(useRuntime().toasts.store, (state) => state.toasts)

  return (
    <KeyboardStickyView
      enabled={edge === "bottom"}
      style={[$stack, { [edge]: insets[edge] + EDGE_OFFSETS[edge] }]}
    >
      {toasts.slice(-MAX_VISIBLE_TOASTS).map((toast) => (
        <ToastBanner key={toast.id} toast={toast} />
      ))}
    </KeyboardStickyView>
  )
})

function ToastBanner({ toast }: { toast: Toast }): ReactElement {
  const { dismiss } = useRuntime().toasts
  const { colors } = useTheme()
  const { id, action } = toast

  useEffect(() => {
    // Live regions exist only on Android.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(toast.message)
    const durationMs = getDisplayDurationMs(toast)
    if (durationMs === null) return
    const timer = setTimeout(() => dismiss(toast.id), durationMs)
    return () => clearTimeout(timer)
  }, [toast, dismiss])

  function runAction(): void {
    dismiss(id)
    action?.onPress()
  }

  return (
    <Banner
      preset="boxed"
      message={toast.message}
      detail={toast.detail}
      tone={toast.tone}
      action={action && { label: action.label, onPress: runAction }}
      onDismiss={() => dismiss(id)}
      style={{ borderColor: colors.borderStrong }}
    />
  )
}

const $stack: ViewStyle = {
  position: "absolute",
  left: spacing.xs,
  right: spacing.xs,
  gap: spacing.xs,
}
