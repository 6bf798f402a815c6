// Part of test:slow, because it compiles React Native a second time.
const expoPreset = require("jest-expo/jest-preset")

const iosConfig = require("./jest.config.cjs")

const SOURCE_PATTERN = "\\.[jt]sx?$"
const [transformer, babelOptions] = expoPreset.transform[SOURCE_PATTERN]
const caller = { ...babelOptions.caller, platform: "android" }

/** @type {import("jest").Config} */
module.exports = {
  ...iosConfig,
  preset: "jest-expo/android",
  // Unlike the default preset, this one names no Babel preset.
  transform: { [SOURCE_PATTERN]: [transformer, { ...babelOptions, caller }] },
  testMatch: ["<rootDir>/test/app/productionEntry.test.ts"],
}
