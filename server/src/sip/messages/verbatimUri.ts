import { URI } from "sip.js/lib/core/index.js"

/** sip.js re-escapes the URIs it prints and cannot print `tel:`. Peers expect theirs unchanged. */
export class VerbatimUri extends URI {
  constructor(private readonly text: string) {
    super("sip", "", "verbatim.invalid")
  }

  override clone(): URI {
    return this
  }

  override toRaw(): string {
    return this.text
  }

  override toString(): string {
    return this.text
  }
}
