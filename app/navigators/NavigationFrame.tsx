import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from "@react-navigation/native"
import { PortalHost } from "@rn-primitives/portal"
import { type ReactElement, type ReactNode, type Ref, useMemo } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { $fill, useTheme } from "@/theme"

import type { StackParams } from "./navigation.types"
import { OfflineBanner } from "./OfflineBanner"
import { ToastStack } from "./ToastStack"

interface NavigationFrameProps {
  navigationRef?: Ref<NavigationContainerRef<StackParams>>
  /** Called for the first route too. */
  onRouteChange?: () => void
  topBar?: ReactNode
  toastEdge?: "top" | "bottom"
  children: ReactNode
}

/** What surrounds every screen: the top inset, bars, sheets and toasts. */
export function NavigationFrame({
  navigationRef,
  onRouteChange,
  topBar,
  toastEdge,
  children,
}: NavigationFrameProps): ReactElement {
  const { colors, isDark } = useTheme()
  const insets = useSafeAreaInsets()
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.text,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.reversed,
      },
    }),
    [colors, isDark],
  )

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={onRouteChange}
      onStateChange={onRouteChange}
    >
      <View style={[$fill, { paddingTop: insets.top }]}>
        {topBar}
        <OfflineBanner />
        {children}
      </View>
      <PortalHost />
      <ToastStack edge={toastEdge} />
    </NavigationContainer>
  )
}
