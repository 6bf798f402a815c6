import type { Codec, CodecName } from "./codec.types"
import { G711Codec } from "./g711"
import { createOpusCodec } from "./opus"

export async function createCodec(name: CodecName): Promise<Codec> {
  return name === "opus" ? createOpusCodec() : new G711Codec(name)
}
