import { z } from "zod"

import {
  createPageSchema,
  createTextSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./common"
import { normalizePhoneNumber } from "./phoneNumbers"
import { defineRoute } from "./route"

export const MAX_CUSTOMER_NAME_LENGTH = 200
export const MAX_CUSTOMER_PHONES = 20
export const MAX_NOTE_LENGTH = 2000

/** `phone_taken` has `details.customerId` and `details.customerName`. */
export type CustomerErrorReason = "phone_taken" | "version_conflict"

export const customerSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  /** E.164, in the order entered. */
  phones: z.array(z.string()),
  version: z.number().int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})
export type Customer = z.infer<typeof customerSchema>

const typedCustomerSchema = z.object({
  name: createTextSchema(MAX_CUSTOMER_NAME_LENGTH),
  email: z
    .string()
    .nullish()
    .transform((email) => email?.trim() || null)
    .pipe(emailSchema.nullable()),
  /** As typed. */
  phones: z
    .array(z.string())
    .max(MAX_CUSTOMER_PHONES, `Use at most ${MAX_CUSTOMER_PHONES} phone numbers`),
})
export type TypedCustomer = z.input<typeof typedCustomerSchema>
export type CustomerFields = Pick<Customer, "name" | "email" | "phones">

/** Validates a customer as typed in `region`. Phones become E.164, and blank ones are dropped. */
export function createCustomerFieldsSchema(
  region: string,
): z.ZodType<CustomerFields, TypedCustomer> {
  const phoneSchema = z
    .string()
    .trim()
    .transform((phone) => phone && normalizePhoneNumber(phone, region))
    .pipe(z.string("Check the number"))
  return typedCustomerSchema.extend({
    phones: typedCustomerSchema.shape.phones
      .pipe(z.array(phoneSchema))
      .transform((phones) => [...new Set(phones)].filter(Boolean)),
  })
}

export const noteBodySchema = createTextSchema(MAX_NOTE_LENGTH)

export const noteSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  authorAgentId: idSchema,
  authorName: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
})
export type Note = z.infer<typeof noteSchema>

export const customerRoutes = {
  searchCustomers: defineRoute({
    method: "get",
    path: "/api/customers",
    access: "agent",
    summary: "List customers, or search by the start of a name's words or either end of a number",
    query: pageQuerySchema.extend({
      q: z.string().trim().max(MAX_CUSTOMER_NAME_LENGTH).default(""),
    }),
    response: createPageSchema(customerSchema),
  }),
  lookUpCustomer: defineRoute({
    method: "get",
    path: "/api/customer-lookup",
    access: "agent",
    summary: "Find the customer who has an E.164 number",
    query: z.object({ e164: z.string().min(1).max(100) }),
    response: z.object({ customer: customerSchema.nullable() }),
  }),
  createCustomer: defineRoute({
    method: "post",
    path: "/api/customers",
    access: "agent",
    summary: "Create a customer, who adopts the history of their numbers; repeatable with an id",
    body: typedCustomerSchema.extend({ id: idSchema.optional() }),
    response: customerSchema,
    status: 201,
  }),
  getCustomer: defineRoute({
    method: "get",
    path: "/api/customers/:id",
    access: "agent",
    summary: "Get a customer",
    params: idParamsSchema,
    response: customerSchema,
  }),
  updateCustomer: defineRoute({
    method: "put",
    path: "/api/customers/:id",
    access: "agent",
    summary: "Replace a customer's name, email and phones, unless `version` is out of date",
    params: idParamsSchema,
    body: typedCustomerSchema.extend({ version: z.number().int() }),
    response: customerSchema,
  }),
  listNotes: defineRoute({
    method: "get",
    path: "/api/customers/:id/notes",
    access: "agent",
    summary: "List a customer's notes, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(noteSchema),
  }),
  createNote: defineRoute({
    method: "post",
    path: "/api/customers/:id/notes",
    access: "agent",
    summary: "Add a note; repeating an id stores it once",
    params: idParamsSchema,
    body: z.object({ id: idSchema, body: noteBodySchema }),
    response: noteSchema,
    status: 201,
  }),
  deleteNote: defineRoute({
    method: "delete",
    path: "/api/notes/:id",
    access: "agent",
    summary: "Delete a note that the agent wrote",
    params: idParamsSchema,
  }),
}

export const customerEvents = {
  "customer.changed": z.object({
    id: idSchema,
    part: z.enum(["profile", "notes"]),
    /** With `profile`: the numbers whose history the customer now holds. */
    phones: z.array(z.string()).optional(),
  }),
}
