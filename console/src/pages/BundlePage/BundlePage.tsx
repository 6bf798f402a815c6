import { type BundleContent, diagnosticRoutes } from "@jackfield/protocol/diagnostics"
import type { ReactNode } from "react"
import { Link, useParams } from "react-router"

import { useApiData } from "../../api/useApiData"
import { Banner } from "../../components/Banner"
import { DownloadLink } from "../../components/Button"
import { DetailList } from "../../components/DetailList"
import { EventTimeline } from "../../components/EventTimeline"
import { Page, Section } from "../../components/Page"
import { Panel } from "../../components/Panel"
import { QualityScore } from "../../components/QualityScore"
import { Columns } from "../../components/Stack"
import { Status } from "../../components/Status"
import { Timestamp } from "../../components/Timestamp"
import { formatQuantity, humanizeIdentifier } from "../../utils/format"

type Details = Record<string, ReactNode>

const SYSTEM_NAMES: Record<string, string> = { android: "Android", ios: "iOS" }

export function BundlePage(): ReactNode {
  const { bundleId = "" } = useParams()
  return (
    <Page
      title="Diagnostics bundle"
      description={`Bundle ID ${bundleId}`}
      parent={{ title: "Diagnostics", path: "/diagnostics" }}
    >
      <Bundle id={bundleId} />
    </Page>
  )
}

function Bundle({ id }: { id: string }): ReactNode {
  const { agentName, createdAt, note, content } = useApiData(diagnosticRoutes.getBundle, {
    params: { id },
  })
  const jsonUrl = `data:application/json,${encodeURIComponent(JSON.stringify(content, null, 2))}`

  return (
    <>
      <Section
        title={`From ${agentName}`}
        actions={
          <DownloadLink href={jsonUrl} download={`${id}.json`}>
            Download JSON
          </DownloadLink>
        }
      >
        <Banner tone="muted">
          {note || "Sent with no note."}{" "}
          <small>
            <Timestamp value={createdAt} />
          </small>
        </Banner>
        <Columns minWidthRem={26}>
          {Object.entries(describeBundle(content)).map(([title, details]) => (
            <Panel key={title} title={title}>
              <DetailList details={details} />
            </Panel>
          ))}
        </Columns>
      </Section>
      <Section title="Call events, newest first">
        <EventTimeline
          events={content.callEvents.toReversed()}
          renderSource={({ taskId, at }) => (
            <Link to={`/calls/${encodeURIComponent(taskId)}`}>
              call on <Timestamp value={at} pattern="d MMM" />
            </Link>
          )}
        />
      </Section>
    </>
  )
}

function describeBundle({ app, device, network, quality }: BundleContent): Record<string, Details> {
  const checklist = Object.entries(device.checklist).map(([item, state]): [string, ReactNode] => [
    humanizeIdentifier(item),
    <Status
      key={item}
      tone={state === "granted" ? "positive" : "warning"}
      label={humanizeIdentifier(state)}
    />,
  ])
  return {
    "Phone": {
      "Model": [device.manufacturer, device.model].join(" "),
      "System": [SYSTEM_NAMES[device.platform ?? ""], device.osVersion].join(" "),
      "App version": app.version,
      "Locale": app.locale,
    },
    "Network": {
      "Connection": network.connectionType && humanizeIdentifier(network.connectionType),
      "Server": describeReachability(network.isSocketConnected),
      "Media server": describeReachability(network.isMediaServerReachable),
      "Round trip": network.roundTripMs === null ? null : `${Math.round(network.roundTripMs)} ms`,
    },
    "Checklist": Object.fromEntries(checklist),
    "Quality (MOS)": {
      "Current call": <QualityScore mos={quality.currentCallMos} />,
      "Last call": <QualityScore mos={quality.lastCall?.mos ?? null} />,
      [`Average of ${formatQuantity(quality.callCount, "call")}`]: (
        <QualityScore mos={quality.averageMos} />
      ),
    },
  }
}

function describeReachability(isReachable: boolean | null): ReactNode {
  if (isReachable === null) return "Not measured"
  return isReachable ? (
    <Status tone="positive" label="Reachable" />
  ) : (
    <Status tone="danger" label="Unreachable" />
  )
}
