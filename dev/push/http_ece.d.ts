declare module "http_ece" {
  import type { ECDH } from "node:crypto"

  const encryptedContent: {
    decrypt: (
      ciphertext: Buffer,
      parameters: { version: "aes128gcm"; privateKey: ECDH; authSecret: Buffer },
    ) => Buffer
  }
  export default encryptedContent
}
