import { type Browser, type BrowserContext, expect, type Page } from "@playwright/test"

import type { PhoneSwitches } from "../../../dev/app/phoneControl.types"
import { type PushService, startPushService } from "../../../dev/push/pushService"
import { createPhoneDriver } from "./phoneDriver"
import { test as serverTest } from "./serverTest"

export { expect }

/** Chromium itself logs these for a refused or dropped request, which tests cause on purpose. */
const BROWSER_NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/

export type AppDriver = ReturnType<typeof createAppDriver>

interface Login {
  email: string
  password: string
}

interface AppFixtures {
  /** Opens a fresh install at Sign-in. Each call is another phone, in its own browser context. */
  launchApp: (switches?: Partial<PhoneSwitches>) => Promise<AppDriver>
  /** Launches the app, signs in and skips Onboarding, which leaves it on the Inbox. */
  openApp: (agent: Login, switches?: Partial<PhoneSwitches>) => Promise<AppDriver>
}

/** Fails a test in which the app throws, or logs an error or a warning. */
export const test = serverTest.extend<AppFixtures, { pushService: PushService }>({
  pushService: [
    async ({}, provide) => {
      const pushService = await startPushService()
      await provide(pushService)
      await pushService.stop()
    },
    { scope: "worker" },
  ],

  async launchApp({ browser, server, pushService }, provide) {
    const contexts: BrowserContext[] = []
    const errors: string[] = []
    const query = new URLSearchParams({ serverUrl: server.url, pushUrl: pushService.url })

    await provide(async (switches = {}) => {
      const page = await openPage(browser, errors)
      contexts.push(page.context())
      await page.goto(`${process.env.E2E_APP_URL}/?${query}`)
      const app = createAppDriver(page)
      await app.phone.setSwitches(switches)
      return app
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(errors, "errors and warnings in the app's console").toEqual([])
  },

  openApp: ({ launchApp }, provide) =>
    provide(async (agent, switches) => {
      const app = await launchApp(switches)
      await app.signIn(agent)
      await app.pressButton(/^(Skip for now|Go to inbox)$/)
      await expect(app.page.getByRole("heading", { name: "Inbox" })).toBeVisible()
      return app
    }),
})

async function openPage(browser: Browser, errors: string[]): Promise<Page> {
  const context = await browser.newContext({
    permissions: ["microphone", "clipboard-read", "clipboard-write"],
  })
  const page = await context.newPage()
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message))
  page.on("console", (message) => {
    if (["error", "warning"].includes(message.type()) && !BROWSER_NETWORK_LOG.test(message.text()))
      errors.push(message.text())
  })
  return page
}

function createAppDriver(page: Page) {
  const getButton = (name: string | RegExp) => page.getByRole("button", { name, exact: true })
  const getField = (name: string | RegExp) =>
    page.getByLabel(name, { exact: true }).filter({ visible: true })

  return {
    page,
    phone: createPhoneDriver(page),
    getButton,
    getField,
    /** Ignores the screens that the current one covers. */
    getText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    pressButton: (name: string | RegExp) => getButton(name).click(),
    openTab: (name: "Inbox" | "Customers" | "Settings") => page.getByRole("tab", { name }).click(),
    async signIn({ email, password }: Login) {
      await getField("Work email").fill(email)
      await getField("Password").fill(password)
      await getButton("Sign in").click()
    },
  }
}
