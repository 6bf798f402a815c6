import type { ReactNode } from "react"
import { useStore } from "zustand"

import type { SimulatedPhone } from "../system/simulatedPhone"
import { AppIcon } from "./AppIcon"

export function Notifications({ phone }: { phone: SimulatedPhone }): ReactNode {
  const notifications = useStore(phone.store, (state) => state.notifications)

  return notifications.map(({ conversationId, senderName }) => (
    <button
      key={conversationId}
      className="notification"
      aria-label="Message notification"
      onClick={() => phone.openNotification(conversationId)}
    >
      <AppIcon size={36} />
      <span>
        <strong>{senderName}</strong>
        New message
      </span>
    </button>
  ))
}
