import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { useMutation } from "@tanstack/react-query"
import { type ReactNode, type SyntheticEvent, useState } from "react"

import { Banner } from "../../../console/src/components/Banner"
import { Button } from "../../../console/src/components/Button"
import { Stack } from "../../../console/src/components/Stack"
import { Checkbox, Input } from "../../../console/src/forms/controls"
import type { PeerActivity } from "../workbench.types"
import { sendCommand } from "./workbenchApi"

const VISIBLE_TEXT_COUNT = 6

export function CustomerTexts({
  from,
  to,
  activity,
}: {
  from: string
  to: string
  activity: PeerActivity
}): ReactNode {
  const [body, setBody] = useState("")
  const delivery = useMutation({ mutationFn: sendCommand, onSuccess: () => setBody("") })

  function submitText(event: SyntheticEvent): void {
    event.preventDefault()
    delivery.mutate({ type: "sendText", text: { from, to, body } })
  }

  return (
    <Stack>
      {activity.texts.slice(-VISIBLE_TEXT_COUNT).map((text, index) => (
        <p key={index} className="message" data-from-customer={text.isFromCustomer}>
          <small>To {formatPhoneNumber(text.to)}</small>
          {text.body}
        </p>
      ))}
      <form className="composer" onSubmit={submitText}>
        <Input
          required
          aria-label="Text message"
          placeholder="Text message"
          value={body}
          onChange={({ target }) => setBody(target.value)}
        />
        <Button type="submit" isBusy={delivery.isPending}>
          Send
        </Button>
      </form>
      {delivery.error && <Banner tone="danger">{delivery.error.message}</Banner>}
      <Checkbox
        key={from}
        label="Reject texts to this customer"
        defaultChecked={activity.rejectedNumbers.includes(from)}
        onChange={({ target }) =>
          void sendCommand({
            type: "setTextRejection",
            customerE164: from,
            isRejected: target.checked,
          })
        }
      />
    </Stack>
  )
}
