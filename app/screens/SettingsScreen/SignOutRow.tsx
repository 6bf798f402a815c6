import LogOut from "lucide-react-native/icons/log-out"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ConfirmDialog"
import { ListRow } from "@/components/ListRow"
import { useCall } from "@/hooks/useCall"
import { useRuntime } from "@/hooks/useRuntime"
import { useUnsentNoteCount } from "@/hooks/useUnsentNoteCount"

export function SignOutRow(): ReactElement {
  const { t } = useTranslation()
  const { signOut } = useRuntime().session
  const isInCall = useCall(({ call }) => call !== null)
  const unsentNoteCount = useUnsentNoteCount()
  const [isConfirming, setIsConfirming] = useState(false)
  const hasUnsentNotes = unsentNoteCount > 0

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t("settings.signOut.action")}
        subtitle={isInCall ? t("settings.signOut.duringCall") : undefined}
        disabled={isInCall}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming && !isInCall}
        title={t("settings.signOut.title")}
        message={
          hasUnsentNotes
            ? t("settings.signOut.unsentNotes", { count: unsentNoteCount })
            : t("settings.signOut.message")
        }
        confirmLabel={t("settings.signOut.action")}
        isDestructive={hasUnsentNotes}
        onConfirm={() => void signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
