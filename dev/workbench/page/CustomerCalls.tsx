import { useMutation } from "@tanstack/react-query"
import { Phone } from "lucide-react"
import { type ReactNode, useState } from "react"

import { Banner } from "../../../console/src/components/Banner"
import { Button } from "../../../console/src/components/Button"
import { Checkbox } from "../../../console/src/forms/controls"
import type { CustomerCallStatus } from "../../carrier/voice/voiceCarrier.types"
import type { CustomerCommand } from "../workbench.types"
import { CallCard } from "./CallCard"
import { connectCustomerAudio, type CustomerAudio } from "./customerAudio"
import { sendCommand } from "./workbenchApi"

interface CustomerCallsProps {
  from: string | null
  to: string
  calls: CustomerCallStatus[]
}

export function CustomerCalls({ from, to, calls }: CustomerCallsProps): ReactNode {
  const [playsTone, setPlaysTone] = useState(false)
  const [audios, setAudios] = useState<CustomerAudio[]>([])
  const connection = useMutation({
    mutationFn: (buildCommand: (sdpOffer: string) => CustomerCommand) =>
      connectCustomerAudio(playsTone ? "tone" : "microphone", (sdpOffer) =>
        sendCommand(buildCommand(sdpOffer)),
      ),
    onSuccess: (audio) => setAudios((current) => [...current, audio]),
  })

  return (
    <>
      <Checkbox
        label="Play a tone, not my microphone"
        checked={playsTone}
        onChange={({ target }) => setPlaysTone(target.checked)}
      />
      <Button
        variant="primary"
        icon={Phone}
        isBusy={connection.isPending}
        onClick={() => connection.mutate((sdpOffer) => ({ type: "placeCall", from, to, sdpOffer }))}
      >
        Call
      </Button>
      {connection.error && <Banner tone="danger">{connection.error.message}</Banner>}
      {calls.map((call) => (
        <CallCard
          key={call.id}
          call={call}
          isLatest={call === calls.at(-1)}
          audio={audios.find((audio) => audio.callId === call.id)}
          onAnswer={() =>
            connection.mutate((sdpOffer) => ({ type: "answerCall", callId: call.id, sdpOffer }))
          }
        />
      ))}
    </>
  )
}
