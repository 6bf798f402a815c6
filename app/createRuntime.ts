import { createI18n } from "./i18n/createI18n"
import { startConnectivity } from "./models/connectivity/connectivity"
import type { Runtime } from "./models/runtime.types"
import type { RuntimeContext } from "./models/session/session.types"
import { startSessionModel } from "./models/session/sessionModel"
import { createToasts } from "./models/toasts/toasts"
import type { Adapters } from "./services/adapters.types"
import { createHttpClient } from "./services/api/httpClient"

export interface RuntimeOptions {
  /** With no trailing slash, such as "https://jackfield.example.com". */
  serverUrl: string
  adapters: Adapters
}

/** Starts the app's models. They need no screen, because a locked phone has none. */
export function createRuntime({ serverUrl, adapters }: RuntimeOptions): Runtime {
  const controller = new AbortController()
  const i18n = createI18n()
  const connectivity = startConnectivity(serverUrl, adapters.device, controller.signal)
  const context: RuntimeContext = {
    serverUrl,
    adapters,
    connectivity,
    http: createHttpClient(serverUrl, connectivity),
    toasts: createToasts(),
    t: i18n.t,
  }
  return {
    ...context,
    i18n,
    session: startSessionModel(context, controller.signal),
    dispose: () => controller.abort(),
  }
}
