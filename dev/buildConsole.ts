import { fileURLToPath } from "node:url"

import { build } from "vite"

/** Builds the console for the server to serve, as it does in production. */
export async function buildConsole(outputDirectory: string, { watch = false } = {}): Promise<void> {
  const buildResult = await build({
    root: fileURLToPath(new URL("../console", import.meta.url)),
    logLevel: "warn",
    build: { outDir: outputDirectory, watch: watch ? {} : null },
  })
  // A watcher is returned before its first build has finished.
  if ("on" in buildResult) {
    await new Promise<void>((resolve) =>
      buildResult.on("event", ({ code }) => {
        if (code === "END") resolve()
      }),
    )
  }
}
