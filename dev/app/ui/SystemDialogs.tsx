import type { ReactNode } from "react"
import { useStore } from "zustand"

import type { RequirementId, RequirementStatus } from "@/services/device/device.types"

import { listRequirements, type PhoneStore, setSwitches } from "../system/phoneStore"
import { AppIcon } from "./AppIcon"

const REQUIREMENT_LABELS: Record<RequirementId, string> = {
  microphone: "Microphone",
  notifications: "Notifications",
  phoneAccount: "Calling account",
  fullScreenRinging: "Full-screen alerts",
  batteryExemption: "Unrestricted battery",
}

export function SettingsPage({ store }: { store: PhoneStore }): ReactNode {
  const switches = useStore(store, (state) => state.switches)

  return (
    <section className="screen settings" role="dialog" aria-label="System settings">
      <AppIcon size={64} />
      <h1>Jackfield</h1>
      <p>System settings</p>
      <div className="panel">
        {listRequirements(switches).map((id) => (
          <label key={id}>
            {REQUIREMENT_LABELS[id]}
            <input
              type="checkbox"
              role="switch"
              checked={switches[id] === "granted"}
              onChange={({ target }) =>
                setSwitches(store, { [id]: target.checked ? "granted" : "denied" })
              }
            />
          </label>
        ))}
      </div>
      <footer>
        <button className="pill" onClick={() => store.setState({ isSettingsOpen: false })}>
          Back to Jackfield
        </button>
      </footer>
    </section>
  )
}

export function PermissionPrompt(props: {
  store: PhoneStore
  requirementId: RequirementId
}): ReactNode {
  const { store, requirementId } = props

  function closePrompt(status: RequirementStatus): void {
    setSwitches(store, { [requirementId]: status })
    store.setState({ promptedRequirement: null })
  }

  return (
    <Alert
      title={REQUIREMENT_LABELS[requirementId]}
      text="Jackfield is asking for this permission."
    >
      <button onClick={() => closePrompt("granted")}>Allow</button>
      <button onClick={() => closePrompt("denied")}>Deny</button>
    </Alert>
  )
}

export function SystemSheet(props: { store: PhoneStore; title: string; text: string }): ReactNode {
  return (
    <Alert title={props.title} text={props.text}>
      <button onClick={() => props.store.setState({ systemSheet: null })}>Dismiss</button>
    </Alert>
  )
}

function Alert(props: { title: string; text: string; children: ReactNode }): ReactNode {
  return (
    <div className="scrim">
      <section className="alert" role="alertdialog" aria-label={props.title}>
        <h2>{props.title}</h2>
        <p>{props.text}</p>
        {props.children}
      </section>
    </div>
  )
}
