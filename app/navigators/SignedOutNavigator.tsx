import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"

import { SetPasswordScreen } from "@/screens/SetPasswordScreen/SetPasswordScreen"
import { SignInScreen } from "@/screens/SignInScreen/SignInScreen"

import type { StackParams } from "./navigation.types"
import { NavigationFrame } from "./NavigationFrame"

const Stack = createNativeStackNavigator<StackParams>()

export function SignedOutNavigator(): ReactElement {
  return (
    <NavigationFrame toastEdge="top">
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      </Stack.Navigator>
    </NavigationFrame>
  )
}
