import { z } from "zod"

import {
  existingFileSetting,
  httpsUrlSetting,
  listSetting,
  networkListSetting,
  portSetting,
  positiveIntegerSetting,
} from "./settingTypes"

export const coreSettings = {
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveIntegerSetting.min(2).default(16),
  SECRET_KEY: z.string().min(32),
  FILES_DIRECTORY: z.string(),
  LOG_LEVEL: z.enum(["trace", "debug", "info", "warn", "error", "silent"]).default("info"),

  PUBLIC_URL: httpsUrlSetting,
  HTTP_HOST: z.string().default("127.0.0.1"),
  HTTP_PORT: portSetting.default(3000),
  TLS_CERT_FILE: existingFileSetting.optional(),
  TLS_KEY_FILE: existingFileSetting.optional(),
  TRUSTED_PROXIES: networkListSetting.prefault("127.0.0.1,::1"),
  CORS_ORIGINS: listSetting.prefault(""),
  REQUESTS_PER_MINUTE: positiveIntegerSetting.default(60_000),
  TEXTS_PER_MINUTE: positiveIntegerSetting.default(120),
  ACCESS_TOKEN_LIFETIME_SEC: positiveIntegerSetting.default(900),

  NODE_URL: z.url({ protocol: /^https?$/ }).optional(),
  ALLOWED_PRIVATE_NETWORKS: networkListSetting.prefault(""),
  METRICS_TOKEN: z.string().min(16).optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
}
