import { MAX_MESSAGE_LENGTH, messageBodySchema, type Thread } from "@jackfield/protocol/messaging"
import { splitIntoSegments } from "@jackfield/protocol/smsSegments"
import type { TFunction } from "i18next"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { ComposerField } from "@/components/ComposerField"
import type { TextFieldProps } from "@/components/TextField"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useIsOnline } from "@/hooks/useIsOnline"
import { setDraft } from "@/models/messaging/messagingStore"

export function Composer({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { store, sendMessage } = useAgentSession().messagingModel
  const draft = useStore(store, (state) => state.draftsByAddress[thread.customerE164] ?? "")
  const body = draft.trim()

  function sendDraft(): void {
    void sendMessage(thread, body)
    setDraft(store, thread.customerE164, "")
  }

  return (
    <ComposerField
      label={t("messaging.composer.label")}
      placeholder={t("messaging.composer.label")}
      value={draft}
      onChangeText={(text) => setDraft(store, thread.customerE164, text)}
      {...describeDraft(t, body, isOnline)}
      submitButton={{
        preset: "primary",
        icon: ArrowUp,
        label: t("messaging.composer.send"),
        disabled: !isOnline || !messageBodySchema.safeParse(body).success,
        onPress: sendDraft,
      }}
    />
  )
}

function describeDraft(
  t: TFunction,
  body: string,
  isOnline: boolean,
): Pick<TextFieldProps, "hint" | "error"> {
  const excessCount = [...body].length - MAX_MESSAGE_LENGTH
  if (excessCount > 0) {
    return {
      error: t("messaging.composer.tooLong", { count: excessCount, limit: MAX_MESSAGE_LENGTH }),
    }
  }
  if (!isOnline && body !== "") return { hint: t("messaging.composer.offline") }

  const { texts, remainingCharacterCount } = splitIntoSegments(body)
  return {
    hint: t("messaging.composer.segments", {
      segmentCount: texts.length,
      remainingCount: remainingCharacterCount,
    }),
  }
}
