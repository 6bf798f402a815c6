import { type LiveStatus, reportRoutes } from "@jackfield/protocol/admin/reports"
import { agentPresenceSchema } from "@jackfield/protocol/calls"
import type { ReactNode } from "react"

import { useLiveApiData } from "../../api/useApiData"
import { Section } from "../../components/Page"
import { Panel } from "../../components/Panel"
import { Status } from "../../components/Status"
import { PRESENCE_STATUSES } from "../../components/statuses"
import { formatCaller, formatDuration, formatQuantity } from "../../utils/format"
import styles from "./LiveSection.module.css"

const POLL_INTERVAL_MS = 1000

export function LiveSection(): ReactNode {
  const { waitingCalls, agents } = useLiveApiData(reportRoutes.getLiveStatus, POLL_INTERVAL_MS)
  return (
    <Section title="Right now">
      <div className={styles.panels}>
        <WaitingPanel waitingCalls={waitingCalls} />
        <AgentPanel agents={agents} />
      </div>
    </Section>
  )
}

function WaitingPanel({ waitingCalls }: Pick<LiveStatus, "waitingCalls">): ReactNode {
  if (waitingCalls.length === 0) {
    return (
      <Panel title="Waiting">
        <small className={styles.emptyMessage}>Nobody is waiting</small>
      </Panel>
    )
  }
  return (
    <Panel
      title="Waiting"
      aside={<Status tone="warning" label={formatQuantity(waitingCalls.length, "caller")} />}
    >
      <ol className={styles.callers} aria-label="Waiting callers" tabIndex={0}>
        {waitingCalls.map((call) => (
          <li key={call.taskId}>
            <p className="truncated-lines">
              <strong>{formatCaller(call)}</strong>{" "}
              <small>{call.queueName ?? call.numberLabel}</small>
            </p>
            <b className="nowrap">{formatDuration(call.waitSec)}</b>
          </li>
        ))}
      </ol>
    </Panel>
  )
}

/** Each agent is a socket on a switchboard, plugged while they are on a call. */
function AgentPanel({ agents }: Pick<LiveStatus, "agents">): ReactNode {
  const legend = agentPresenceSchema.options.map((presence) => {
    const { tone, label } = PRESENCE_STATUSES[presence]
    const count = agents.filter((agent) => agent.presence === presence).length
    return <Status key={presence} tone={tone} label={`${count} ${label.toLowerCase()}`} />
  })
  return (
    <Panel title="Agents" aside={legend}>
      <ul className={styles.sockets} aria-label="Agents by presence" tabIndex={0}>
        {agents.map(({ id, displayName, presence }) => (
          <li key={id} data-presence={presence} data-tone={PRESENCE_STATUSES[presence].tone}>
            <p className="truncated-lines" title={displayName}>
              <strong>{displayName}</strong> <small>{PRESENCE_STATUSES[presence].label}</small>
            </p>
          </li>
        ))}
      </ul>
    </Panel>
  )
}
