// Node 20 cannot load the TypeScript files below without this.
import "tsx/cjs"

import path from "node:path"

import type { ConfigContext, ExpoConfig } from "expo/config"

import { parseServerUrl } from "./app/config/serverUrl"
import { withCallHost } from "./modules/call-host/plugin/withCallHost"

export default function createConfig({ config, projectRoot }: ConfigContext): ExpoConfig {
  const serverUrl = parseServerUrl(process.env.APP_SERVER_URL ?? config.extra?.serverUrl)
  return withCallHost(
    { ...(config as ExpoConfig), extra: { serverUrl } },
    { ringtoneDirectory: path.join(projectRoot, "assets/ringtones") },
  )
}
