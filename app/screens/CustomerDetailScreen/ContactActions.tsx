import { useNavigation } from "@react-navigation/native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import Phone from "lucide-react-native/icons/phone"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { NumberPickerSheet } from "@/components/NumberPickerSheet"
import { usePlaceCall } from "@/hooks/usePlaceCall"
import { useWorkspace } from "@/hooks/useWorkspace"
import { chooseCallerId } from "@/models/call/callerId"
import type { StackNavigation } from "@/navigators/navigation.types"
import { $fill, $row, spacing } from "@/theme"

interface ContactActionsProps {
  e164: string
  customerName: string | undefined
  /** Preferred as caller ID, in order, over the agent's default. */
  contactedNumberIds: string[]
}

export function ContactActions({
  e164,
  customerName,
  contactedNumberIds,
}: ContactActionsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<StackNavigation>()
  const { placeCall, canPlaceCall } = usePlaceCall()
  const { agent, numbers = [] } = useWorkspace().data ?? {}
  const defaultNumberId = agent?.defaultNumberId
  const [pickedNumberId, setPickedNumberId] = useState<string>()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const callerId = chooseCallerId(numbers, [pickedNumberId, ...contactedNumberIds, defaultNumberId])

  return (
    <View style={$actions}>
      <View style={$row}>
        <Button
          preset="positive"
          icon={Phone}
          label={t("customers.detail.call")}
          disabled={!canPlaceCall}
          onPress={() => placeCall({ to: e164, numberId: callerId?.id, customerName })}
          style={$fill}
        />
        <Button
          icon={MessageSquareText}
          label={t("customers.detail.message")}
          onPress={() => navigation.navigate("Conversation", { customerE164: e164 })}
          style={$fill}
        />
      </View>
      {callerId && numbers.length > 1 && (
        <View style={$row}>
          <Chip
            label={t("customers.detail.callFrom", { label: callerId.label })}
            trailingIcon={ChevronDown}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      )}
      <NumberPickerSheet
        isOpen={isPickerOpen}
        title={t("customers.detail.chooseCallerId")}
        numbers={numbers}
        selectedId={callerId?.id}
        defaultId={defaultNumberId}
        onSelect={setPickedNumberId}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  )
}

const $actions: ViewStyle = {
  gap: spacing.xxxs,
  paddingHorizontal: spacing.md,
  paddingTop: spacing.md,
}
