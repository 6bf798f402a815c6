import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"

import { SetPasswordScreen } from "@/screens/SetPasswordScreen/SetPasswordScreen"
import { SignInScreen } from "@/screens/SignInScreen/SignInScreen"

import type { StackParams } from "./navigation.types"
import { NavigationFrame } from "./NavigationFrame"
import { useNavigationTheme } from "./useNavigationTheme"

const Stack = createNativeStackNavigator<StackParams>()

export function SignedOutNavigator(): ReactElement {
  const theme = useNavigationTheme()

  return (
    <NavigationContainer theme={theme}>
      <NavigationFrame toastEdge="top">
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
        </Stack.Navigator>
      </NavigationFrame>
    </NavigationContainer>
  )
}
