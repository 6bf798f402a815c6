import {
  type CallReplay,
  callReplayRoutes,
  type NamedCallRecord,
} from "@jackfield/protocol/admin/callReplay"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { differenceInSeconds } from "date-fns/differenceInSeconds"
import type { ReactNode } from "react"
import { Link, useParams } from "react-router"

import { useApiData } from "../../api/useApiData"
import { AudioPlayer } from "../../components/AudioPlayer"
import { DownloadLink } from "../../components/Button"
import { DetailList } from "../../components/DetailList"
import { EventTimeline } from "../../components/EventTimeline"
import { Page, Section } from "../../components/Page"
import { Panel } from "../../components/Panel"
import { Columns, Row, Stack } from "../../components/Stack"
import { Table } from "../../components/Table"
import { Timestamp } from "../../components/Timestamp"
import { formatDuration } from "../../utils/format"
import { describeDirection, RECORD_COLUMNS } from "../CallsPage/callColumns"
import { QualityCharts } from "./QualityCharts"

export function CallPage(): ReactNode {
  const { taskId = "" } = useParams()
  return (
    <Page
      title="Call replay"
      description={`Task ID ${taskId}`}
      parent={{ title: "Calls", path: "/calls" }}
    >
      <Replay taskId={taskId} />
    </Page>
  )
}

function Replay({ taskId }: { taskId: string }): ReactNode {
  const { records, events, qualitySamples } = useApiData(callReplayRoutes.getReplay, {
    params: { taskId },
  })
  const [firstRecord] = records
  const getHandlerName = (callId: string): string | null | undefined => {
    const record = records.find(({ id }) => id === callId)
    return record?.agentName ?? record?.queueName
  }

  return (
    <>
      <Section title="What happened">
        <Columns minWidthRem={26}>
          <Panel title="Timeline">
            <EventTimeline events={events} renderSource={({ callId }) => getHandlerName(callId)} />
          </Panel>
          <Stack>
            <Panel title="Call">
              {firstRecord && <DetailList details={describeCall(firstRecord)} />}
            </Panel>
            <AudioPanels records={records} />
          </Stack>
        </Columns>
      </Section>
      <Section title="Who handled it">
        <Table label="Call records" columns={RECORD_COLUMNS} items={records} />
      </Section>
      <Section title="How it sounded">
        <QualityCharts samples={qualitySamples} />
      </Section>
    </>
  )
}

function describeCall(call: NamedCallRecord): Record<string, ReactNode> {
  const { customerE164, startedAt } = call
  const waitEnd = call.answeredAt ?? call.endedAt
  return {
    Customer: call.customerName,
    Number: customerE164 ? (
      <Link to={`/calls?q=${encodeURIComponent(customerE164)}`}>
        {formatPhoneNumber(customerE164)}
      </Link>
    ) : (
      "Withheld"
    ),
    Direction: describeDirection(call),
    Queue: call.queueName,
    Started: <Timestamp value={startedAt} />,
    Wait: waitEnd && formatDuration(differenceInSeconds(waitEnd, startedAt)),
  }
}

function AudioPanels({ records }: Pick<CallReplay, "records">): ReactNode {
  const clips = records.flatMap(({ id, agentName, recordingUrl, voicemailUrl }) => [
    { id, title: `Recording with ${agentName}`, url: recordingUrl },
    { id, title: "Voicemail", url: voicemailUrl },
  ])
  return clips.map(
    ({ id, title, url }) =>
      url && (
        <Panel key={id + title} title={title}>
          <Row>
            <AudioPlayer label={title} url={url} />
            <DownloadLink href={url}>Download</DownloadLink>
          </Row>
        </Panel>
      ),
  )
}
