import type { Page } from "@playwright/test"

import { type AppDriver, expect } from "./appTest"

export async function openCustomer(app: AppDriver, name: string) {
  await app.openTab("Customers")
  await app.pressButton(new RegExp(name))
  await expect(app.page.getByRole("heading", { name })).toBeVisible()
}

/** Cache writes are throttled, so a test must wait for one before it restarts the app. */
export function waitForStoredText(page: Page, text: string) {
  return expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text)
}

/** Taps every audio element created from now on. Returns a reader of the loudest frequency. */
export async function tapAudioElements(page: Page) {
  const analyserHandle = await page.evaluateHandle(() => {
    const context = new AudioContext()
    const analyser = new AnalyserNode(context, { fftSize: 8192 })
    window.Audio = new Proxy(Audio, {
      construct(NativeAudio, [src]) {
        const element = Object.assign(new NativeAudio(), { crossOrigin: "anonymous", src })
        context.createMediaElementSource(element).connect(analyser)
        return element
      },
    })
    return analyser
  })

  return () =>
    analyserHandle.evaluate((analyser) => {
      const levels = new Float32Array(analyser.frequencyBinCount)
      analyser.getFloatFrequencyData(levels)
      return (levels.indexOf(Math.max(...levels)) * analyser.context.sampleRate) / analyser.fftSize
    })
}
