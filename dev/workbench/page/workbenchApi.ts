import type {
  CustomerCommand,
  CustomerCommandResult,
  PeerActivity,
  WorkbenchConfig,
} from "../workbench.types"

async function fetchJson<Body>(path: string, init?: RequestInit): Promise<Body> {
  const response = await fetch(path, init)
  if (!response.ok) throw new Error(await response.text())
  return (await response.json()) as Body
}

export function fetchConfig(): Promise<WorkbenchConfig> {
  return fetchJson("/config")
}

export function fetchActivity(): Promise<PeerActivity> {
  return fetchJson("/activity")
}

export function sendCommand(command: CustomerCommand): Promise<CustomerCommandResult> {
  return fetchJson("/commands", {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(command),
  })
}
