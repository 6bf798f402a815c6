import { z } from "zod"

import { createTextSchema, timestampSchema } from "../common"
import { defineRoute } from "../route"
import { createIntegerSchema } from "./integerSchema"

const hostFormatSchema = z.union([z.hostname(), z.ipv6()])
const hostSchema = createTextSchema(253)
  .toLowerCase()
  .refine(
    (host) => hostFormatSchema.safeParse(host).success,
    "Enter only a host name or IP address, such as carrier.example.com",
  )
const portSchema = createIntegerSchema(1, 65_535)
const caCertificateSchema = createTextSchema(20_000).nullable().default(null)

const networkFormatSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
const networkListSchema = z
  .array(z.string().trim().max(100))
  .max(100, "List at most 100 addresses")
  .superRefine((networks, context) => {
    const invalidNetwork = networks.find((each) => !networkFormatSchema.safeParse(each).success)
    if (invalidNetwork === undefined) return
    context.addIssue(`“${invalidNetwork}” is not an IP address or a range such as 203.0.113.0/24`)
  })

/** Printable ASCII, which is all that a SIP header or an SMPP bind can carry unchanged. */
function createCredentialSchema(textSchema: z.ZodString): z.ZodString {
  return textSchema.regex(/^[ -~]*$/, "Use only ASCII letters, digits and punctuation")
}

/** Null or omitted keeps the stored password. It is never returned. */
const passwordSchema = z.string().min(1).max(200, "Use at most 200 characters")

export const trunkSettingsSchema = z
  .object({
    host: hostSchema,
    /** Null looks `host` up in DNS SRV. */
    port: portSchema.nullable().default(null),
    secondaryHost: hostSchema.nullable().default(null),
    secondaryPort: portSchema.nullable().default(null),
    transport: z.enum(["tls", "tcp", "udp"]).default("tls"),
    mediaEncryption: z.enum(["srtp", "none"]).default("srtp"),
    /** Addresses and CIDR ranges that may send calls. Empty allows the addresses of the hosts. */
    inboundAddresses: networkListSchema.default([]),
    username: createCredentialSchema(createTextSchema(100))
      .regex(/^[^\s"\\<>]*$/, "Leave out spaces, quotes, backslashes and angle brackets")
      .nullable()
      .default(null),
    password: passwordSchema.nullish(),
    registrationEnabled: z.boolean().default(false),
    caCertificate: caCertificateSchema,
  })
  .refine(({ registrationEnabled, username }) => !registrationEnabled || username, {
    path: ["username"],
    error: "Registration needs a username",
  })
  .refine(({ password, username }) => !password || username, {
    path: ["username"],
    error: "A password needs a username",
  })
export type TrunkSettings = z.infer<typeof trunkSettingsSchema>

export const smsAccountSettingsSchema = z.object({
  host: hostSchema,
  port: portSchema,
  transport: z.enum(["tls", "tcp"]).default("tls"),
  systemId: createCredentialSchema(createTextSchema(100)),
  password: createCredentialSchema(passwordSchema).nullish(),
  maxSegmentsPerSecond: createIntegerSchema(1, 1000).default(10),
  caCertificate: caCertificateSchema,
})
export type SmsAccountSettings = z.infer<typeof smsAccountSettingsSchema>

const linkStatusSchema = z.object({
  status: z.enum(["connecting", "up", "down"]),
  reason: z.string().nullable(),
  changedAt: timestampSchema,
})
export type LinkStatus = z.infer<typeof linkStatusSchema>

const trunkSchema = z
  .object({ ...trunkSettingsSchema.shape, link: linkStatusSchema })
  .omit({ password: true })
export type Trunk = z.infer<typeof trunkSchema>

const smsAccountSchema = smsAccountSettingsSchema
  .omit({ password: true })
  .extend({ link: linkStatusSchema })
export type SmsAccount = z.infer<typeof smsAccountSchema>

export const carrierAdminRoutes = {
  getCarriers: defineRoute({
    method: "get",
    path: "/api/admin/carriers",
    access: "admin",
    summary: "Get the SIP trunk and the SMPP account, each with its live status",
    response: z.object({ trunk: trunkSchema.nullable(), smsAccount: smsAccountSchema.nullable() }),
  }),
  saveTrunk: defineRoute({
    method: "put",
    path: "/api/admin/trunk",
    access: "admin",
    summary: "Create or replace the SIP trunk",
    body: trunkSettingsSchema,
  }),
  removeTrunk: defineRoute({
    method: "delete",
    path: "/api/admin/trunk",
    access: "admin",
    summary: "Remove the SIP trunk",
  }),
  saveSmsAccount: defineRoute({
    method: "put",
    path: "/api/admin/sms-account",
    access: "admin",
    summary: "Create or replace the SMPP account",
    body: smsAccountSettingsSchema,
  }),
  removeSmsAccount: defineRoute({
    method: "delete",
    path: "/api/admin/sms-account",
    access: "admin",
    summary: "Remove the SMPP account",
  }),
}
