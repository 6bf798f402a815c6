import {
  getCallSubject,
  inboxRoutes,
  type TimelineItem,
  type TimelineSubject,
} from "@jackfield/protocol/inbox"
import { useQuery } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View, type ViewStyle } from "react-native"

import { ListRow } from "@/components/ListRow"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"
import { customerKeys } from "@/models/customers/customerQueries"
import { spacing, useTheme } from "@/theme"
import { describeCall, describeMessage, joinDetails } from "@/utils/describeActivity"
import { formatDayAndTime } from "@/utils/formatTime"

interface CustomerContextProps {
  onOpenCustomer: (subject: TimelineSubject) => void
}

/** What the agent should know on answering: the latest note and the last contact. */
export function CustomerContext({ onOpenCustomer }: CustomerContextProps): ReactElement | null {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const callId = useCall(({ call }) => call?.customerE164 && call.record?.id)
  const subject = useCall(({ call }) => call?.record && getCallSubject(call.record))
  if (!callId || !subject) return null

  return (
    <View style={[$section, { borderColor: colors.border }]}>
      <ContextEntries callId={callId} />
      <ListRow
        hasChevron
        title={t("calls.inCall.openCustomer")}
        onPress={() => onOpenCustomer(subject)}
      />
    </View>
  )
}

function ContextEntries({ callId }: { callId: string }): ReactElement | null {
  const { t } = useTranslation()
  const { api } = useAgentSession()
  const { data, dataUpdatedAt, isError } = useQuery({
    // Under the notes key, so that a note added during the call refreshes it.
    queryKey: [...customerKeys.notes, "callContext", callId],
    queryFn: () => api.request(inboxRoutes.getCallContext, { params: { id: callId } }),
    meta: { persistence: "none" },
    gcTime: 0,
  })
  const lastContactLabel = t("calls.inCall.lastContact")
  if (!data)
    return isError ? (
      <Entry label={lastContactLabel} text={t("calls.inCall.contextFailed")} />
    ) : null

  const { latestNote, lastContact } = data
  return (
    <>
      {latestNote && (
        <Entry
          label={t("calls.inCall.latestNote")}
          text={latestNote.body}
          byline={joinDetails([
            formatDayAndTime(t, latestNote.createdAt, dataUpdatedAt),
            latestNote.authorName,
          ])}
        />
      )}
      {lastContact ? (
        <LastContactEntry contact={lastContact} now={dataUpdatedAt} />
      ) : (
        <Entry label={lastContactLabel} text={t("calls.inCall.firstContact")} />
      )}
    </>
  )
}

function LastContactEntry({ contact, now }: { contact: TimelineItem; now: number }): ReactElement {
  const { t } = useTranslation()
  const isCall = contact.kind === "call"
  const time = formatDayAndTime(t, isCall ? contact.startedAt : contact.createdAt, now)

  return (
    <Entry
      label={t("calls.inCall.lastContact")}
      text={isCall ? describeCall(t, contact) : contact.body}
      byline={joinDetails([time, !isCall && describeMessage(t, contact), contact.agentName])}
    />
  )
}

function Entry(props: { label: string; text: string; byline?: string }): ReactElement {
  const { colors } = useTheme()

  return (
    <View style={[$entry, { borderColor: colors.border }]}>
      <Text preset="label">{props.label}</Text>
      <Text numberOfLines={4}>{props.text}</Text>
      {Boolean(props.byline) && (
        <Text preset="detail" numberOfLines={1}>
          {props.byline}
        </Text>
      )}
    </View>
  )
}

const $section: ViewStyle = {
  marginHorizontal: -spacing.md,
  borderTopWidth: StyleSheet.hairlineWidth,
}
const $entry: ViewStyle = {
  gap: spacing.xxs,
  padding: spacing.md,
  borderBottomWidth: StyleSheet.hairlineWidth,
}
