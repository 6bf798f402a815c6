import { EventEmitter, once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"

import type { PduFields } from "smpp"

import { getStatusName, smpp } from "../../../server/src/smpp/smppLibrary"
import type { SmppSession } from "../../../server/src/smpp/smppSession"

const REDELIVERY_DELAY_MS = 200

export interface SmsAccountOptions {
  systemId: string
  password: string
  /** The E.164 numbers whose texts go to this account. */
  numbers: string[]
}

export interface CarrierAccount extends SmsAccountOptions {
  boundSessions: ReadonlySet<SmppSession>
  addBoundSession: (session: SmppSession) => void
  /** Like a real provider, waits for a bind and repeats the PDU until it is acknowledged. */
  deliverPdu: (fields: PduFields) => Promise<{ attemptCount: number }>
}

export function createCarrierAccount(options: SmsAccountOptions): CarrierAccount {
  const boundSessions = new Set<SmppSession>()
  const events = new EventEmitter().setMaxListeners(0)

  async function waitForSession(): Promise<SmppSession> {
    const [session] = boundSessions
    return session ?? once(events, "bind").then(waitForSession)
  }

  return {
    ...options,
    boundSessions,
    addBoundSession(session) {
      boundSessions.add(session)
      session.closeSignal.addEventListener("abort", () => boundSessions.delete(session))
      events.emit("bind")
    },
    async deliverPdu(fields) {
      const { ESME_ROK, ESME_RX_T_APPN } = smpp.errors
      for (let attemptCount = 1; ; attemptCount++) {
        const session = await waitForSession()
        const status = await session.sendRequest("deliver_sm", fields).then(
          (response) => response.command_status,
          () => ESME_RX_T_APPN,
        )
        if (status === ESME_ROK) return { attemptCount }
        if (status !== ESME_RX_T_APPN)
          throw new Error(`The server refused the text with ${getStatusName(status)}`)
        await sleep(REDELIVERY_DELAY_MS)
      }
    },
  }
}
