import type { ReactElement } from "react"
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

interface KeyboardSpacerProps {
  /** The distance between the spacer and the bottom of the window. */
  offset?: number
}

/** As tall as the keyboard or the bottom safe area, whichever is taller. */
export function KeyboardSpacer({ offset = 0 }: KeyboardSpacerProps): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets()
  // The library reports the height as a negative translation.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation()
  const $spacer = useAnimatedStyle(() => ({
    height: Math.max(-keyboardTranslation.value, bottomInset, offset) - offset,
  }))
  return <Animated.View style={$spacer} />
}
