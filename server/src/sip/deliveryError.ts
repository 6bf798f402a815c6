/** A request got no response. The message is a sentence for an administrator. */
export class DeliveryError extends Error {
  override readonly name = "DeliveryError"
}
