import type { Logger } from "pino"

import { startMediaPool } from "../../../server/src/media/mediaPool"
import { isLoopbackHost } from "../../../server/src/security/networkAddresses"
import type { IncomingCall } from "../../../server/src/sip/sip.types"
import { startSipEndpoint } from "../../../server/src/sip/sipEndpoint"
import { type CustomerCallOptions, startCustomerCall } from "./customerCall"
import type { CustomerCall, CustomerCallStatus, VoiceCarrier } from "./voiceCarrier.types"

const HOST = "127.0.0.1"

interface VoiceCarrierOptions {
  logger: Logger
  /** A function, because the server starts after the carrier that its trunks name. */
  getServerSipPort: () => number
}

/** A telephone carrier on loopback, with a customer behind every number. */
export async function startVoiceCarrier({
  logger,
  getServerSipPort,
}: VoiceCarrierOptions): Promise<VoiceCarrier> {
  const liveCalls = new Map<string, CustomerCall>()
  const listeners: ((status: CustomerCallStatus) => void)[] = []

  function publishCall(call: CustomerCall): void {
    const status = call.getStatus()
    if (status.state === "ended") liveCalls.delete(status.id)
    else liveCalls.set(status.id, call)
    for (const listener of listeners) listener(status)
  }

  const mediaPool = await startMediaPool({
    logger,
    processCount: 1,
    host: HOST,
    allowedPrivateNetworks: [HOST],
    mediaTimeoutMs: 10_000,
  })
  const endpoint = await startSipEndpoint({
    logger,
    host: HOST,
    port: 0,
    isPermittedDestination: isLoopbackHost,
    async onIncomingCall(sipCall) {
      await startCustomerCall(mediaPool, describeIncomingCall(sipCall), publishCall)
    },
  })

  function describeOutgoingCall(from: string | null, to: string): CustomerCallOptions {
    return {
      direction: "outgoing",
      from,
      to,
      offer: null,
      startSignalling: (media, setState) =>
        endpoint.placeCall({
          trunk: { host: HOST, port: getServerSipPort(), transport: "udp" },
          callingUser: from,
          calledUser: to,
          media,
          onRinging: () => setState("ringing"),
          onAnswered: () => setState("connected"),
        }),
    }
  }

  return {
    port: endpoint.port,
    placeCall: ({ from, to }) =>
      startCustomerCall(mediaPool, describeOutgoingCall(from, to), publishCall),
    liveCalls,
    onCallChange: (listener) => listeners.push(listener),
    async stop() {
      await endpoint.close()
      await mediaPool.close()
    },
  }
}

function describeIncomingCall(sipCall: IncomingCall): CustomerCallOptions {
  return {
    direction: "incoming",
    from: sipCall.callingUser,
    to: sipCall.calledUsers[0] ?? "",
    offer: sipCall.offer,
    startSignalling(media, setState) {
      sipCall.ring()
      return {
        ...sipCall,
        answer() {
          sipCall.answer(media)
          setState("connected")
        },
      }
    },
  }
}
