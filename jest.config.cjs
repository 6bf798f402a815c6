const expoPreset = require("jest-expo/jest-preset")

const [ignoredPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns
const SOURCE_PATTERN = "\\.[jt]sx?$"
const [transformer, babelOptions] = expoPreset.transform[SOURCE_PATTERN]
const androidCaller = { ...babelOptions.caller, platform: "android" }

const projectOptions = {
  roots: ["<rootDir>/app", "<rootDir>/test/app"],
  setupFilesAfterEnv: ["<rootDir>/test/app/setup.ts"],
  resolver: "react-native-worklets/jest/resolver",
  // @rn-primitives publishes JSX.
  transformIgnorePatterns: [
    ignoredPackages.replace("(?!(", "(?!(@rn-primitives|"),
    ...otherIgnorePatterns,
  ],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/app/$1",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
}

/** @type {import("jest").Config} */
module.exports = {
  projects: [
    { ...projectOptions, preset: "jest-expo" },
    {
      ...projectOptions,
      preset: "jest-expo/android",
      // Unlike the default preset, this one names no Babel preset.
      transform: { [SOURCE_PATTERN]: [transformer, { ...babelOptions, caller: androidCaller }] },
      testMatch: ["<rootDir>/test/app/productionEntry.test.ts"],
    },
  ],
  // The default leaves one core idle, which on two cores is half of them.
  maxWorkers: 2,
  // Timeouts only stop a hung test. They are generous so that a loaded machine fails nothing.
  testTimeout: 180_000,
}
