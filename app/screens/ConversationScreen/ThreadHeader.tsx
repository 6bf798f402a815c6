import type { Thread } from "@jackfield/protocol/messaging"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { useNavigation } from "@react-navigation/native"
import Phone from "lucide-react-native/icons/phone"
import UserRound from "lucide-react-native/icons/user-round"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { Header } from "@/components/Header"
import { IconButton } from "@/components/IconButton"
import { usePlaceCall } from "@/hooks/usePlaceCall"
import type { StackNavigation } from "@/navigators/navigation.types"

export function ThreadHeader({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<StackNavigation>()
  const { placeCall, canPlaceCall } = usePlaceCall()
  const { customerId, customerName, customerE164, numberId } = thread
  const formattedNumber = formatPhoneNumber(customerE164)

  return (
    <Header
      title={customerName ?? formattedNumber}
      subtitle={customerName ? formattedNumber : undefined}
      onBack={() => navigation.goBack()}
      trailing={
        <View style={$actions}>
          {customerE164.startsWith("+") && (
            <IconButton
              icon={Phone}
              label={t("messaging.call")}
              disabled={!canPlaceCall}
              onPress={() => placeCall({ to: customerE164, numberId, customerName })}
            />
          )}
          <IconButton
            icon={UserRound}
            label={t("messaging.openCustomer")}
            onPress={() =>
              navigation.navigate(
                "CustomerDetail",
                customerId ? { customerId } : { e164: customerE164 },
              )
            }
          />
        </View>
      }
    />
  )
}

const $actions: ViewStyle = { flexDirection: "row" }
