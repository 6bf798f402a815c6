import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs"
import type { LucideIcon } from "lucide-react-native"
import Inbox from "lucide-react-native/icons/inbox"
import Settings from "lucide-react-native/icons/settings"
import Users from "lucide-react-native/icons/users"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { TextStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon } from "@/components/Icon"
import { useNotificationTaps } from "@/hooks/useNotificationTaps"
import { useHasMissingRequirements } from "@/hooks/useRequirement"
import { useUnreadCount } from "@/hooks/useUnreadCount"
import { CustomersScreen } from "@/screens/CustomersScreen/CustomersScreen"
import { InboxScreen } from "@/screens/InboxScreen/InboxScreen"
import { SettingsScreen } from "@/screens/SettingsScreen/SettingsScreen"
import { fonts, radii, useTheme } from "@/theme"

import type { TabParams } from "./navigation.types"

const Tab = createBottomTabNavigator<TabParams>()
const TAB_BAR_HEIGHT = 58
const MAX_BADGE_COUNT = 99

export function TabNavigator(): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { bottom: bottomInset } = useSafeAreaInsets()
  const unreadCount = useUnreadCount()
  const hasWarning = useHasMissingRequirements()
  useNotificationTaps()

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        // A third of a narrow screen has no room for a larger label.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: $label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          ...createTabOptions(t("common.tabs.inbox"), Inbox),
          ...(unreadCount > 0 && {
            tabBarAccessibilityLabel: t("common.tabs.inboxWithUnread", { count: unreadCount }),
            tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
            tabBarBadgeStyle: [$badge, { color: colors.onFill }],
          }),
        }}
      />
      <Tab.Screen
        name="Customers"
        component={CustomersScreen}
        options={createTabOptions(t("common.tabs.customers"), Users)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{
          ...createTabOptions(t("common.tabs.settings"), Settings),
          ...(hasWarning && {
            tabBarAccessibilityLabel: t("common.tabs.settingsWithWarning"),
            tabBarBadge: "!",
            tabBarBadgeStyle: [$badge, { color: colors.onFill, backgroundColor: colors.warning }],
          }),
        }}
      />
    </Tab.Navigator>
  )
}

function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={22} tone={focused ? "default" : "muted"} />
    ),
  }
}

const $label: TextStyle = {
  fontFamily: fonts.medium,
  fontWeight: "normal",
  fontSize: 12,
  lineHeight: 16,
}
const $badge: TextStyle = {
  // Anchored at its start, so that a longer count grows away from the icon.
  start: 28,
  end: "auto",
  top: 0,
  borderRadius: radii.sm,
  fontFamily: fonts.bold,
  fontWeight: "normal",
  fontSize: 11,
}
