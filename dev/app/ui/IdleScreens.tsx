import Lock from "lucide-react-native/icons/lock"
import { type ReactNode, useEffect, useState } from "react"

import { setSwitches } from "../system/phoneStore"
import type { SimulatedPhone } from "../system/simulatedPhone"
import { AppIcon } from "./AppIcon"
import { Notifications } from "./Notifications"

export function LockScreen({ phone }: { phone: SimulatedPhone }): ReactNode {
  return (
    <section className="screen" aria-label="Lock screen">
      <Lock size={20} />
      <Clock />
      <Notifications phone={phone} />
      <footer>
        <button className="pill" onClick={() => setSwitches(phone.store, { isLocked: false })}>
          Unlock
        </button>
      </footer>
    </section>
  )
}

export function HomeScreen({ phone }: { phone: SimulatedPhone }): ReactNode {
  return (
    <section className="screen" aria-label="Home screen">
      <Clock />
      <Notifications phone={phone} />
      <footer>
        <div className="buttons">
          <button onClick={() => setSwitches(phone.store, { appState: "foreground" })}>
            <AppIcon size={64} />
            Jackfield
          </button>
        </div>
      </footer>
    </section>
  )
}

function Clock(): ReactNode {
  const [now, setNow] = useState(() => new Date())

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 1000)
    return () => clearInterval(timer)
  }, [])

  return (
    <header className="clock">
      <p>{now.toLocaleDateString("en-GB", { weekday: "long", day: "numeric", month: "long" })}</p>
      <time>{now.toLocaleTimeString("en-GB", { timeStyle: "short" })}</time>
    </header>
  )
}
