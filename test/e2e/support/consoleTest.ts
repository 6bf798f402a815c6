import { AxeBuilder } from "@axe-core/playwright"
import { accountRoutes } from "@jackfield/protocol/accounts"
import { expect, type Page } from "@playwright/test"

import type { TestAgent } from "../../support/testTenant"
import { test as serverTest } from "./serverTest"

interface ConsoleFixtures {
  admin: TestAgent
  /** Opens a console page, such as "/agents", signed in as `admin`. */
  openConsole: (path: string) => Promise<void>
}

/** The server test's fixtures in a desktop window, with the tenant's administrator. */
export const test = serverTest.extend<ConsoleFixtures>({
  viewport: { width: 1280, height: 800 },
  contextOptions: { reducedMotion: "reduce" },
  admin: async ({ tenant }, provide) =>
    provide(await tenant.createAgent({ role: "admin", displayName: "Robin Hale" })),
  openConsole: async ({ page, server, admin: { email, password } }, provide) => {
    await page.request.post(server.url + accountRoutes.createConsoleSession.path, {
      data: { email, password },
      failOnStatusCode: true,
    })
    await provide(async (path) => void (await page.goto(`${server.url}/console${path}`)))
  },
})

export async function expectNoAxeViolations(
  page: Page,
  ignoredRuleIds: string[] = [],
): Promise<void> {
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0)
  // Legacy mode runs in the page itself, instead of opening a second page for every check.
  const { violations } = await new AxeBuilder({ page })
    .disableRules(ignoredRuleIds)
    .setLegacyMode()
    .analyze()
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
  expect.soft(findings, page.url()).toEqual([])
}
