import { useQuery } from "@tanstack/react-query"
import type { ReactNode } from "react"

import { Banner } from "../../../console/src/components/Banner"
import { Panel } from "../../../console/src/components/Panel"
import { Stack } from "../../../console/src/components/Stack"
import type { PeerActivity, WorkbenchConfig } from "../workbench.types"
import { CustomerPhone } from "./CustomerPhone"
import { PhoneControls } from "./PhoneControls"
import { useAgentPhone } from "./useAgentPhone"
import { fetchActivity } from "./workbenchApi"

const POLL_INTERVAL_MS = 300

export function Workbench({ config }: { config: WorkbenchConfig }): ReactNode {
  const { frameRef, status, setSwitches } = useAgentPhone()
  const { data: activity, isError } = useQuery({
    queryKey: ["activity"],
    queryFn: fetchActivity,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  })

  return (
    <main className="workbench">
      <Stack>
        <header>
          <h1>Jackfield workbench</h1>
          <small>
            Sign in on the phone, then call it as a customer. Wear headphones: both ends use your
            microphone.
          </small>
        </header>
        <Panel
          title="Logins"
          aside={
            <a href={config.consoleUrl} target="_blank" rel="noreferrer">
              Open the console
            </a>
          }
        >
          <LoginList logins={config.logins} />
        </Panel>
        <Panel title="Agent's phone">
          {status ? (
            <PhoneControls switches={status.switches} onChange={setSwitches} />
          ) : (
            <small>Starting…</small>
          )}
        </Panel>
      </Stack>
      <iframe
        ref={frameRef}
        title="Agent's phone"
        src={config.phoneUrl}
        allow="microphone; autoplay; clipboard-write"
      />
      <Stack>
        {isError && (
          <Banner tone="danger">The dev server has stopped. Run npm run dev, then reload.</Banner>
        )}
        {activity && <CustomerPhone config={config} activity={activity} />}
        <Panel title="Mail">
          <MailList mails={activity?.mails ?? []} />
        </Panel>
      </Stack>
    </main>
  )
}

function LoginList({ logins }: Pick<WorkbenchConfig, "logins">): ReactNode {
  return (
    <ul className="logins">
      {logins.map(({ email, password, role, status }) => (
        <li key={email}>
          <code>{email}</code>
          <span className="overline">{status === "active" ? role : status}</span>
          <code className="muted">{password}</code>
        </li>
      ))}
    </ul>
  )
}

function MailList({ mails }: Pick<PeerActivity, "mails">): ReactNode {
  if (mails.length === 0) return <small>Invitations and password resets arrive here.</small>
  const entries = mails.map(({ to, subject, text }, index) => (
    <details key={index} open={index === mails.length - 1}>
      <summary>
        {subject} <small>{to}</small>
      </summary>
      <p className="message">{text}</p>
    </details>
  ))
  return <Stack>{entries.reverse()}</Stack>
}
