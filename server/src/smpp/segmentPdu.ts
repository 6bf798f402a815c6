import { splitIntoSegments } from "@jackfield/protocol/smsSegments"
import type { PduFields } from "smpp"

import type { Concatenation, SmsAddress, SmsSegment, TextMessage } from "./smpp.types"
import { DATA_CODING, encodeText, getTextEncoding } from "./textEncoding"
import { buildConcatenationHeader, parseUserData, type UserData } from "./userDataHeader"

const ESM_CLASS_HAS_HEADER = 0x40
const TYPE_OF_NUMBER = { unknown: 0, international: 1, national: 2, alphanumeric: 5 }
const NUMBERING_PLAN = { unknown: 0, e164: 1 }

/** Returns the fields of one PDU for each segment. `reference` (0 to 255) ties them together. */
export function buildSegmentPdus({ from, to, body }: TextMessage, reference: number): PduFields[] {
  const { encoding, texts } = splitIntoSegments(body)
  const source = encodeAddress(from)
  const destination = encodeAddress(to)
  const isLong = texts.length > 1

  return texts.map((text, index) => {
    const payload = encodeText(text, encoding)
    const header = buildConcatenationHeader({
      reference,
      segmentCount: texts.length,
      sequence: index + 1,
    })
    return {
      source_addr_ton: source.ton,
      source_addr_npi: source.npi,
      source_addr: source.value,
      dest_addr_ton: destination.ton,
      dest_addr_npi: destination.npi,
      destination_addr: destination.value,
      esm_class: isLong ? ESM_CLASS_HAS_HEADER : 0,
      data_coding: DATA_CODING[encoding],
      short_message: isLong ? Buffer.concat([header, payload]) : payload,
    }
  })
}

export function parseSegmentPdu(pdu: PduFields): SmsSegment {
  const bytes = getMessageBytes(pdu)
  const hasHeader = Boolean((pdu.esm_class ?? 0) & ESM_CLASS_HAS_HEADER)
  const userData: UserData = hasHeader ? parseUserData(bytes) : { payload: bytes }
  const concatenation = userData.concatenation ?? {
    reference: pdu.sar_msg_ref_num ?? 0,
    segmentCount: pdu.sar_total_segments ?? 0,
    sequence: pdu.sar_segment_seqnum ?? 0,
  }
  return {
    source: decodeAddress(pdu.source_addr, pdu.source_addr_ton),
    destination: decodeAddress(pdu.destination_addr, pdu.dest_addr_ton),
    encoding: getTextEncoding(pdu.data_coding ?? 0, userData.languageId),
    payload: userData.payload,
    concatenation: isPartOfLongMessage(concatenation) ? concatenation : null,
  }
}

export function getMessageBytes({ message_payload, short_message }: PduFields): Buffer {
  return message_payload?.length ? message_payload : (short_message ?? Buffer.alloc(0))
}

function isPartOfLongMessage({ segmentCount, sequence }: Concatenation): boolean {
  return segmentCount > 1 && sequence >= 1 && sequence <= segmentCount
}

function encodeAddress(address: string): { ton: number; npi: number; value: string } {
  if (address.startsWith("+")) {
    return { ton: TYPE_OF_NUMBER.international, npi: NUMBERING_PLAN.e164, value: address.slice(1) }
  }
  return /^\d+$/.test(address)
    ? { ton: TYPE_OF_NUMBER.unknown, npi: NUMBERING_PLAN.e164, value: address }
    : { ton: TYPE_OF_NUMBER.alphanumeric, npi: NUMBERING_PLAN.unknown, value: address }
}

function decodeAddress(value = "", ton = TYPE_OF_NUMBER.unknown): SmsAddress {
  if (ton === TYPE_OF_NUMBER.international) return { value, type: "international" }
  return { value, type: ton === TYPE_OF_NUMBER.national ? "national" : "other" }
}
