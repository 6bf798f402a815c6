import { z } from "zod"

import { callSettings } from "./callSettings"
import { coreSettings } from "./coreSettings"
import { pushSettings } from "./pushSettings"

const SETTING_PAIRS = [
  ["TLS_CERT_FILE", "TLS_KEY_FILE"],
  ["SIP_TLS_CERT_FILE", "SIP_TLS_KEY_FILE"],
  ["TURN_URLS", "TURN_SECRET"],
  ["PUSH_RELAY_URL", "APNS_BUNDLE_ID"],
] as const

const settingsSchema = z.object({ ...coreSettings, ...callSettings, ...pushSettings })

export type Settings = z.output<typeof settingsSchema>
export type Environment = Record<string, string | undefined>

/** Throws an error that names every missing or invalid setting, but no value: some are secrets. */
export function parseSettings(environment: Environment): Settings {
  const definedValues = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const result = settingsSchema.safeParse(definedValues)
  const problems = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0])
    return `  ${name}: ${name in definedValues ? message : "not set"}`
  })
  for (const [firstName, secondName] of SETTING_PAIRS) {
    if (firstName in definedValues === secondName in definedValues) continue
    problems.push(`  ${firstName} and ${secondName}: set both or neither`)
  }

  if (result.success && problems.length === 0) return result.data
  throw new Error(`Invalid settings (see .env.example):\n${problems.join("\n")}`)
}
