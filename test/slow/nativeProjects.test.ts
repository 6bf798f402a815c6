import { spawnSync } from "node:child_process"
import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import plist from "@expo/plist"
import { AndroidConfig } from "expo/config-plugins.js"
import { afterAll, beforeAll, describe, expect, test } from "vitest"

import { RINGTONE_IDS } from "../../app/services/device/device.types"
import { runExpoTool } from "../support/expoCli"
import { REPOSITORY_ROOT } from "../support/serverProcess"

const PROJECT_PATHS = [
  "package.json",
  "app.json",
  "app.config.ts",
  "app/config",
  "assets",
  "modules",
]
const RINGTONE_FILE_NAMES = RINGTONE_IDS.filter((id) => id !== "system").map(
  (id) => `ringtone_${id}.wav`,
)

let projectDirectory: string

const resolvePath = (relativePath: string) => path.join(projectDirectory, relativePath)
const readText = (relativePath: string) => readFile(resolvePath(relativePath), "utf8")
const readPlist = async (fileName: string) =>
  plist.parse(await readText(`ios/Jackfield/${fileName}`))

async function resolveLinkedModules(platform: "android" | "apple") {
  const output = await runExpoTool(REPOSITORY_ROOT, [
    "expo-modules-autolinking",
    "resolve",
    "--platform",
    platform,
    "--json",
  ])
  return JSON.stringify(JSON.parse(output).modules)
}

// Prebuild rewrites package.json, so it runs in a copy.
beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), "jackfield-prebuild-"))
  for (const relativePath of PROJECT_PATHS) {
    await cp(path.join(REPOSITORY_ROOT, relativePath), resolvePath(relativePath), {
      recursive: true,
    })
  }
  await symlink(path.join(REPOSITORY_ROOT, "node_modules"), resolvePath("node_modules"))
  await runExpoTool(projectDirectory, ["expo", "prebuild", "--no-install"])
})

afterAll(() => rm(projectDirectory, { recursive: true }))

describe("the Android project", () => {
  async function readManifest() {
    const manifestPath = resolvePath("android/app/src/main/AndroidManifest.xml")
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest
  }

  async function listPermissions({ isRemoved }: { isRemoved: boolean }) {
    const entries = (await readManifest())["uses-permission"] ?? []
    return entries
      .filter((entry) => (entry.$["tools:node"] === "remove") === isRemoved)
      .map((entry) => entry.$["android:name"].split(".").at(-1))
      .sort()
  }

  test("asks for the permissions that calls need, and no others", async () => {
    expect(await listPermissions({ isRemoved: false })).toEqual([
      "ACCESS_NETWORK_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MICROPHONE",
      "FOREGROUND_SERVICE_PHONE_CALL",
      "INTERNET",
      "MANAGE_OWN_CALLS",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECORD_AUDIO",
      "USE_FULL_SCREEN_INTENT",
      "VIBRATE",
      "WAKE_LOCK",
    ])
  })

  test("removes location, camera and the advertising id from merged manifests", async () => {
    expect(await listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining(["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION", "AD_ID", "CAMERA"]),
    )
  })

  test("keeps the app's data out of backups and device transfers", async () => {
    expect((await readManifest()).application?.[0]?.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/call_host_data_extraction_rules",
    })
  })

  test("holds every ringtone", async () => {
    const fileNames = await readdir(resolvePath("android/app/src/main/res/raw"))
    expect(fileNames).toEqual(expect.arrayContaining(RINGTONE_FILE_NAMES))
  })

  test("autolinks the module and its activity listener", async () => {
    const modules = await resolveLinkedModules("android")
    expect(modules).toContain("com.jackfield.callhost.CallHostModule")
    expect(modules).toContain("com.jackfield.callhost.CallHostPackage")
  })

  test("has Kotlin that ktlint accepts", () => {
    const { error, status, stdout } = spawnSync("ktlint", ["modules/**/*.kt"], {
      cwd: projectDirectory,
      encoding: "utf8",
    })
    expect(error, "ktlint must be on PATH").toBeUndefined()
    expect(status, stdout).toBe(0)
  })
})

describe("the iOS project", () => {
  test("asks for the microphone, and for no camera, location or tracking", async () => {
    const keys = Object.keys(await readPlist("Info.plist"))
    expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual([
      "NSMicrophoneUsageDescription",
    ])
  })

  test("runs in the background only for calls", async () => {
    expect((await readPlist("Info.plist")).UIBackgroundModes).toEqual(["audio", "voip"])
  })

  test("has push as its only entitlement", async () => {
    expect(Object.keys(await readPlist("Jackfield.entitlements"))).toEqual(["aps-environment"])
  })

  test("starts JavaScript at launch, without waiting for a scene", async () => {
    expect(await readText("ios/Jackfield/AppDelegate.swift")).toContain("initializeReactHost(")
  })

  test.each(RINGTONE_FILE_NAMES)("bundles %s", async (fileName) => {
    expect(await readText("ios/Jackfield.xcodeproj/project.pbxproj")).toContain(
      `${fileName} in Resources`,
    )
  })

  test("autolinks the module and its app delegate subscriber", async () => {
    const modules = await resolveLinkedModules("apple")
    expect(modules).toContain('"CallHostModule"')
    expect(modules).toContain('"CallHostAppDelegateSubscriber"')
  })
})
