import { expect, type Page } from "@playwright/test"

import type { PhoneStatus, PhoneSwitches } from "../../../dev/app/phoneControl.types"

const TONE_TOLERANCE_HZ = 15

export type PhoneDriver = ReturnType<typeof createPhoneDriver>

/** Drives the simulated phone that the dev entry puts around the app in `page`. */
export function createPhoneDriver(page: Page) {
  async function setSwitches(switches: Partial<PhoneSwitches>) {
    await page.locator(".system").waitFor({ state: "attached" })
    return page.evaluate(
      (switches) =>
        new Promise<PhoneStatus>((resolve) => {
          const { port1, port2 } = new MessageChannel()
          port1.onmessage = (event) => resolve(event.data.status)
          window.postMessage({ type: "phone.control", switches }, location.origin, [port2])
        }),
      switches,
    )
  }

  const getStatus = () => setSwitches({})

  async function isToneAudible(frequencyHz: number) {
    const { receivedTonesHz } = await getStatus()
    return receivedTonesHz.some((toneHz) => Math.abs(toneHz - frequencyHz) <= TONE_TOLERANCE_HZ)
  }

  const ringingScreen = page.getByRole("dialog", { name: "Incoming call" })

  return {
    setSwitches,
    getStatus,
    ringingScreen,
    /** The system's own call controls, shown while the app is locked or in the background. */
    ongoingCallScreen: page.getByRole("dialog", { name: "Ongoing call" }),
    settingsPage: page.getByRole("dialog", { name: "System settings" }),
    /** Shown on the lock screen and the home screen. */
    messageNotification: page.getByRole("button", { name: "Message notification" }),
    answerCall: () => ringingScreen.getByRole("button", { name: "Answer" }).click(),
    declineCall: () => ringingScreen.getByRole("button", { name: "Decline" }).click(),
    async killApp() {
      const reload = page.waitForEvent("load")
      // The page reloads, so this message cannot wait for a reply.
      await page.evaluate(() =>
        window.postMessage({ type: "phone.control", switches: { appState: "killed" } }),
      )
      await reload
    },
    waitForTone: (frequencyHz: number) =>
      expect.poll(() => isToneAudible(frequencyHz), `${frequencyHz} Hz is audible`).toBe(true),
    waitForNoTone: (frequencyHz: number) =>
      expect.poll(() => isToneAudible(frequencyHz), `${frequencyHz} Hz is inaudible`).toBe(false),
  }
}
