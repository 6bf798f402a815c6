import { accounts } from "./en/accounts"
import { calls } from "./en/calls"
import { common } from "./en/common"
import { customers } from "./en/customers"
import { diagnostics } from "./en/diagnostics"
import { errors } from "./en/errors"
import { inbox } from "./en/inbox"
import { messaging } from "./en/messaging"
import { onboarding } from "./en/onboarding"
import { settings } from "./en/settings"

export const en = {
  accounts,
  calls,
  common,
  customers,
  diagnostics,
  errors,
  inbox,
  messaging,
  onboarding,
  settings,
}
