import { randomInt } from "node:crypto"

import type { Logger } from "pino"

import { createClientSocket, describeSocketError } from "../security/clientSocket"
import { createDeliveryQueue } from "./deliveryQueue"
import { buildSegmentPdus } from "./segmentPdu"
import { createSegmentSubmitter } from "./segmentSubmitter"
import type { DeliveryHandlers, SmppAccount, SubmitResult, TextMessage } from "./smpp.types"
import { getStatusName, smpp } from "./smppLibrary"
import { createSmppSession, type SmppSession } from "./smppSession"

const SMPP_VERSION = 0x34
const ENQUIRE_LINK_INTERVAL_MS = 30_000
const UNBIND_TIMEOUT_MS = 1000
const REFERENCE_COUNT = 256

/** One connection to a provider, as a transceiver. It does not reconnect. */
export interface SmppLink {
  closeSignal: AbortSignal
  /** Rejects, with a message fit for an administrator, if the connection or the bind fails. */
  bind: () => Promise<void>
  /** Yields the result of each segment in turn, and ends after the first failure. */
  submitMessage: (message: TextMessage) => AsyncGenerator<SubmitResult>
  close: () => Promise<void>
}

export function openSmppLink(
  account: SmppAccount,
  handlers: DeliveryHandlers,
  logger: Logger,
): SmppLink {
  const deliveries = createDeliveryQueue(
    handlers,
    (request, status) => session.sendResponse(request, { command_status: status }),
    logger,
  )
  const socket = createClientSocket(account)
  // Added before the session's own listener, because a session keeps its first reason for closing.
  socket.on("error", (cause) => {
    const reason = describeSocketError(socket, `${account.host}:${account.port}`, cause)
    session.destroy(new Error(reason, { cause }))
  })
  const session = createSmppSession(socket, {
    deliver_sm: deliveries.addDelivery,
    data_sm: deliveries.addDelivery,
  })
  session.closeSignal.addEventListener("abort", () => void deliveries.stop())
  startKeepAlive(session)

  const submitSegment = createSegmentSubmitter(session, account.maxSegmentsPerSecond, logger)
  let reference = randomInt(REFERENCE_COUNT)

  return {
    closeSignal: session.closeSignal,
    bind: () => bindTransceiver(session, account),
    async *submitMessage(message) {
      reference = (reference + 1) % REFERENCE_COUNT
      for (const fields of buildSegmentPdus(message, reference)) {
        const result = await submitSegment(fields)
        yield result
        if (!result.isAccepted) return
      }
    },
    async close() {
      await deliveries.stop()
      await unbindSession(session)
    },
  }
}

async function bindTransceiver(
  session: SmppSession,
  { systemId, password }: SmppAccount,
): Promise<void> {
  const { command_status: status } = await session.sendRequest("bind_transceiver", {
    system_id: systemId,
    password,
    interface_version: SMPP_VERSION,
  })
  if (status === smpp.errors.ESME_ROK) return
  throw new Error(
    `The provider refused the bind (${getStatusName(status)}). Check the system ID and password.`,
  )
}

function startKeepAlive(session: SmppSession): void {
  // An enquire_link that times out destroys the session, so its rejection needs no handling.
  const timer = setInterval(
    () => void session.sendRequest("enquire_link").catch(() => undefined),
    ENQUIRE_LINK_INTERVAL_MS,
  )
  session.closeSignal.addEventListener("abort", () => clearInterval(timer))
}

async function unbindSession(session: SmppSession): Promise<void> {
  const destroySession = (): void => session.destroy(new Error("The server ended the bind"))
  const timeout = setTimeout(destroySession, UNBIND_TIMEOUT_MS)
  await session.sendRequest("unbind").then(destroySession, destroySession)
  clearTimeout(timeout)
}
