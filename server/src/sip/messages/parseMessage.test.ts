import fc from "fast-check"
import { describe, expect, test } from "vitest"

import { formatMessage } from "../../../../test/support/sip/scriptedPeer"
import { getCallingUser, listCalledUsers } from "./callParties"
import { getSdp } from "./messageBody"
import { formatResponse } from "./outgoingMessages"
import { formatStatus, parseMessage, type SipRequest, type SipResponse } from "./parseMessage"

const HEADERS = {
  "Via": "SIP/2.0/UDP carrier.example;branch=z9hG4bKfirst",
  "From": "<sip:07700900123@carrier.example>;tag=peer",
  "To": "<sip:02079460100@carrier.example>",
  "Call-ID": "call",
  "CSeq": "1 INVITE",
}

function formatInvite(headers = {}, body = "", uri = "sip:02079460100@example.com") {
  return formatMessage(`INVITE ${uri} SIP/2.0`, { ...HEADERS, ...headers }, body)
}

function parseInvite(...parts: Parameters<typeof formatInvite>) {
  return parseMessage(Buffer.from(formatInvite(...parts))) as SipRequest
}

test.for([
  [{ From: "<sip:+447700900123@h;user=phone>;tag=1" }, "+447700900123"],
  [{ From: "sip:447700900123@h;tag=1" }, "447700900123"],
  [{ From: "<sips:%2B447700900123;cpc=ordinary@h>;tag=1" }, "+447700900123"],
  [{ From: "<tel:+44-7700-900123;verstat=TN-Validation-Passed>;tag=1" }, "+44-7700-900123"],
  [{ From: "Zoë Müller <sip:07700900123@h>;tag=1" }, "07700900123"],
  [{ From: '"A \\"<sip:999@h>" <sip:07700900123@h>;tag=1' }, "07700900123"],
  [{ "P-Asserted-Identity": '"Lee, Sam" <sip:sam@h>, <tel:+447700900456>' }, "+447700900456"],
  [{ Privacy: "none" }, "07700900123"],
  [{ "P-Asserted-Identity": "<tel:+447700900456>", "Privacy": "id;critical" }, null],
  [{ "P-Asserted-Identity": "<tel:+447700900456>", "From": "<sip:Anonymous@h>;tag=1" }, null],
  [{ From: "<sip:unavailable@h>;tag=1" }, null],
  [{ From: "<sip:carrier.example>;tag=1" }, null],
] as const)("the calling user of %j is %s", ([headers, expectedUser]) => {
  expect(getCallingUser(parseInvite(headers))).toBe(expectedUser)
})

test.for([
  ["sip:02079460100@example.com", ["02079460100"]],
  ["tel:+442079460100", ["+442079460100", "02079460100"]],
  ["sip:account@example.com", ["account", "02079460100"]],
  ["sip:example.com", ["02079460100"]],
] as const)("the called users of %s are %j", ([uri, expectedUsers]) => {
  expect(listCalledUsers(parseInvite({}, "", uri))).toEqual(expectedUsers)
})

test("the branch comes from the first of several Via values on a line", () => {
  const invite = parseInvite({ Via: `${HEADERS.Via}, SIP/2.0/UDP h;branch=z9hG4bKsecond` })
  expect(invite.viaBranch).toBe("z9hG4bKfirst")
})

test("compact and folded headers are read", () => {
  const invite = parseInvite({ From: undefined, f: "<sip:07700900789@h>\r\n ;tag=folded" })
  expect([getCallingUser(invite), invite.fromTag]).toEqual(["07700900789", "folded"])
})

test("a response repeats From and To as they were written", () => {
  const headers = { From: "Zoë <tel:+447700900123>;tag=1", To: "<sip:*31#100@h>" }
  const response = formatResponse(parseInvite(headers), 180, { toTag: "2" })
  expect(response).toContain(`From: ${headers.From}\r\nTo: ${headers.To};tag=2\r\n`)
})

test.for(["403 Forbidden [rule #7]", "200"])("the status line %s is read", (status) => {
  const response = parseMessage(Buffer.from(formatMessage(`SIP/2.0 ${status}`, HEADERS)))
  expect(formatStatus(response as SipResponse)).toBe(status)
})

test("SDP is found in a multipart body", () => {
  const body = [
    "--next\r\nContent-Type: application/isup\r\n\r\n\u0001\u0002",
    "--next\r\nContent-Type: application/sdp\r\n\r\nv=0\r\ns=é\r\n",
    "--next--",
  ].join("\r\n")
  const invite = parseInvite({ "Content-Type": 'multipart/mixed;boundary="next"' }, body)
  expect(getSdp(invite)).toBe("v=0\r\ns=é\r\n")
})

describe("malformed input", () => {
  test.for([
    ["no Via", { Via: undefined }],
    ["no From", { From: undefined }],
    ["no Call-ID", { "Call-ID": undefined }],
    ["a CSeq that is not a number", { CSeq: "first INVITE" }],
    ["a control character", { "Call-ID": "a\0" }],
    ["a truncated body", { "Content-Length": "500" }],
    ["a bare line feed", { From: "<sip:a@h>;tag=1\nInjected: yes" }],
  ] as const)("with %s is dropped", ([, headers]) => {
    expect(parseInvite(headers)).toBeNull()
  })

  test("never throws, and whatever parses can be answered", () => {
    const messages = [formatInvite({}, "v=0"), formatMessage("SIP/2.0 200 OK", HEADERS)]
    const edit = fc.tuple(
      fc.nat(messages[0].length),
      fc.nat(6),
      fc.string({ unit: "binary-ascii", maxLength: 4 }),
    )
    const property = fc.property(
      fc.constantFrom(...messages),
      fc.array(edit, { minLength: 1, maxLength: 3 }),
      (original, edits) => {
        const text = edits.reduce(
          (result, [index, count, insertion]) =>
            result.slice(0, index) + insertion + result.slice(index + count),
          original,
        )
        const message = parseMessage(Buffer.from(text))
        if (message && "requestUri" in message)
          expect(formatResponse(message, 400)).toMatch(/^SIP\/2.0 400 /)
      },
    )
    fc.assert(property, { seed: 3261, numRuns: 600 })
  })
})
