import { z } from "zod"

/** An integer that an administrator types, with one message for every way to get it wrong. */
export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}`
  return z.number(message).int(message).min(min, message).max(max, message)
}
