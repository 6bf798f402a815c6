import { createPrivateKey, X509Certificate } from "node:crypto"
import { readFileSync } from "node:fs"

import { z } from "zod"

import { isLoopbackHost, isValidNetwork } from "../security/networkAddresses"

/** 0 lets the operating system choose a port. */
export const portSetting = z.coerce.number("expected a port number").int().min(0).max(65_535)

export const positiveIntegerSetting = z.coerce.number().int().positive()

export const listSetting = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean))

export const networkListSetting = listSetting.refine(
  (networks) => networks.every(isValidNetwork),
  "expected comma-separated IP addresses or CIDR ranges",
)

function createPemFileSetting(
  contentName: string,
  parsePem: (pem: string) => unknown,
): z.ZodString {
  return z.string().superRefine((path, context) => {
    try {
      parsePem(readFileSync(path, "utf8"))
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException
      context.addIssue(`cannot read a PEM ${contentName} from the file (${code})`)
    }
  })
}

export const certificateFileSetting = createPemFileSetting(
  "certificate",
  (pem) => new X509Certificate(pem),
)

export const privateKeyFileSetting = createPemFileSetting("private key", createPrivateKey)

export const httpsUrlSetting = z
  .url({ protocol: /^https?$/, abort: true, error: "expected an https URL" })
  .refine(
    (url) => url.startsWith("https:") || isLoopbackHost(new URL(url).hostname),
    "expected an https URL",
  )
