const expoPreset = require("jest-expo/jest-preset")

const [ignoredPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo",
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
  // By default Jest uses only one of two cores.
  maxWorkers: 2,
  // Timeouts only stop a hung test. They are generous so that a loaded machine fails nothing.
  testTimeout: 180_000,
}
