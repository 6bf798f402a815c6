import { existsSync } from "node:fs"
import path from "node:path"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"]

// The first two cost a second of CPU for every window. This list replaces Playwright's own, so the
// rest repeat what the tests need of it.
const DISABLED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "DestroyProfileOnBrowserClose",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
]

/** A fake microphone that needs no prompt, WebRTC over loopback, and no background traffic. */
export const CHROMIUM_ARGUMENTS = [
  "--use-fake-device-for-media-stream",
  "--use-fake-ui-for-media-stream",
  "--allow-loopback-in-peer-connection",
  "--autoplay-policy=no-user-gesture-required",
  "--disable-background-networking",
  "--disable-quic",
  `--disable-features=${DISABLED_FEATURES.join(",")}`,
]

export function findChromium(): string {
  const searchDirectories = (process.env.PATH ?? "").split(path.delimiter)
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    searchDirectories.map((directory) => path.join(directory, name)),
  )
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate))
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.")
  return executablePath
}
