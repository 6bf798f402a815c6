import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { type ReactNode, useEffect, useState } from "react"

import { Button } from "../../../console/src/components/Button"
import { Row } from "../../../console/src/components/Stack"
import { Status } from "../../../console/src/components/Status"
import { humanizeIdentifier } from "../../../console/src/utils/format"
import type { CustomerCallStatus } from "../../carrier/voice/voiceCarrier.types"
import type { CustomerAudio } from "./customerAudio"
import { sendCommand } from "./workbenchApi"

const METER_INTERVAL_MS = 100
const TONE_BY_STATE = {
  dialling: "warning",
  ringing: "warning",
  connected: "positive",
  ended: "muted",
} as const

interface CallCardProps {
  call: CustomerCallStatus
  /** An ended call stays on screen only until the next one starts. */
  isLatest: boolean
  audio: CustomerAudio | undefined
  onAnswer: () => void
}

export function CallCard({ call, isLatest, audio, onAnswer }: CallCardProps): ReactNode {
  const hasEnded = call.state === "ended"
  const canAnswer = call.direction === "incoming" && call.state === "ringing"
  useEffect(() => {
    if (hasEnded) audio?.close()
  }, [hasEnded, audio])

  if (hasEnded && !isLatest) return null
  return (
    <div className="call">
      <Status tone={TONE_BY_STATE[call.state]} label={humanizeIdentifier(call.state)} />
      <small>
        {call.from ? formatPhoneNumber(call.from) : "Withheld"} to {formatPhoneNumber(call.to)}
      </small>
      {call.endCause && <small>{humanizeIdentifier(call.endCause)}</small>}
      {call.receivedDigits && <small>Keys heard: {call.receivedDigits}</small>}
      {!hasEnded && audio && <LevelMeter audio={audio} />}
      {canAnswer && (
        <Row>
          <Button variant="primary" onClick={onAnswer}>
            Answer
          </Button>
          <Button onClick={() => void sendCommand({ type: "rejectCall", callId: call.id })}>
            Busy
          </Button>
        </Row>
      )}
      {!hasEnded && !canAnswer && (
        <Button
          variant="danger"
          onClick={() => void sendCommand({ type: "hangUp", callId: call.id })}
        >
          Hang up
        </Button>
      )}
    </div>
  )
}

function LevelMeter({ audio }: { audio: CustomerAudio }): ReactNode {
  const [level, setLevel] = useState(0)
  useEffect(() => {
    const timer = setInterval(() => setLevel(audio.getReceivedLevel()), METER_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [audio])
  return (
    <label>
      <small>What the customer hears</small>
      <meter value={level} />
    </label>
  )
}
