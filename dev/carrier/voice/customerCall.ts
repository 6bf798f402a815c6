import { randomUUID } from "node:crypto"

import type { MediaPool } from "../../../server/src/media/media.types"
import type { IncomingCall, SipCall, SipMedia } from "../../../server/src/sip/sip.types"
import { createCustomerAudio } from "./customerAudio"
import type { CustomerCall, CustomerCallStatus } from "./voiceCarrier.types"

type Signalling = SipCall & Partial<Pick<CustomerCall, "answer" | "reject">>

export interface CustomerCallOptions
  extends Pick<CustomerCallStatus, "direction" | "from" | "to">, Pick<IncomingCall, "offer"> {
  /** Runs once the call's audio is ready. */
  startSignalling: (
    media: SipMedia,
    setState: (state: CustomerCallStatus["state"]) => void,
  ) => Signalling
}

export async function startCustomerCall(
  mediaPool: MediaPool,
  { offer, startSignalling, ...parties }: CustomerCallOptions,
  onChange: (call: CustomerCall) => void,
): Promise<CustomerCall> {
  let status: CustomerCallStatus = {
    ...parties,
    id: randomUUID(),
    state: parties.direction === "incoming" ? "ringing" : "dialling",
    endCause: null,
    receivedDigits: "",
  }
  let signalling: Signalling | null = null

  function updateStatus(changes: Partial<CustomerCallStatus>): void {
    if (status.state === "ended") return
    status = { ...status, ...changes }
    onChange(call)
  }

  const audio = createCustomerAudio(mediaPool, {
    onDtmf: (digit) => updateStatus({ receivedDigits: status.receivedDigits + digit }),
    onFailure: () => signalling?.hangUp(),
  })
  const call: CustomerCall = {
    getStatus: () => status,
    connectBrowser: audio.connectBrowser,
    answer: () => signalling?.answer?.(),
    reject: (reason) => signalling?.reject?.(reason),
    hangUp: () => signalling?.hangUp(),
  }

  try {
    const media = await audio.createSipMedia(offer)
    signalling = startSignalling(media, (state) => updateStatus({ state }))
  } catch (error) {
    await audio.close()
    throw error
  }
  onChange(call)
  void signalling.ended.then(({ cause }) => {
    updateStatus({ state: "ended", endCause: cause })
    return audio.close()
  })
  return call
}
