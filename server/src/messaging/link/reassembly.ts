import { and, eq, lt, max, type SQL } from "drizzle-orm"

import type { Transaction } from "../../db/database"
import { inboundSegments } from "../../db/schema/messaging"
import type { Concatenation, EncodedText } from "../../smpp/smpp.types"
import { decodeSegments } from "../../smpp/textEncoding"
import type { ThreadKey } from "../insertMessage"

const MISSING_SEGMENT: EncodedText = { encoding: "latin1", payload: Buffer.from("[...]") }

type GroupKey = ThreadKey & Omit<Concatenation, "sequence">

export interface InboundText {
  thread: ThreadKey
  body: string
}

/** Stores one segment of a long message, and returns the texts that are now ready to be shown. */
export async function addSegment(
  tx: Transaction,
  thread: ThreadKey,
  { sequence, ...position }: Concatenation,
  { encoding, payload }: EncodedText,
): Promise<InboundText[]> {
  const group = { ...thread, ...position }
  const payloadHex = payload.toString("hex")
  const [previousSegment] = await tx
    .select()
    .from(inboundSegments)
    .where(and(matchGroup(group), eq(inboundSegments.sequence, sequence)))
  if (previousSegment?.payloadHex === payloadHex) return []

  // Other bytes in the same position: the sender has reused the reference for a new message.
  const texts = previousSegment ? [await takeGroup(tx, group)] : []
  await tx.insert(inboundSegments).values({ ...group, sequence, encoding, payloadHex })
  const isComplete = (await tx.$count(inboundSegments, matchGroup(group))) === group.segmentCount
  return isComplete ? [...texts, await takeGroup(tx, group)] : texts
}

/** Gives up on the messages whose latest segment arrived before `cutoff`, and returns what came. */
export async function takeIncompleteTexts(tx: Transaction, cutoff: Date): Promise<InboundText[]> {
  const { numberId, customerE164, reference, segmentCount, createdAt } = inboundSegments
  const groups = await tx
    .select({ numberId, customerE164, reference, segmentCount })
    .from(inboundSegments)
    .groupBy(numberId, customerE164, reference, segmentCount)
    .having(lt(max(createdAt), cutoff))

  const texts: InboundText[] = []
  for (const group of groups) texts.push(await takeGroup(tx, group))
  return texts
}

async function takeGroup(tx: Transaction, group: GroupKey): Promise<InboundText> {
  const rows = await tx.delete(inboundSegments).where(matchGroup(group)).returning()
  const segments = Array.from({ length: group.segmentCount }, () => MISSING_SEGMENT)
  for (const { sequence, encoding, payloadHex } of rows) {
    segments[sequence - 1] = { encoding, payload: Buffer.from(payloadHex, "hex") }
  }
  return { thread: group, body: decodeSegments(segments) }
}

function matchGroup(group: GroupKey): SQL | undefined {
  return and(
    eq(inboundSegments.numberId, group.numberId),
    eq(inboundSegments.customerE164, group.customerE164),
    eq(inboundSegments.reference, group.reference),
    eq(inboundSegments.segmentCount, group.segmentCount),
  )
}
