import { cp, rm, writeFile } from "node:fs/promises"

import { build } from "esbuild"

import rootPackage from "../package.json" with { type: "json" }
import protocolPackage from "../protocol/package.json" with { type: "json" }
import serverPackage from "./package.json" with { type: "json" }

const OUTPUT_DIRECTORY = "../dist"

// The protocol is bundled. Every other dependency is installed beside the bundle.
const { "@jackfield/protocol": _protocol, ...dependencies } = {
  ...protocolPackage.dependencies,
  ...serverPackage.dependencies,
}

await rm(`${OUTPUT_DIRECTORY}/server`, { recursive: true, force: true })
await build({
  entryPoints: ["src/main.ts", "src/createTenantCommand.ts", "src/**/*Process.ts"],
  entryNames: "[name]",
  outdir: `${OUTPUT_DIRECTORY}/server`,
  external: Object.keys(dependencies),
  bundle: true,
  sourcemap: true,
  platform: "node",
  format: "esm",
  target: "node20",
})

await cp("migrations", `${OUTPUT_DIRECTORY}/migrations`, { recursive: true })
await cp("../.env.example", `${OUTPUT_DIRECTORY}/.env.example`)
// `npm install` in dist/ keeps the locked versions of what it needs, and prunes the rest.
await cp("../package-lock.json", `${OUTPUT_DIRECTORY}/package-lock.json`)

const distributionPackage = {
  name: rootPackage.name,
  version: rootPackage.version,
  private: true,
  type: "module",
  engines: rootPackage.engines,
  scripts: {
    "start": rootPackage.scripts.start.replace("dist/", ""),
    "create-tenant": rootPackage.scripts["create-tenant"].replace("dist/", ""),
  },
  dependencies,
}
await writeFile(`${OUTPUT_DIRECTORY}/package.json`, JSON.stringify(distributionPackage, null, 2))
