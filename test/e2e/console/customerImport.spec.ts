import { writeFile } from "node:fs/promises"
import { text as readText } from "node:stream/consumers"

import { expect } from "@playwright/test"

import { insertCustomer } from "../../support/activityBuilders"
import { expectNoAxeViolations, test } from "../support/consoleTest"

test("a file is previewed with its rejected rows, then imported", async ({ page, openConsole }) => {
  await openConsole("/customers")
  await page.getByLabel("Customer file").setInputFiles("test/fixtures/customers/bad-rows.csv")
  await page.getByRole("button", { name: "Preview" }).click()
  await expect(page.getByRole("row", { name: "scientific notation" })).toContainText("Rejected")
  await expectNoAxeViolations(page)

  await page.getByRole("button", { name: "Import 1 customer" }).click()

  await expect(page.getByRole("region", { name: "Import finished" })).toContainText("Zoë Marsh")
})

test("a double click starts one import", async ({ page, openConsole }) => {
  await openConsole("/customers")
  await page.getByLabel("Customer file").setInputFiles("test/fixtures/customers/bad-rows.csv")
  await page.getByRole("button", { name: "Preview" }).click()

  await page.getByRole("button", { name: "Import 1 customer" }).dblclick()
  await expect(page.getByText("Import finished")).toBeVisible()
  await page.getByRole("link", { name: "Change log" }).click()

  await expect(page.getByText("Imported customers")).toHaveCount(1)
})

test("a file saved since it was chosen can be chosen again", async ({ page, openConsole }) => {
  const filePath = test.info().outputPath("list.csv")
  await writeFile(filePath, "")
  await openConsole("/customers")
  await page.getByLabel("Customer file").setInputFiles(filePath)
  await page.getByRole("button", { name: "Preview" }).click()
  await expect(page.getByRole("alert")).toContainText("empty")
  await writeFile(filePath, "Name,Phone\nZoë Marsh,07700 900201")
  await page.getByRole("button", { name: "Preview" }).click()
  await expect(page.getByRole("alert")).toContainText("Choose it again")

  await page.getByLabel("Customer file").setInputFiles(filePath)
  await page.getByRole("button", { name: "Preview" }).click()

  await expect(page.getByText("Columns of list.csv")).toBeVisible()
})

test("a column that is not recognised can be chosen", async ({ page, openConsole }) => {
  await openConsole("/customers")
  const buffer = Buffer.from("Name,Reach on\nZoë Marsh,07700 900201")
  await page
    .getByLabel("Customer file")
    .setInputFiles({ name: "list.csv", mimeType: "text/csv", buffer })
  await page.getByRole("button", { name: "Preview" }).click()
  await expect(page.getByRole("alert")).toContainText("No phone or email column")

  await page.getByLabel("Reach on").selectOption("Phone")

  await expect(page.getByRole("row", { name: "Zoë Marsh" })).toContainText("+44 7700 900201")
})

test("Export CSV downloads the customers", async ({ page, tenant, openConsole }) => {
  const customer = await insertCustomer(tenant)
  await openConsole("/customers")
  const download = page.waitForEvent("download")

  await page.getByRole("link", { name: "Export CSV" }).click()

  expect(await readText(await (await download).createReadStream())).toContain(customer.name)
})
