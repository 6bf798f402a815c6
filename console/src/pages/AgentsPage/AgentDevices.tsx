import type { AgentDevice, ManagedAgent } from "@jackfield/protocol/admin/agents"
import type { RingTestFailure } from "@jackfield/protocol/devices"
import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict"
import type { ReactNode } from "react"

import { Stack } from "../../components/Stack"
import { Status } from "../../components/Status"
import type { Tone } from "../../theme/tone"
import { NO_VALUE } from "../../utils/format"

const PLATFORM_LABELS = { android: "Android phone", ios: "iPhone" }

const FAILURE_LABELS: Record<RingTestFailure, string> = {
  host_not_allowed: "its push service is not allowed",
  relay_not_configured: "the server has no iPhone relay",
  service_unreachable: "push service unreachable",
  service_refused: "refused by the push service",
  registration_expired: "the agent must reopen the app",
  not_registered: "the phone was not registered",
  not_delivered: "the push never arrived",
  ringing_blocked: "the phone blocked the ring",
}

export function AgentDevices({ agent }: { agent: ManagedAgent }): ReactNode {
  if (agent.devices.length === 0) {
    const isSignedIn = agent.presence !== null && agent.presence !== "signed_out"
    return <small>{isSignedIn ? "None. Rings only in an open app" : NO_VALUE}</small>
  }
  return (
    <Stack>
      {agent.devices.map((device) => {
        const { tone, message } = describePush(device)
        const name = device.model || PLATFORM_LABELS[device.platform]
        return (
          <div key={device.id}>
            <Status tone={tone} label={name} />{" "}
            <small>
              {message} · v{device.appVersion}
            </small>
          </div>
        )
      })}
    </Stack>
  )
}

function describePush(device: AgentDevice): { tone: Tone; message: string } {
  const { lastPushAt, lastPushFailure, lastRingTest } = device
  if (lastPushFailure) {
    return { tone: "danger", message: `Push fails: ${FAILURE_LABELS[lastPushFailure]}` }
  }
  if (lastRingTest?.failure) {
    return { tone: "warning", message: `Last ring test: ${FAILURE_LABELS[lastRingTest.failure]}` }
  }
  if (!lastPushAt) return { tone: "neutral", message: "Registered, no push sent yet" }

  const testResult = lastRingTest?.status === "rang" ? ", ring test passed" : ""
  return {
    tone: "positive",
    message: `Push accepted ${formatDistanceToNowStrict(lastPushAt)} ago${testResult}`,
  }
}
