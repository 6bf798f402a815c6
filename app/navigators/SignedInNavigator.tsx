import { useNavigationContainerRef } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { memo, type ReactElement, useState } from "react"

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

const Stack = createNativeStackNavigator<StackParams>()

export function SignedInNavigator(): ReactElement | null {
  const navigationRef = useNavigationContainerRef<StackParams>()
  const isOnboardingDue = useIsOnboardingDue()
  const [routeName, setRouteName] = useState<string>()
  useCallNavigation(navigationRef, routeName !== undefined)
  if (isOnboardingDue === null) return null

  return (
    <NavigationFrame
      navigationRef={navigationRef}
      onRouteChange={() => setRouteName(navigationRef.getCurrentRoute()?.name)}
      // These screens have their controls in the lower half.
      toastEdge={routeName === "InCall" || routeName === "Dialer" ? "top" : "bottom"}
      topBar={routeName !== "InCall" && <LiveCallBar onPress={() => openInCall(navigationRef)} />}
    >
      <ScreenStack isOnboardingDue={isOnboardingDue} />
    </NavigationFrame>
  )
}

/** Memoized, because the frame around it renders again after each change of route. */
const ScreenStack = memo(function ScreenStack({
  isOnboardingDue,
}: {
  isOnboardingDue: boolean
}): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={isOnboardingDue ? "Onboarding" : "Tabs"}
      screenOptions={{ headerShown: false }}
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
  )
})
