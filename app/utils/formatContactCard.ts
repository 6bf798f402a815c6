import type { CustomerFields } from "@jackfield/protocol/customers"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"

/** The name, phones and email as plain text, one on each line. */
export function formatContactCard({ name, phones = [], email }: Partial<CustomerFields>): string {
  return [name, ...phones.map(formatPhoneNumber), email].filter(Boolean).join("\n")
}
