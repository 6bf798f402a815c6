import { readdir, readFile } from "node:fs/promises"
import path from "node:path"

import { beforeAll, describe, expect, test } from "vitest"

import { runExpoTool } from "../support/expoCli"
import { REPOSITORY_ROOT } from "../support/serverProcess"

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "dist/phone")
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_OPTIONS =
  process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []

beforeAll(() =>
  runExpoTool(REPOSITORY_ROOT, [
    "expo",
    "export",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...BYTECODE_OPTIONS,
  ]),
)

describe.each(["android", "ios"])("the %s production bundle", (platform) => {
  async function listSources(): Promise<string[]> {
    const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform)
    const mapName = (await readdir(bundleDirectory)).find((fileName) => fileName.endsWith(".map"))
    return JSON.parse(await readFile(path.join(bundleDirectory, mapName!), "utf8")).sources
  }

  test("holds the phone's adapters", async () => {
    expect(await listSources()).toContain("/app/services/phoneAdapters.ts")
  })

  test("holds nothing from dev, test, server or console", async () => {
    const forbiddenSource = /^\/(dev|test|server|console)\/|^\/app\/.*\.test\./
    expect((await listSources()).filter((source) => forbiddenSource.test(source))).toEqual([])
  })
})
