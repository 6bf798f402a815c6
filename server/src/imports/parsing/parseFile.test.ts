import { readFileSync } from "node:fs"

import { describe, expect, test } from "vitest"
import writeExcelFile from "write-excel-file/node"

import { parseRowBatches, readCustomerTable } from "./parseFile"

// Model-labelled; every name and number is made up.
const EXPECTED_CUSTOMERS = [
  { name: "Zoë Marsh", email: "zoe@example.com", phones: ["+447700900201"] },
  { name: "Okafor, Chidi", email: null, phones: ["+447700900202"] },
  { name: "Łukasz Nowak", email: "lukasz@example.org", phones: ["+442079460203"] },
].map((customer) => ({ ...customer, line: expect.any(Number) }))
const [EXPECTED_CUSTOMER] = EXPECTED_CUSTOMERS

const readFixture = (name) => readFileSync(`test/fixtures/customers/${name}`)

async function parseFile(content, fields?) {
  const table = await readCustomerTable(Buffer.from(content))
  return [...parseRowBatches(table, "GB", fields)].flat()
}

const parsePhoneCell = async (cell) => (await parseFile(`name\tphone\nZoë\t${cell}`))[0]

describe("layouts", () => {
  test.each([
    "clean.csv",
    "semicolons-bom-crlf.csv",
    "split-names.csv",
    "title-and-empty-rows.csv",
  ])("%s gives the same customers", async (name) => {
    expect(await parseFile(readFixture(name))).toEqual(EXPECTED_CUSTOMERS)
  })

  test.each([
    ["tabs", "Name\tEmail\tPhone\nZoë Marsh\tzoe@example.com\t07700900201"],
    ["an Excel separator line", "sep=;\nName;Email;Phone\nZoë Marsh;zoe@example.com;07700900201"],
    [
      "a title with commas",
      "Customers, January\nName;Email;Phone\nZoë Marsh;zoe@example.com;07700900201",
    ],
    ["carriage returns only", "Name,Email,Phone\rZoë Marsh,zoe@example.com,07700900201\r"],
    [
      "decomposed accents and padding",
      "Name,Email,Phone\n Zoe\u0308\u00a0 Marsh , ZOE@example.com ,07700900201,,",
    ],
    [
      "camel-case headings",
      "phoneNumber,emailAddress,lastName,firstName\n07700900201,zoe@example.com,Marsh,Zoë",
    ],
    [
      "Name beside Surname",
      "Name,Surname,Email,Tel.\nZoë,Marsh,mailto:zoe@example.com,07700900201",
    ],
    [
      "Google Contacts",
      "First Name,Last Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\nZoë,Marsh,Example,* Home,zoe@example.com,Mobile,07700 900201",
    ],
    [
      "Outlook",
      "First Name,Last Name,Assistant's Phone,Business Fax,Mobile Phone,E-mail Type,E-mail Display Name,E-mail Address\nZoë,Marsh,02079460001,02079460002,07700900201,SMTP,Zoë (zoe),zoe@example.com",
    ],
  ])("reads a file with %s", async (_description, content) => {
    expect(await parseFile(content)).toEqual([EXPECTED_CUSTOMER])
  })

  test("reads the worksheet that lists customers, with phones stored as numbers", async () => {
    const workbook = await writeExcelFile([
      { sheet: "About", data: [["Exported in January"]] },
      {
        sheet: "List",
        data: [
          ["Customers"],
          [],
          ["Name", "Email", "Phone"],
          ["Zoë Marsh", "zoe@example.com", 447700900201],
        ],
      },
    ]).toBuffer()

    expect(await parseFile(workbook)).toEqual([{ ...EXPECTED_CUSTOMER, line: 4 }])
  })

  test("keeps the first row of a file with no header when fields are chosen", async () => {
    const rows = await parseFile("Zoë Marsh,zoe@example.com,07700900201", [
      "name",
      "email",
      "phone",
    ])

    expect(rows).toEqual([EXPECTED_CUSTOMER])
  })

  test("counts the lines inside a quoted cell", async () => {
    const rows = await parseFile('name,notes,phone\nA,"one\ntwo",07700900201\nB,,07700900202')

    expect(rows.map((row) => row.line)).toEqual([2, 4])
  })
})

describe("phone cells", () => {
  test.each([
    "7700900201.0",
    "447,700,900,201",
    "4.47700900201E+11",
    "'07700900201",
    "'+447700900201",
    '="07700900201"',
    "07700/900201",
  ])("reads %s", async (cell) => {
    expect(await parsePhoneCell(cell)).toMatchObject({ phones: ["+447700900201"] })
  })

  test.each([" ::: ", "; ", ", ", " / ", " or "])(
    "reads two numbers separated by '%s'",
    async (separator) => {
      const row = await parsePhoneCell(`07700 900201${separator}020 7946 0203`)

      expect(row.phones).toEqual(["+447700900201", "+442079460203"])
    },
  )

  test.each([
    ["4.477E+11", "scientific notation"],
    ["07700", "too short"],
    ["12025550123", "write it with the +"],
    ["ask reception", "not a phone number"],
  ])("rejects %s", async (cell, expectedCause) => {
    expect((await parsePhoneCell(cell)).error).toContain(expectedCause)
  })
})

describe("refusals", () => {
  test.each(["latin1", "utf16le"] as const)(
    "a %s file is refused with how to save it",
    async (encoding) => {
      await expect(parseFile(Buffer.from("name,phone\nZoë,07700900201", encoding))).rejects.toThrow(
        "CSV UTF-8",
      )
    },
  )

  test.each([
    ["", "empty"],
    ['name,phone\n"Zoë,07700900201\nChidi,07700900202', "Line 2 has a quotation mark"],
    ["colour,size\nred,large", "No phone or email column"],
    ["PK\x03\x04 truncated", "not a readable .xlsx"],
  ])("%j is refused", async (content, expectedMessage) => {
    await expect(parseFile(content)).rejects.toThrow(expectedMessage)
  })

  test("a row with an unquoted comma is rejected instead of losing half the name", async () => {
    const [row] = await parseFile("phone,name\n07700900202,Okafor, Chidi")

    expect(row.error).toContain("more cells than the header")
  })
})
