import type { SipCall, SipCallEnd, SipCallEndCause } from "../sip.types"

/** The one place where a call ends. Its dialogs, transactions and timers follow `signal`. */
export interface CallLifetime {
  call: SipCall
  signal: AbortSignal
  /** Calls after the first do nothing. */
  endCall: (cause: SipCallEndCause, detail?: string) => void
  /** `sendProbe` runs for each `call.probeDialog`. */
  addProbeHandler: (sendProbe: SipCall["probeDialog"]) => void
}

export function createCallLifetime(callId: string): CallLifetime {
  const abortController = new AbortController()
  const { signal } = abortController
  const probeHandlers: SipCall["probeDialog"][] = []
  const ended = new Promise<SipCallEnd>((resolve) =>
    signal.addEventListener("abort", () => resolve(signal.reason as SipCallEnd)),
  )

  function endCall(cause: SipCallEndCause, detail?: string): void {
    abortController.abort({ cause, detail } satisfies SipCallEnd)
  }

  return {
    call: {
      callId,
      ended,
      isEnded: () => signal.aborted,
      hangUp: () => endCall("local_hangup"),
      probeDialog: async () =>
        (await Promise.all(probeHandlers.map((sendProbe) => sendProbe()))).every(Boolean),
    },
    signal,
    endCall,
    addProbeHandler: (sendProbe) => probeHandlers.push(sendProbe),
  }
}
