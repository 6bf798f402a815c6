import smpp from "smpp"

// The library decodes each segment's text on its own, and reads data_coding 1 as GSM. Redefining
// the fields without their filters yields the bytes, so that a long message is decoded as a whole.
for (const command of ["deliver_sm", "submit_sm"] as const) {
  const { id, params } = smpp.commands[command]
  const rawParams = Object.entries(params).map(([name, { type }]) => [name, { type }] as const)
  smpp.addCommand(command, { id, params: Object.fromEntries(rawParams) })
}
smpp.addTLV("message_payload", { ...smpp.tlvs.message_payload, filter: undefined })

export { smpp }

/** Returns the standard name of a command_status, such as ESME_RINVPASWD, or its number. */
export function getStatusName(status: number): string {
  const entry = Object.entries(smpp.errors).find(([, value]) => value === status)
  return entry?.[0] ?? `status 0x${status.toString(16)}`
}
