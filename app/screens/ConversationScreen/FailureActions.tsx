import { useMutation } from "@tanstack/react-query"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"

import { Button } from "@/components/Button"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useIsOnline } from "@/hooks/useIsOnline"
import { movePendingMessageToDraft } from "@/models/messaging/messagingStore"
import { $row, spacing } from "@/theme"

import type { ThreadItem } from "./useThreadItems"

export function FailureActions({
  item: { id, failureReason, pendingMessage },
}: {
  item: ThreadItem
}): ReactElement {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { store, sendPendingMessage, retryMessage } = useAgentSession().messagingModel
  const retry = useMutation({
    mutationFn: () => (pendingMessage ? sendPendingMessage(pendingMessage) : retryMessage(id)),
  })

  return (
    <>
      {failureReason && (
        <Text preset="caption" style={$reason}>
          {t(`messaging.failures.${failureReason}`)}
        </Text>
      )}
      <View style={$actions}>
        {pendingMessage && (
          <Button
            preset="plain"
            label={t("messaging.edit")}
            onPress={() => movePendingMessageToDraft(store, pendingMessage)}
          />
        )}
        <Button
          icon={RotateCw}
          label={t("common.retry")}
          disabled={!isOnline}
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </View>
    </>
  )
}

const $reason: TextStyle = { textAlign: "right" }
const $actions: ViewStyle = { ...$row, marginTop: spacing.xxs }
