import { createHash } from "node:crypto"

import type { CustomerDraft } from "../../../server/src/customers/saveCustomers"

const FIRST_NAMES = (
  "Aisha Amelia Andrew Anna Ben Chloé Daniel Elena Emma Fatima Grace Hannah Ian Jack James Jane " +
  "John José Kate Liam Łukasz Maria Mei Noah Olivia Omar Priya Ravi Sarah Siobhán Tom Zoë"
).split(" ")
const COMMON_SURNAMES = "Smith Jones Taylor Brown Patel Khan O'Brien Müller García Nguyen".split(
  " ",
)
const SURNAME_STEMS = (
  "Ash Bar Black Brad Brook Carl Chad Craw Dal East Fair Glen Green Hal Hart Holl King Lang " +
  "Mar Mid New Nor Oak Pem Red Rose Sand Stan Thorn Up Wake West White Wood York"
).split(" ")
const SURNAME_LINKS = ["", "en", "er", "ing", "s", "le", "i"]
const SURNAME_ENDINGS = "bridge by combe dale field ford ham ley more ton well wick worth".split(
  " ",
)

// A customer's id and number are functions of their index, so that SQL can derive them too.
export const buildCustomerIdSql = (index: string) => `md5('customer' || ${index})::uuid`
export const buildCustomerPhoneSql = (index: string) =>
  `'+447' || (100000000 + ${index}::bigint * 7654321 % 900000000)`

/** Equals `md5(kind || index)::uuid` in SQL. */
export function generateId(kind: string, index: number): string {
  const digest = createHash("md5").update(`${kind}${index}`).digest("hex")
  return digest.replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-")
}

export function generateCustomer(index: number): CustomerDraft & { phones: [string] } {
  const id = generateId("customer", index)
  const digest = Buffer.from(id.replaceAll("-", ""), "hex")
  const pickValue = (values: string[], byteIndex: number) =>
    values[digest.readUInt8(byteIndex) % values.length]
  const surname =
    index % 10 === 0
      ? pickValue(COMMON_SURNAMES, 1)
      : [SURNAME_STEMS, SURNAME_LINKS, SURNAME_ENDINGS].map(pickValue).join("")
  return {
    id,
    name: `${pickValue(FIRST_NAMES, 4)} ${surname}`,
    email: `customer${index}@example.com`,
    phones: [`+447${100_000_000 + ((index * 7_654_321) % 900_000_000)}`],
  }
}
