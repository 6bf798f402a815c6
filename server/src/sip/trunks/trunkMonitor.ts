import PQueue from "p-queue"

import { runInBackground } from "../../observability/backgroundTask"
import type { Trunk, TrunkMonitor, TrunkStatus } from "../sip.types"
import type { SipContext } from "../sipContext.types"
import { createTaskGroup } from "../taskGroup"
import { createRegistration } from "./registration"
import { probeTrunk } from "./trunkProbe"

/** Short enough to keep a NAT mapping and an idle connection open. */
const PROBE_INTERVAL_MS = 25_000

export function startTrunkMonitor(
  context: SipContext,
  trunk: Trunk,
  onStatusChange: (status: TrunkStatus) => unknown,
): TrunkMonitor {
  const { logger } = context
  const registration = createRegistration(context, trunk)
  const registrationQueue = new PQueue({ concurrency: 1 })
  let lastStatus: TrunkStatus | null = null
  let probeTimer: NodeJS.Timeout | undefined
  let registrationTimer: NodeJS.Timeout | undefined
  let isStopped = false

  function reportStatus(status: TrunkStatus): void {
    if (isStopped || (lastStatus !== null && status.reason === lastStatus.reason)) return
    lastStatus = status
    runInBackground(logger, "Reporting a trunk's status", () => onStatusChange(status))
  }

  async function refreshRegistration(): Promise<void> {
    const { status, nextDelaySec } = await registration.register()
    reportStatus(status)
    clearTimeout(registrationTimer)
    if (!isStopped) registrationTimer = setTimeout(startRegistration, nextDelaySec * 1000)
  }

  function startRegistration(): void {
    if (registrationQueue.pending > 0) return
    runInBackground(logger, "Registering", () => registrationQueue.add(refreshRegistration))
  }

  function startProbe(): void {
    probeTimer = setTimeout(startProbe, PROBE_INTERVAL_MS)
    runInBackground(logger, "Probing a trunk", async () => {
      const status = await probeTrunk(context, trunk)
      if (!trunk.registrationEnabled) return reportStatus(status)
      // Some registrars ignore OPTIONS, so only a REGISTER can confirm that the trunk is down.
      const seemsLost = status.status === "down" && lastStatus?.status === "up"
      if (!isStopped && (seemsLost || registration.hasLostFlow())) startRegistration()
    })
  }

  if (trunk.registrationEnabled) {
    startRegistration()
    probeTimer = setTimeout(startProbe, PROBE_INTERVAL_MS)
  } else startProbe()

  return {
    async stop() {
      if (isStopped) return
      isStopped = true
      clearTimeout(probeTimer)
      clearTimeout(registrationTimer)
      const tasks = createTaskGroup(logger)
      tasks.runTask("Unregistering", () => registrationQueue.add(registration.unregister))
      await tasks.waitUntilIdle()
    },
  }
}
