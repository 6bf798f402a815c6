import type { SmsCarrier } from "../carrier/sms/smsCarrier"
import type {
  CustomerCall,
  CustomerCallStatus,
  VoiceCarrier,
} from "../carrier/voice/voiceCarrier.types"
import type { MailCatcher } from "../mail/mailCatcher"
import type { CustomerCommand, CustomerCommandResult, PeerActivity } from "./workbench.types"

export interface SimulatedPeers {
  voiceCarrier: VoiceCarrier
  smsCarrier: SmsCarrier
  mailCatcher: MailCatcher
}

export interface CustomerSimulator {
  getActivity: () => PeerActivity
  runCommand: (command: CustomerCommand) => Promise<CustomerCommandResult>
}

/** Acts on the dev carrier for the workbench's customer phone. */
export function createCustomerSimulator({
  voiceCarrier,
  smsCarrier,
  mailCatcher,
}: SimulatedPeers): CustomerSimulator {
  const callsById = new Map<string, CustomerCallStatus>()
  const texts: PeerActivity["texts"] = []
  const rejectedNumbers = new Set<string>()
  voiceCarrier.onCallChange((status) => callsById.set(status.id, status))
  smsCarrier.onText((text) => texts.push({ ...text, isFromCustomer: false }))

  function requireCall(callId: string): CustomerCall {
    const call = voiceCarrier.liveCalls.get(callId)
    if (!call) throw new Error("The call has already ended")
    return call
  }

  async function runCommand(command: CustomerCommand): Promise<CustomerCommandResult> {
    switch (command.type) {
      case "placeCall": {
        const call = await voiceCarrier.placeCall({ from: command.from, to: command.to })
        return {
          callId: call.getStatus().id,
          sdpAnswer: await call.connectBrowser(command.sdpOffer),
        }
      }
      case "answerCall": {
        const sdpAnswer = await requireCall(command.callId).connectBrowser(command.sdpOffer)
        requireCall(command.callId).answer()
        return { callId: command.callId, sdpAnswer }
      }
      case "rejectCall":
        requireCall(command.callId).reject("busy")
        return {}
      case "hangUp":
        requireCall(command.callId).hangUp()
        return {}
      case "sendText":
        await smsCarrier.sendText(command.text)
        texts.push({ ...command.text, isFromCustomer: true })
        return {}
      case "setTextRejection":
        smsCarrier.setOutcome(command.customerE164, command.isRejected ? "reject" : "deliver")
        if (command.isRejected) rejectedNumbers.add(command.customerE164)
        else rejectedNumbers.delete(command.customerE164)
        return {}
    }
  }

  return {
    runCommand,
    getActivity: () => ({
      calls: [...callsById.values()],
      texts,
      mails: mailCatcher.receivedMails,
      rejectedNumbers: [...rejectedNumbers],
    }),
  }
}
