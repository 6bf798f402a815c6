// 3GPP TS 23.040, section 9.2.3.24: a length, then elements of [identifier, length, ...data].
import type { Concatenation } from "./smpp.types"

const CONCATENATION_8_BIT = 0x00
const CONCATENATION_16_BIT = 0x08
const LANGUAGE_SINGLE_SHIFT = 0x24
const LANGUAGE_LOCKING_SHIFT = 0x25

export interface UserData {
  payload: Buffer
  concatenation?: Concatenation
  languageId?: number
}

export function buildConcatenationHeader({
  reference,
  segmentCount,
  sequence,
}: Concatenation): Buffer {
  const element = [CONCATENATION_8_BIT, 3, reference, segmentCount, sequence]
  return Buffer.from([element.length, ...element])
}

/** Separates the header from the text. An element that is unknown or cut short is skipped. */
export function parseUserData(userData: Buffer): UserData {
  const headerEnd = 1 + (userData[0] ?? 0)
  if (headerEnd > userData.length) return { payload: userData }

  const elements = readElements(userData.subarray(1, headerEnd))
  return {
    payload: userData.subarray(headerEnd),
    concatenation:
      readConcatenation(elements.get(CONCATENATION_8_BIT), 1) ??
      readConcatenation(elements.get(CONCATENATION_16_BIT), 2),
    languageId: (elements.get(LANGUAGE_LOCKING_SHIFT) ?? elements.get(LANGUAGE_SINGLE_SHIFT))?.[0],
  }
}

function readElements(header: Buffer): Map<number, Buffer> {
  const dataByIdentifier = new Map<number, Buffer>()
  let offset = 0
  while (offset + 2 <= header.length) {
    const dataEnd = offset + 2 + header.readUInt8(offset + 1)
    dataByIdentifier.set(header.readUInt8(offset), header.subarray(offset + 2, dataEnd))
    offset = dataEnd
  }
  return dataByIdentifier
}

function readConcatenation(
  data: Buffer | undefined,
  referenceLength: number,
): Concatenation | undefined {
  if (data?.length !== referenceLength + 2) return undefined
  return {
    reference: data.readUIntBE(0, referenceLength),
    segmentCount: data.readUInt8(referenceLength),
    sequence: data.readUInt8(referenceLength + 1),
  }
}
