import type { CallOffer } from "@jackfield/protocol/calls"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import MicOff from "lucide-react-native/icons/mic-off"
import Pause from "lucide-react-native/icons/pause"
import Phone from "lucide-react-native/icons/phone"
import type { ComponentProps, ReactNode } from "react"

import { setSwitches, type SystemCall } from "../system/phoneStore"
import type { SimulatedPhone } from "../system/simulatedPhone"
import { AppIcon } from "./AppIcon"

interface CallScreenProps {
  phone: SimulatedPhone
  call: SystemCall
}

export function CallScreen({ phone, call }: CallScreenProps): ReactNode {
  const { answerCall, rejectOrHangUpCall } = phone.callButtons
  const isRinging = call.phase === "ringing"
  const heading = isRinging ? "Incoming call" : "Ongoing call"

  return (
    <section className="screen call" role="dialog" aria-label={heading}>
      <p className="source">
        <AppIcon size={22} /> Jackfield · {heading}
      </p>
      <h1>{call.title}</h1>
      {call.offer && <OfferDetails offer={call.offer} />}
      <footer>
        {!isRinging && <OngoingControls phone={phone} call={call} />}
        <div className="buttons">
          <RoundButton
            className="reject"
            label={isRinging ? "Decline" : "End call"}
            onClick={() => rejectOrHangUpCall(call)}
          >
            <Phone size={30} fill="currentColor" strokeWidth={0} />
          </RoundButton>
          {isRinging && (
            <RoundButton className="answer" label="Answer" onClick={() => answerCall(call)}>
              <Phone size={30} fill="currentColor" strokeWidth={0} />
            </RoundButton>
          )}
        </div>
      </footer>
    </section>
  )
}

function OfferDetails({ offer }: { offer: CallOffer }): ReactNode {
  const rows = [
    ["Called", `${offer.numberLabel}\n${formatPhoneNumber(offer.numberE164)}`],
    ["Queue", offer.queueName],
    [offer.kind === "conference" ? "Invited by" : "Transfer from", offer.senderName],
  ].filter(([, value]) => value)

  return (
    <>
      {offer.customerName && offer.customerE164 && <p>{formatPhoneNumber(offer.customerE164)}</p>}
      <dl>
        {rows.map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </>
  )
}

function OngoingControls({ phone, call }: CallScreenProps): ReactNode {
  const { toggleMute, toggleHold } = phone.callButtons
  return (
    <div className="buttons">
      <RoundButton label="Mute" aria-pressed={call.muted} onClick={() => toggleMute(call)}>
        <MicOff size={26} />
      </RoundButton>
      <RoundButton label="Hold" aria-pressed={call.held} onClick={() => toggleHold(call)}>
        <Pause size={26} />
      </RoundButton>
      <RoundButton
        label="Open app"
        onClick={() => setSwitches(phone.store, { isLocked: false, appState: "foreground" })}
      >
        <AppIcon size={36} />
      </RoundButton>
    </div>
  )
}

function RoundButton({
  label,
  children,
  ...buttonProps
}: ComponentProps<"button"> & { label: string }): ReactNode {
  return (
    <button {...buttonProps}>
      <span>{children}</span>
      {label}
    </button>
  )
}
