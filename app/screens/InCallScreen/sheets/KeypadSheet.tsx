import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"

import { Keypad } from "@/components/Keypad"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { spacing } from "@/theme"

import { HangUpButton } from "../HangUpButton"

const VISIBLE_DIGIT_COUNT = 19

/** The digits may be a PIN or a card number, so they last only as long as the sheet. */
export function KeypadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()
  const [digits, setDigits] = useState("")

  function sendDigit(digit: string): void {
    callModel.sendDtmf(digit)
    setDigits((sentDigits) => (sentDigits + digit).slice(-VISIBLE_DIGIT_COUNT))
  }

  return (
    <Sheet isOpen title={t("calls.inCall.keypad")} onClose={onClose}>
      <View style={$content}>
        <Text preset={digits ? "title" : "detail"} numberOfLines={1} style={$digits}>
          {digits || t("calls.inCall.keypadHint")}
        </Text>
        <Keypad onKeyPress={sendDigit} />
        <HangUpButton />
      </View>
    </Sheet>
  )
}

const $content: ViewStyle = { minHeight: 440, gap: spacing.md, padding: spacing.md }
const $digits: TextStyle = { lineHeight: 32, textAlign: "center" }
