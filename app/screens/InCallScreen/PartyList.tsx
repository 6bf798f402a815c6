import { type CallParty, MAX_CONFERENCE_PARTIES } from "@jackfield/protocol/calls"
import UserMinus from "lucide-react-native/icons/user-minus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"

import { IconButton } from "@/components/IconButton"
import { ListRow } from "@/components/ListRow"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"
import { getCustomerTitle } from "@/models/call/callSelectors"
import { spacing } from "@/theme"

/** The parties of a conference, apart from the agent and the customer. */
export function PartyList(): ReactElement | null {
  const { t } = useTranslation()
  const record = useCall(({ call }) => call?.record)
  if (!record || record.transfer) return null
  const otherParties = record.parties.filter(
    ({ id, kind }) => id !== record.id && kind !== "customer",
  )
  if (otherParties.length === 0) return null

  return (
    <View style={$list}>
      <Text role="heading" preset="label" style={$heading}>
        {t("calls.conference.parties", {
          count: record.parties.length,
          max: MAX_CONFERENCE_PARTIES,
        })}
      </Text>
      {!record.parties.some(({ kind }) => kind === "customer") && (
        <ListRow tone="warning" title={t("calls.conference.customerLeft")} />
      )}
      {otherParties.map((party) => (
        <PartyRow key={party.id} party={party} />
      ))}
    </View>
  )
}

function PartyRow({ party }: { party: CallParty }): ReactElement {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()
  const name = getCustomerTitle(t, { customerName: party.name, customerE164: party.e164 })
  const isRinging = party.status === "ringing"

  return (
    <ListRow
      title={name}
      subtitle={t(isRinging ? "calls.states.ringing" : `calls.conference.kinds.${party.kind}`)}
      trailing={
        <IconButton
          icon={UserMinus}
          tone="danger"
          label={t("calls.conference.remove", { name })}
          onPress={() => callModel.sendCommand("call.removeParty", { partyId: party.id })}
          style={$removeButton}
        />
      }
    />
  )
}

const $list: ViewStyle = { margin: -spacing.md, marginTop: 0 }
const $heading: TextStyle = { paddingHorizontal: spacing.md, paddingTop: spacing.xs }
const $removeButton: ViewStyle = { margin: -spacing.sm, marginStart: 0 }
