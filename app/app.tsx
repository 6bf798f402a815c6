import { useFonts } from "expo-font"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { I18nextProvider } from "react-i18next"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"

import { RuntimeProvider } from "./hooks/useRuntime"
import type { Runtime } from "./models/runtime.types"
import { RootNavigator } from "./navigators/RootNavigator"
import { ErrorBoundary } from "./screens/ErrorScreen/ErrorBoundary"
import { fontAssets, SystemThemeProvider, useTheme } from "./theme"

export function App({ runtime }: { runtime: Runtime }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  // The splash screen stays until something renders. Without the typeface, the system's is used.
  if (!areFontsLoaded && !fontError) return null

  return (
    <RuntimeProvider value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <SystemThemeProvider>
          <RootView />
        </SystemThemeProvider>
      </I18nextProvider>
    </RuntimeProvider>
  )
}

function RootView(): ReactElement {
  const { colors, isDark } = useTheme()

  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: colors.background }}
    >
      <KeyboardProvider>
        <StatusBar style={isDark ? "light" : "dark"} />
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </KeyboardProvider>
    </SafeAreaProvider>
  )
}
