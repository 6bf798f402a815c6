import Grip from "lucide-react-native/icons/grip"
import MessageSquareQuote from "lucide-react-native/icons/message-square-quote"
import PhoneForwarded from "lucide-react-native/icons/phone-forwarded"
import UserPlus from "lucide-react-native/icons/user-plus"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DoubleTapGuard } from "@/components/DoubleTapGuard"
import { useCall } from "@/hooks/useCall"
import { selectEnabledControls } from "@/models/call/callSelectors"
import { $row } from "@/theme"

import { ControlButton } from "./ControlButton"
import { HangUpButton } from "./HangUpButton"
import { AddPartySheet } from "./sheets/AddPartySheet"
import { AudioRouteSheet } from "./sheets/AudioRouteSheet"
import { KeypadSheet } from "./sheets/KeypadSheet"
import { ScriptsSheet } from "./sheets/ScriptsSheet"
import { TransferSheet } from "./sheets/TransferSheet"
import { AudioRouteControl, HoldControl, MuteControl, RecordControl } from "./StatefulControls"

const SHEETS = {
  audio: AudioRouteSheet,
  keypad: KeypadSheet,
  transfer: TransferSheet,
  conference: AddPartySheet,
  scripts: ScriptsSheet,
}

export function CallControls(): ReactElement {
  const { t } = useTranslation()
  const enabledControls = useCall(selectEnabledControls)
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null)
  const OpenSheet = sheetName && SHEETS[sheetName]

  return (
    <>
      <View style={$row}>
        <ControlButton
          icon={PhoneForwarded}
          label={t("calls.inCall.transfer")}
          isEnabled={enabledControls.transfer}
          onPress={() => setSheetName("transfer")}
        />
        <ControlButton
          icon={UserPlus}
          label={t("calls.inCall.addParty")}
          isEnabled={enabledControls.conference}
          onPress={() => setSheetName("conference")}
        />
        <ControlButton
          icon={MessageSquareQuote}
          label={t("calls.inCall.scripts")}
          isEnabled={enabledControls.scripts}
          onPress={() => setSheetName("scripts")}
        />
        <RecordControl isEnabled={enabledControls.record} />
      </View>
      <View style={$row}>
        <MuteControl />
        <HoldControl isEnabled={enabledControls.hold} />
        <ControlButton
          icon={Grip}
          label={t("calls.inCall.keypad")}
          isEnabled={enabledControls.keypad}
          onPress={() => setSheetName("keypad")}
        />
        <AudioRouteControl onPress={() => setSheetName("audio")} />
      </View>
      <HangUpButton />
      {OpenSheet ? <OpenSheet onClose={() => setSheetName(null)} /> : <DoubleTapGuard />}
    </>
  )
}
