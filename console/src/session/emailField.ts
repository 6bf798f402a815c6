export const EMAIL_FIELD_PROPS = {
  name: "email",
  label: "Work email",
  type: "email",
  autoComplete: "username",
  autoFocus: true,
} as const
