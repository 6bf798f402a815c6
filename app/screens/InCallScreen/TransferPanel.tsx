import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/Button"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"
import { $fill, $row } from "@/theme"

import { Panel } from "./Panel"

export function TransferPanel(): ReactElement | null {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()
  const transfer = useCall(({ call }) => call?.record?.transfer)
  if (!transfer) return null
  const { role, phase, peerName } = transfer

  return (
    <Panel>
      <View aria-live="polite">
        <Text preset="strong" numberOfLines={2}>
          {t(`calls.transfer.${role === "receiver" ? "receiving" : phase}`, { name: peerName })}
        </Text>
        <Text preset="detail">{t("calls.transfer.customerHeld")}</Text>
      </View>
      {role === "sender" && (
        <View style={$row}>
          <Button
            label={t("common.cancel")}
            aria-label={t("calls.transfer.cancelLabel")}
            onPress={() => callModel.sendCommand("call.cancelTransfer", {})}
            style={$fill}
          />
          {transfer.mode === "warm" && (
            <Button
              preset="primary"
              label={t("calls.transfer.complete")}
              aria-label={t("calls.transfer.completeLabel")}
              disabled={phase !== "consulting"}
              onPress={() => callModel.sendCommand("call.completeTransfer", {})}
              style={$fill}
            />
          )}
        </View>
      )}
    </Panel>
  )
}
