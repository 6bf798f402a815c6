import { type RefObject, useEffect, useRef, useState } from "react"

import type {
  PhoneControlMessage,
  PhoneStatus,
  PhoneStatusMessage,
  PhoneSwitches,
} from "../../app/phoneControl.types"

interface AgentPhone {
  frameRef: RefObject<HTMLIFrameElement | null>
  /** Null until the framed phone has loaded. */
  status: PhoneStatus | null
  setSwitches: (switches: Partial<PhoneSwitches>) => void
}

export function useAgentPhone(): AgentPhone {
  const frameRef = useRef<HTMLIFrameElement>(null)
  const [status, setStatus] = useState<PhoneStatus | null>(null)

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<PhoneStatusMessage>): void {
      if (source === frameRef.current?.contentWindow && data.type === "phone.status")
        setStatus(data.status)
    }
    window.addEventListener("message", handleMessage)
    return () => window.removeEventListener("message", handleMessage)
  }, [])

  function setSwitches(switches: Partial<PhoneSwitches>): void {
    const message: PhoneControlMessage = { type: "phone.control", switches }
    frameRef.current?.contentWindow?.postMessage(message, "*")
    setStatus(
      (current) => current && { ...current, switches: { ...current.switches, ...switches } },
    )
  }

  return { frameRef, status, setSwitches }
}
