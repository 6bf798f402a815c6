import type { EncodedText, TextEncoding } from "./smpp.types"
import { smpp } from "./smppLibrary"

export const DATA_CODING = { gsm: 0x00, ucs2: 0x08 }

/** Indexed by the national language identifier of 3GPP TS 23.038. */
const GSM_ALPHABETS: TextEncoding[] = ["gsm", "gsm_turkish", "gsm_spanish", "gsm_portuguese"]

const ENCODING_BY_DATA_CODING: Record<number, TextEncoding> = {
  0: "gsm",
  6: "cyrillic",
  7: "hebrew",
  8: "ucs2",
}
const ENCODING_BY_ALPHABET_BITS: TextEncoding[] = ["gsm", "latin1", "ucs2"]

const DECODER_LABELS: Partial<Record<TextEncoding, string>> = {
  latin1: "latin1",
  cyrillic: "iso-8859-5",
  hebrew: "iso-8859-8",
  ucs2: "utf-16be",
}

export function getTextEncoding(dataCoding: number, languageId = 0): TextEncoding {
  const encoding = readDataCoding(dataCoding)
  return encoding === "gsm" ? (GSM_ALPHABETS[languageId] ?? "gsm") : encoding
}

function readDataCoding(dataCoding: number): TextEncoding {
  // SMPP's own values. Latin-1 also covers ASCII (1) and unspecified octets (2 and 4).
  if (dataCoding < 0x10) return ENCODING_BY_DATA_CODING[dataCoding] ?? "latin1"
  // The rest are GSM data coding schemes that the provider passes through, such as flash messages.
  if (dataCoding < 0x80) return ENCODING_BY_ALPHABET_BITS[(dataCoding >> 2) & 0b11] ?? "gsm"
  if (dataCoding >= 0xf0) return dataCoding & 0b100 ? "latin1" : "gsm"
  return dataCoding >= 0xe0 ? "ucs2" : "gsm"
}

export function encodeText(text: string, encoding: "gsm" | "ucs2"): Buffer {
  return encoding === "gsm" ? smpp.gsmCoder.encode(text, 0) : Buffer.from(text, "utf16le").swap16()
}

/** Decodes consecutive segments together: a surrogate pair or a GSM escape can straddle two. */
export function decodeSegments(segments: EncodedText[]): string {
  const runs: { encoding: TextEncoding; payloads: Buffer[] }[] = []
  for (const { encoding, payload } of segments) {
    const lastRun = runs.at(-1)
    if (lastRun?.encoding === encoding) lastRun.payloads.push(payload)
    else runs.push({ encoding, payloads: [payload] })
  }
  const text = runs
    .map(({ encoding, payloads }) => decodeText(Buffer.concat(payloads), encoding))
    .join("")
  // Some handsets pad with NUL, which PostgreSQL cannot store.
  return text.replaceAll("\0", "")
}

function decodeText(payload: Buffer, encoding: TextEncoding): string {
  const label = DECODER_LABELS[encoding]
  return label
    ? new TextDecoder(label).decode(payload)
    : smpp.gsmCoder.decode(payload, GSM_ALPHABETS.indexOf(encoding))
}
