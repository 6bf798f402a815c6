import { z } from "zod"

import {
  certificateFileSetting,
  httpsUrlSetting,
  listSetting,
  networkListSetting,
  portSetting,
  positiveIntegerSetting,
  privateKeyFileSetting,
} from "./settingTypes"

// RFC 6750, section 2.1. A request that bears any other token is refused as malformed.
const BEARER_TOKEN_PATTERN = /^[\w.~+/-]+=*$/

export const coreSettings = {
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      "expected postgres://user:password@host:5432/database, with the password percent-encoded",
  }),
  DATABASE_POOL_SIZE: positiveIntegerSetting.min(2).default(16),
  SECRET_KEY: z.string().min(32, "expected at least 32 characters"),
  FILES_DIRECTORY: z.string(),
  LOG_LEVEL: z.enum(["trace", "debug", "info", "warn", "error", "silent"]).default("info"),

  PUBLIC_URL: httpsUrlSetting,
  HTTP_HOST: z.string().default("127.0.0.1"),
  HTTP_PORT: portSetting.default(3000),
  TLS_CERT_FILE: certificateFileSetting.optional(),
  TLS_KEY_FILE: privateKeyFileSetting.optional(),
  TRUSTED_PROXIES: networkListSetting.prefault("127.0.0.1,::1"),
  CORS_ORIGINS: listSetting.prefault(""),
  REQUESTS_PER_MINUTE: positiveIntegerSetting.default(60_000),
  TEXTS_PER_MINUTE: positiveIntegerSetting.default(120),
  ACCESS_TOKEN_LIFETIME_SEC: positiveIntegerSetting.default(900),

  NODE_URL: z.url({ protocol: /^https?$/ }).optional(),
  ALLOWED_PRIVATE_NETWORKS: networkListSetting.prefault(""),
  METRICS_TOKEN: z
    .string()
    .min(16)
    .regex(BEARER_TOKEN_PATTERN, "expected only letters, digits and ._~+/-")
    .optional(),

  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "expected smtp://user:password@host:587, with the password percent-encoded",
  }),
  MAIL_FROM: z.string().includes("@", "expected an address, such as Support <support@example.com>"),
}
