import { createHmac } from "node:crypto"

import type { IceServer } from "@jackfield/protocol/calls"

import { type PeriodicTask, startPeriodicTask } from "../../nodes/periodicTask"
import type { AgentSocket } from "../../realtime/socketHub.types"
import type { ServerContext } from "../../serverContext.types"
import type { Settings } from "../../settings/settings"

const CREDENTIAL_LIFETIME_SEC = 3600
const RENEWAL_INTERVAL_MS = 20 * 60 * 1000

/** Keeps every socket supplied with TURN credentials, so that answering needs no extra round trip. */
export function startIceServerRenewal({ sockets, settings, logger }: ServerContext): PeriodicTask {
  function sendIceServers(socket: AgentSocket): void {
    const iceServers = createIceServers(settings, socket.principal.agentId)
    socket.sendEvent({ type: "call.iceServers", payload: { iceServers } })
  }

  sockets.onAuthenticated(sendIceServers)
  return startPeriodicTask(logger, "Renewing TURN credentials", RENEWAL_INTERVAL_MS, () =>
    Promise.resolve(sockets.listAllSockets().forEach(sendIceServers)),
  )
}

/** The time-limited credentials of coturn's `use-auth-secret`. */
function createIceServers({ TURN_URLS, TURN_SECRET }: Settings, agentId: string): IceServer[] {
  if (TURN_URLS.length === 0 || TURN_SECRET === undefined) return []
  const username = `${Math.floor(Date.now() / 1000) + CREDENTIAL_LIFETIME_SEC}:${agentId}`
  const credential = createHmac("sha1", TURN_SECRET).update(username).digest("base64")
  return [{ urls: TURN_URLS, username, credential }]
}
