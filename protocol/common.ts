import { z } from "zod"

import { isSupportedRegion } from "./phoneNumbers"

export const idSchema = z.guid().toLowerCase()
export const idParamsSchema = z.object({ id: idSchema })

/** ISO 8601 on the wire. The server may also supply a `Date`. */
export const timestampSchema = z
  .union([z.date().transform((date) => date.toISOString()), z.iso.datetime()])
  .meta({ type: "string", format: "date-time" })

export const e164Schema = z.string().regex(/^\+[1-9]\d{4,18}$/, "Check the number")

export const regionSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (region): boolean => isSupportedRegion(region),
    "Use a two-letter country code, such as GB",
  )

export const emailSchema = z
  .string()
  // An address copied from a contact card can carry invisible direction marks.
  .overwrite((email) => email.replace(/\p{Cf}/gu, ""))
  .trim()
  .toLowerCase()
  .max(254, "Use at most 254 characters")
  .regex(
    /^[^\s@<>(),;:"\\]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u,
    "Enter an email address, such as name@example.com",
  )

/** Required text, trimmed. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, "This can't be empty")
    .max(maxLength, `Use at most ${maxLength} characters`)
}

export const pageQuerySchema = z.object({
  /** The `nextCursor` of the previous page. */
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
})

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
}
