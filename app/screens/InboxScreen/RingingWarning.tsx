import BellOff from "lucide-react-native/icons/bell-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { useProfile } from "@/hooks/useProfile"
import { useRequirement } from "@/hooks/useRequirement"

/** Says why this phone may not ring. */
export function RingingWarning(): ReactElement {
  const { t } = useTranslation()
  const { data: profile } = useProfile()
  const notifications = useRequirement("notifications")

  return (
    <>
      {profile?.availability === "away" && (
        <Banner tone="warning" icon={BellOff} message={t("inbox.awayNotice")} />
      )}
      {notifications.isMissing && (
        <Banner
          tone="warning"
          message={t("inbox.notificationsOff")}
          action={{
            label: t(notifications.isDenied ? "common.openSettings" : "inbox.allowNotifications"),
            onPress: () => void notifications.resolve(),
          }}
        />
      )}
    </>
  )
}
