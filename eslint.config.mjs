import expoConfig from "eslint-config-expo/flat.js"
import { defineConfig, globalIgnores } from "eslint/config"
import typescriptEslint from "typescript-eslint"

const PARTS = ["app", "modules", "server", "console"]
const SERVER_PRODUCT = [
  "accounts",
  "workspace",
  "customers",
  "calls",
  "messaging",
  "inbox",
  "diagnostics",
  "devices",
  "imports",
  "reports",
]
const SERVER_INFRASTRUCTURE = [
  "sip",
  "smpp",
  "media",
  "push",
  "mail",
  "realtime",
  "jobs",
  "files",
  "db",
  "http",
  "nodes",
  "security",
  "settings",
  "observability",
]

const inApp = (directories) => directories.map((directory) => `app/${directory}`)
const inServer = (directories) => directories.map((directory) => `server/src/${directory}`)

// Each zone forbids `target` to import from `from`.
const importZones = [
  { target: "protocol", from: PARTS },
  { target: ["app", "modules", "index.ts"], from: ["server", "console"] },
  { target: "server", from: ["app", "modules", "console"] },
  { target: "console", from: ["app", "modules", "server"] },
  { target: [...PARTS, "protocol", "index.ts"], from: ["dev", "test", "bench"] },
  { target: "app/screens", from: "app/navigators", except: ["./navigation.types.ts"] },
  { target: "app/hooks", from: "app/navigators", except: ["./navigation.types.ts"] },
  { target: "app/hooks", from: "app/screens" },
  { target: "app/models", from: inApp(["navigators", "screens", "hooks", "components"]) },
  {
    target: "app/services",
    from: inApp(["navigators", "screens", "hooks", "components", "models"]),
  },
  {
    target: inApp(["components", "theme"]),
    from: inApp(["navigators", "screens", "hooks", "models", "services"]),
  },
  { target: inServer(SERVER_INFRASTRUCTURE), from: inServer(SERVER_PRODUCT) },
  { target: inServer(["sip", "smpp", "media"]), from: inServer(["db"]) },
]

const typeCheckedRules = Object.assign(
  {},
  ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules),
)

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "dev/.data", "**/test-results"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      // The compiler checks these, and the plugin would parse every dependency to repeat it.
      "import/namespace": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      // Vitest and Playwright fixtures must destructure their first parameter.
      "no-empty-pattern": ["warn", { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.test.{ts,tsx}", "test/**"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...typeCheckedRules,
      "@typescript-eslint/no-require-imports": "warn",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ["{app,modules,protocol,console}/**", "server/src/**", "index.ts"],
    rules: { "no-console": "error", "no-restricted-globals": ["error", "__DEV__"] },
  },
  {
    // Node code: no React, and no bundler that inlines environment variables.
    files: ["{server,test,bench}/**/*.ts"],
    rules: {
      "react-hooks/rules-of-hooks": "off",
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
])
