import { expect, test } from "vitest"

import { parseSettings } from "./settings"

test.each(["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "FILES_DIRECTORY", "SMTP_URL"])(
  "%s has no default",
  (name) => {
    expect(() => parseSettings({})).toThrow(`${name}: not set`)
  },
)

test.each([
  ["HTTP_PORT", "eighty"],
  ["PUBLIC_URL", "http://jackfield.example"],
  ["PUBLIC_URL", "not a url"],
  ["ALLOWED_PRIVATE_NETWORKS", "127.0.0.0/99"],
  ["MAIL_FROM", "Acme Support"],
  ["METRICS_TOKEN", "not!a!valid!bearer!token"],
  ["TLS_CERT_FILE", "package.json"],
  ["SIP_TLS_KEY_FILE", "package.json"],
  ["TLS_KEY_FILE", "missing.pem"],
])("an invalid %s is named, but its value %s is not printed", (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(new RegExp(`${name}: (?!not set)`))
  expect(() => parseSettings({ [name]: value })).not.toThrow(value)
})
