import { z } from "zod"

import { listSetting } from "./settingTypes"

export const pushSettings = {
  PUSH_ALLOWED_HOSTS: listSetting.prefault(""),
  /** The base URL of gorush. Choosing `http` is explicit, for a private link. */
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  APNS_BUNDLE_ID: z.string().optional(),
}
