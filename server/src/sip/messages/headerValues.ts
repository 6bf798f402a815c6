import { isIPv6 } from "node:net"
import { unescape } from "node:querystring"

import type { IncomingMessage } from "sip.js/lib/core/index.js"

const LEADING_QUOTED_STRING = /^\s*"(?:[^"\\]|\\.)*"/
const LIST_ITEM = /(?:"(?:[^"\\]|\\.)*"?|<[^>]*>?|[^,"<])+/g

/** Splits at the commas that are outside quotes and angle brackets. */
export function splitList(value: string): string[] {
  return (value.match(LIST_ITEM) ?? []).map((item) => item.trim()).filter(Boolean)
}

export function listHeaderItems(message: IncomingMessage, name: string): string[] {
  return message.getHeaders(name).flatMap(splitList)
}

export function hasHeaderItem(message: IncomingMessage, name: string, item: string): boolean {
  return listHeaderItems(message, name).some((each) => each.toLowerCase() === item.toLowerCase())
}

/** Splits `"Name" <uri>;parameters` or `uri;parameters`, and drops the name. */
export function splitAddress(value: string): { uri: string; parameters: string } {
  const address = value.replace(LEADING_QUOTED_STRING, "")
  const [, uri = "", parameters = ""] =
    /^[^<]*<([^>]*)>(.*)/.exec(address) ?? /^([^;]*)(.*)/.exec(address) ?? []
  return { uri: uri.trim(), parameters: parameters.trim() }
}

export function getHeaderUri(message: IncomingMessage, name: string): string {
  return splitAddress(message.getHeader(name) ?? "").uri
}

export function getParameter(value: string, name: string): string | undefined {
  return new RegExp(`;\\s*${name}\\s*=\\s*([^;\\s]+)`, "i").exec(value)?.[1]
}

/** The user of a `sip:` or `sips:` URI, or the number of a `tel:` URI, without its parameters. */
export function getUriUser(uri: string): string | null {
  const user = (/^tel:([^;]+)/i.exec(uri) ?? /^sips?:([^;:@]+)(?:[;:][^@]*)?@/i.exec(uri))?.[1]
  return user === undefined ? null : unescape(user)
}

export function formatHost(host: string, port?: number | null): string {
  return (isIPv6(host) ? `[${host}]` : host) + (port ? `:${port}` : "")
}

/** `host` comes from `formatHost`. */
export function formatSipUri(user: string | null, host: string): string {
  return user ? `sip:${encodeURIComponent(user).replaceAll("%2B", "+")}@${host}` : `sip:${host}`
}
