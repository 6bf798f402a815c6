import type { TimelineSubject } from "@jackfield/protocol/inbox"
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"

export type TabParams = {
  Inbox: undefined
  Customers: undefined
  Settings: undefined
}

export type StackParams = {
  SignIn: undefined
  SetPassword: { email: string; hasCode: boolean }
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Dialer: undefined
  InCall: undefined
  CustomerDetail: TimelineSubject
  /** With `customerId` it edits. Without, it creates a customer, starting from `e164`. */
  CustomerForm: { customerId?: string; e164?: string } | undefined
  Conversation: { conversationId: string } | { customerE164: string }
  Diagnostics: undefined
}

export type StackNavigation = NativeStackNavigationProp<StackParams>

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<"Tabs">
>
