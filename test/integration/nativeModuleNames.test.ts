import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

import { describe, expect, test } from "vitest"

import { REQUIREMENT_IDS } from "../../app/services/device/device.types"
import { CHANNEL_BY_EVENT_TYPE } from "../../app/services/nativeModule/nativeEvents"
import { REPOSITORY_ROOT } from "../support/serverProcess"

function readSources(directory: string, suffix: string) {
  const absoluteDirectory = path.join(REPOSITORY_ROOT, directory)
  return readdirSync(absoluteDirectory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(suffix))
    .map((filePath) => readFileSync(path.join(absoluteDirectory, filePath), "utf8"))
    .join("\n")
}

function collectNames(source: string, pattern: RegExp) {
  return new Set([...source.matchAll(pattern)].map((match) => match[1]))
}

const kotlin = readSources("modules/call-host/android/src", ".kt")
const swift = readSources("modules/call-host/ios", ".swift")
const moduleType = readSources("app/services", "nativeModule.types.ts")
const adapters = readSources("app/services", "phoneAdapters.ts")

describe.each([
  // Optional members are Android's. Telecom has no keypad of its own for a self-managed call.
  {
    language: "Kotlin",
    source: kotlin,
    memberPattern: /^ {2}(\w+)\??[(:]/gm,
    absentEvents: ["dtmfEntered"],
  },
  { language: "Swift", source: swift, memberPattern: /^ {2}(\w+)[(:]/gm, absentEvents: [] },
])("$language agrees with TypeScript", ({ source, memberPattern, absentEvents }) => {
  test("on the module's name", () => {
    const [expectedName] = collectNames(adapters, /requireNativeModule<\w+>\("(\w+)"/g)
    expect(source).toContain(`Name("${expectedName}")`)
  })

  test("on the function names", () => {
    const expectedNames = collectNames(moduleType, memberPattern)
    expectedNames.delete("addListener")
    expect(collectNames(source, /Function\("(\w+)"\)/g)).toEqual(expectedNames)
  })

  test("on the event that announces queued events", () => {
    const [expectedName] = collectNames(moduleType, /eventName: "(\w+)"/g)
    expect([...collectNames(source, /\b(?:Events|sendEvent)\("(\w+)"/g)]).toEqual([expectedName])
  })

  test("on the event types", () => {
    const emittedTypes = collectNames(source, /\.emit\(\s*"(\w+)"/g)
    expect(new Set([...emittedTypes, ...absentEvents])).toEqual(
      new Set(Object.keys(CHANNEL_BY_EVENT_TYPE)),
    )
  })
})

test("Kotlin starts the headless task that TypeScript registers", () => {
  const [taskName] = collectNames(adapters, /registerHeadlessTask\(\s*"(\w+)"/g)
  expect(kotlin).toContain(`TASK_NAME = "${taskName}"`)
})

test("Kotlin checks every requirement that TypeScript lists", () => {
  expect(collectNames(kotlin, /\bput\(\s*"(\w+)"/g)).toEqual(new Set(REQUIREMENT_IDS))
})
