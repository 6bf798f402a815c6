import { existsSync } from "node:fs"

import { z } from "zod"

import { isLoopbackHost, isValidNetwork } from "../security/networkAddresses"

/** 0 lets the operating system choose a port. */
export const portSetting = z.coerce.number().int().min(0).max(65_535)

export const positiveIntegerSetting = z.coerce.number().int().positive()

export const listSetting = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean))

export const networkListSetting = listSetting.refine(
  (networks) => networks.every(isValidNetwork),
  "expected comma-separated IP addresses or CIDR ranges",
)

export const existingFileSetting = z.string().refine((path) => existsSync(path), "file not found")

export const httpsUrlSetting = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    (url) => url.startsWith("https:") || isLoopbackHost(new URL(url).hostname),
    "expected an https URL",
  )
