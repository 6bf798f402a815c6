import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ReactElement, useState } from "react"

import { useIsOnboardingDue } from "@/hooks/useRequirement"
import { ConversationScreen } from "@/screens/ConversationScreen/ConversationScreen"
import { CustomerDetailScreen } from "@/screens/CustomerDetailScreen/CustomerDetailScreen"
import { CustomerFormScreen } from "@/screens/CustomerFormScreen/CustomerFormScreen"
import { DiagnosticsScreen } from "@/screens/DiagnosticsScreen/DiagnosticsScreen"
import { DialerScreen } from "@/screens/DialerScreen/DialerScreen"
import { InCallScreen } from "@/screens/InCallScreen/InCallScreen"
import { OnboardingScreen } from "@/screens/OnboardingScreen/OnboardingScreen"

import { LiveCallBar } from "./LiveCallBar"
import type { StackParams } from "./navigation.types"
import { NavigationFrame } from "./NavigationFrame"
import { TabNavigator } from "./TabNavigator"
import { openInCall, useCallNavigation } from "./useCallNavigation"
import { useNavigationTheme } from "./useNavigationTheme"

const Stack = createNativeStackNavigator<StackParams>()
/** A toast at the bottom would cover these screens' controls. */
const TOP_TOAST_ROUTE_NAMES = ["InCall", "Dialer", "Diagnostics"]

export function SignedInNavigator(): ReactElement | null {
  const navigationRef = useNavigationContainerRef<StackParams>()
  const theme = useNavigationTheme()
  const isOnboardingDue = useIsOnboardingDue()
  const [isReady, setIsReady] = useState(false)
  useCallNavigation(navigationRef, isReady)
  if (isOnboardingDue === null) return null

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={isOnboardingDue ? "Onboarding" : "Tabs"}
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => {
          const routeName = state.routes[state.index]?.name ?? ""
          return (
            <NavigationFrame
              toastEdge={TOP_TOAST_ROUTE_NAMES.includes(routeName) ? "top" : "bottom"}
              topBar={
                routeName !== "InCall" && <LiveCallBar onPress={() => openInCall(navigationRef)} />
              }
            >
              {children}
            </NavigationFrame>
          )
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Dialer" component={DialerScreen} />
        <Stack.Screen
          name="InCall"
          component={InCallScreen}
          options={{ animation: "fade_from_bottom" }}
        />
        <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
        <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
