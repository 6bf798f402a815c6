import { customerRoutes } from "@jackfield/protocol/customers"
import { parseTypedNumber } from "@jackfield/protocol/phoneNumbers"
import { skipToken, useQuery } from "@tanstack/react-query"
import Delete from "lucide-react-native/icons/delete"
import MicOff from "lucide-react-native/icons/mic-off"
import { type ReactElement, useCallback, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View, type ViewStyle } from "react-native"

import { Banner } from "@/components/Banner"
import { IconButton } from "@/components/IconButton"
import { Keypad } from "@/components/Keypad"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useRequirement } from "@/hooks/useRequirement"
import { $row, spacing } from "@/theme"

import { CallButton } from "./CallButton"
import { NumberField } from "./NumberField"
import { NumberPreview } from "./NumberPreview"

interface DialPadProps {
  region: string
  numberId: string
}

export function DialPad({ region, numberId }: DialPadProps): ReactElement {
  const { t } = useTranslation()
  const microphone = useRequirement("microphone")
  const [input, setInput] = useState("")
  const appendKey = useCallback((key: string) => setInput((typed) => typed + key), [])
  const parsedNumber = parseTypedNumber(input, region)
  const e164 = parsedNumber.kind === "dialable" ? parsedNumber.e164 : null
  const customerName = useCustomerName(e164)

  return (
    <View style={$dialPad}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={$scrollContent}
      >
        <View style={$display}>
          <NumberField value={input} region={region} onChange={setInput} />
          <View style={$preview}>
            {input !== "" && (
              <NumberPreview key={input} parsedNumber={parsedNumber} customerName={customerName} />
            )}
          </View>
        </View>
        {microphone.isDenied && parsedNumber.kind !== "emergency" && (
          <Banner
            preset="boxed"
            tone="danger"
            icon={MicOff}
            message={t("calls.errors.microphone")}
            action={{ label: t("common.openSettings"), onPress: () => void microphone.resolve() }}
          />
        )}
        <Keypad hasPlusKey onKeyPress={appendKey} />
      </ScrollView>
      <View style={$row}>
        <CallButton request={e164 ? { to: e164, numberId, customerName } : null} />
        <IconButton
          icon={Delete}
          label={t("calls.dialer.deleteDigit")}
          disabled={input === ""}
          onPress={() => setInput((typed) => typed.trimEnd().slice(0, -1).trimEnd())}
          onLongPress={() => setInput("")}
          style={$deleteButton}
        />
      </View>
    </View>
  )
}

function useCustomerName(e164: string | null): string | undefined {
  const { api } = useAgentSession()
  const { data } = useQuery({
    queryKey: ["dialedCustomer", e164],
    queryFn: e164
      ? () => api.request(customerRoutes.lookUpCustomer, { query: { e164 } })
      : skipToken,
    meta: { persistence: "none" },
    gcTime: 0,
  })
  return data?.customer?.name
}

const $dialPad: ViewStyle = { flex: 1, gap: spacing.xs, padding: spacing.md, paddingTop: 0 }
const $scrollContent: ViewStyle = { flexGrow: 1, gap: spacing.xs }
const $display: ViewStyle = { flexGrow: 1, justifyContent: "center" }
const $preview: ViewStyle = { minHeight: 48, gap: spacing.xxs }
const $deleteButton: ViewStyle = { width: "31.5%", height: 56 }
