import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ConfirmDialog"

/** Asks before the screen is left with unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      isDestructive
      title={t("customers.discard.title")}
      message={t("customers.discard.message")}
      confirmLabel={t("customers.discard.confirm")}
      cancelLabel={t("customers.discard.cancel")}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
