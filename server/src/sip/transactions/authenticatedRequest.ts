import { createHash } from "node:crypto"

import { DigestAuthentication, Grammar } from "sip.js/lib/core/index.js"
import { z } from "zod"

import { OutgoingRequest, type RequestFields } from "../messages/outgoingMessages"
import type { SipResponse } from "../messages/parseMessage"
import { createSilentLoggerFactory } from "../messages/silentLogging"
import type { Trunk } from "../sip.types"
import type { ClientTransactions, SendOptions } from "./clientTransactions"

/** A proxy and the server behind it may each challenge, and one nonce may go stale. */
const MAX_CHALLENGES = 3

const HEADER_NAMES = new Map([
  [401, { challenge: "www-authenticate", authorization: "authorization" }],
  [407, { challenge: "proxy-authenticate", authorization: "proxy-authorization" }],
])

const md5ChallengeSchema = z.looseObject({
  algorithm: z.literal("MD5").optional(),
  realm: z.string(),
  stale: z.boolean().optional(),
})

type Challenge = z.infer<typeof md5ChallengeSchema>
type Credentials = Pick<Trunk, "username" | "password">

/** Answers digest challenges. `createFields` runs for each attempt, and takes the next CSeq. */
export async function sendAuthenticatedRequest(
  transactions: ClientTransactions,
  createFields: () => RequestFields,
  { credentials = {}, ...options }: SendOptions & { credentials?: Credentials },
): Promise<SipResponse> {
  const challenges = new Map<string, Challenge>()
  for (let challengeCount = 0; ; challengeCount++) {
    const request = new OutgoingRequest(createFields(), options.flow.sentBy)
    for (const [headerName, challenge] of challenges) {
      const digest = createDigest(credentials, challenge)
      if (digest.authenticate(request, challenge, request.body?.body))
        request.setHeader(headerName, digest.toString())
    }

    const response = await transactions.sendRequest(request, options)
    const headerNames = HEADER_NAMES.get(response.statusCode)
    if (!headerNames || !credentials.username || challengeCount === MAX_CHALLENGES) return response
    const challenge = findMd5Challenge(response.getHeaders(headerNames.challenge))
    const isPasswordRefused = challenges.has(headerNames.authorization) && !challenge?.stale
    if (!challenge || isPasswordRefused) return response
    challenges.set(headerNames.authorization, challenge)
  }
}

function findMd5Challenge(headerValues: string[]): Challenge | undefined {
  return headerValues
    .map((value) => md5ChallengeSchema.safeParse(Grammar.parse(value, "WWW_Authenticate")).data)
    .find((challenge) => challenge !== undefined)
}

/** sip.js prints the username unescaped, so it gets an escaped one and the hash of the real one. */
function createDigest(credentials: Credentials, { realm }: Challenge): DigestAuthentication {
  const username = (credentials.username ?? "").replace(/\p{Cc}/gu, "")
  const secret = `${username}:${realm}:${credentials.password ?? ""}`
  const ha1 = createHash("md5").update(secret).digest("hex")
  const escapedUsername = username.replace(/["\\]/g, "\\$&")
  return new DigestAuthentication(createSilentLoggerFactory(), ha1, escapedUsername, undefined)
}
