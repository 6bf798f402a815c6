import { MEDIA_LOSS_TIMEOUT_MS } from "@jackfield/protocol/calls"
import { z } from "zod"

import {
  certificateFileSetting,
  listSetting,
  networkListSetting,
  portSetting,
  positiveIntegerSetting,
  privateKeyFileSetting,
} from "./settingTypes"

const ipAddressSetting = z.union([z.ipv4(), z.ipv6()], "expected an IP address")

const portRangeSetting = z
  .string()
  .regex(/^\d+-\d+$/, "expected a range such as 20000-29999")
  .transform((range) => ({ min: Number(range.split("-")[0]), max: Number(range.split("-")[1]) }))
  .refine(
    ({ min, max }) => min > 0 && min < max && max <= 65_535,
    "expected ascending ports from 1 to 65535",
  )

export const callSettings = {
  SIP_HOST: ipAddressSetting.default("0.0.0.0"),
  /** UDP and TCP. */
  SIP_PORT: portSetting.default(5060),
  SIP_TLS_PORT: portSetting.default(5061),
  /** Without these two, the server accepts no TLS connections, but can still open them. */
  SIP_TLS_CERT_FILE: certificateFileSetting.optional(),
  SIP_TLS_KEY_FILE: privateKeyFileSetting.optional(),
  /** The address or host name at which carriers reach this node, when it is behind NAT. */
  SIP_PUBLIC_HOST: z.string().optional(),
  /** Edge proxies that report where an INVITE came from. */
  SIP_TRUSTED_PROXIES: networkListSetting.prefault(""),

  MEDIA_HOST: ipAddressSetting.default("0.0.0.0"),
  MEDIA_PUBLIC_ADDRESS: ipAddressSetting.optional(),
  /** Unset, the operating system chooses each port. */
  MEDIA_PORT_RANGE: portRangeSetting.optional(),
  MEDIA_PROCESS_COUNT: positiveIntegerSetting.default(2),
  MEDIA_TIMEOUT_MS: positiveIntegerSetting.default(MEDIA_LOSS_TIMEOUT_MS),

  TURN_URLS: listSetting
    .refine((urls) => urls.every((url) => /^turns?:/.test(url)), "expected turn: or turns: URLs")
    .prefault(""),
  /** coturn's `static-auth-secret`. */
  TURN_SECRET: z.string().min(16).optional(),

  /** How long one agent's phone rings. A queue has its own longest wait. */
  RING_TIMEOUT_MS: positiveIntegerSetting.default(30_000),
  /** "plain" allows http between nodes on a private link. Loopback is always allowed. */
  NODE_TRANSPORT: z.enum(["tls", "plain"]).default("tls"),
}
