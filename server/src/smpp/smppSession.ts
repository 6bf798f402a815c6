import type { Socket } from "node:net"

import type { Pdu, PduFields } from "smpp"

import { smpp } from "./smppLibrary"

const RESPONSE_TIMEOUT_MS = 30_000
const COMMANDS_WITHOUT_RESPONSE = ["alert_notification", "outbind"]

export interface SmppSession {
  /** Aborts when the connection ends. Its `reason` is an `Error` that says why. */
  closeSignal: AbortSignal
  /** Rejects if the connection ends first. A request that times out ends the connection. */
  sendRequest: (command: string, fields?: PduFields) => Promise<Pdu>
  sendResponse: (request: Pdu, fields?: PduFields) => void
  destroy: (reason: Error) => void
}

/** Either end of a connection. It answers enquire_link, unbind and unsupported commands itself. */
export function createSmppSession(
  socket: Socket,
  requestHandlers: Record<string, (request: Pdu) => void>,
): SmppSession {
  const librarySession = new smpp.Session({ socket })
  const closeController = new AbortController()
  const pendingRejections = new Set<(reason: Error) => void>()

  function destroy(reason: Error): void {
    closeController.abort(reason)
    for (const reject of pendingRejections) reject(reason)
    socket.destroy()
  }

  function sendResponse(request: Pdu, fields?: PduFields): void {
    librarySession.send(request.response(fields))
  }

  function sendRequest(command: string, fields: PduFields = {}): Promise<Pdu> {
    return new Promise((resolve, reject) => {
      closeController.signal.throwIfAborted()
      const timeout = setTimeout(
        () =>
          destroy(new Error(`No response to ${command} within ${RESPONSE_TIMEOUT_MS / 1000} s`)),
        RESPONSE_TIMEOUT_MS,
      ).unref()
      pendingRejections.add(reject)
      librarySession.send(new smpp.PDU(command, fields), (response) => {
        clearTimeout(timeout)
        pendingRejections.delete(reject)
        resolve(response)
      })
    })
  }

  function dispatchRequest(pdu: Pdu): void {
    if (pdu.isResponse() || COMMANDS_WITHOUT_RESPONSE.includes(pdu.command)) return
    const handleRequest = requestHandlers[pdu.command]
    if (handleRequest) return handleRequest(pdu)

    const isSupported = pdu.command === "enquire_link" || pdu.command === "unbind"
    sendResponse(pdu, isSupported ? {} : { command_status: smpp.errors.ESME_RINVCMDID })
    if (pdu.command === "unbind")
      socket.end(() => destroy(new Error("The provider ended the bind")))
  }

  socket.setNoDelay()
  librarySession.on("pdu", dispatchRequest)
  librarySession.on("error", destroy)
  librarySession.on("close", () => destroy(new Error("The provider closed the connection")))
  return { closeSignal: closeController.signal, sendRequest, sendResponse, destroy }
}
