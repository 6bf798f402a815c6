import type { i18n } from "i18next"

import type { RuntimeContext } from "./session/session.types"
import type { SessionModel } from "./session/sessionModel"

/** The whole app except its screens. */
export interface Runtime extends RuntimeContext {
  i18n: i18n
  session: SessionModel
  /** Stops every timer, socket and subscription. The agent stays signed in. */
  dispose: () => void
}
