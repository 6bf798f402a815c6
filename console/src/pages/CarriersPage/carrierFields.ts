// The props of the fields that the trunk's and the SMS account's forms share.

export const CA_CERTIFICATE_FIELD_PROPS = {
  name: "caCertificate",
  label: "CA certificate (optional)",
  valueType: "optionalText",
  rows: 3,
  placeholder: "-----BEGIN CERTIFICATE-----",
  hint: "Only for a carrier whose certificate comes from its own authority.",
} as const

export const PASSWORD_FIELD_PROPS = {
  name: "password",
  label: "Password",
  type: "password",
  valueType: "optionalText",
  autoComplete: "new-password",
} as const

export const UNENCRYPTED_WARNING = "Not encrypted. Use it only on a private link to your carrier."
