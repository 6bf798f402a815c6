import splitter from "split-sms"

export interface SmsSegments {
  /** UCS-2 as soon as one character is outside the GSM-7 alphabet. */
  encoding: "gsm" | "ucs2"
  texts: string[]
  /** How many more characters fit in the last segment. */
  remainingCharacterCount: number
}

/** The composer counts, and the server sends, with this one function. */
export function splitIntoSegments(body: string): SmsSegments {
  const { characterSet, parts, remainingInPart } = splitter.split(body)
  return {
    encoding: characterSet === "GSM" ? "gsm" : "ucs2",
    texts: parts.map((part) => part.content),
    remainingCharacterCount: remainingInPart,
  }
}
