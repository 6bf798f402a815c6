import { registerRootComponent } from "expo"
import Constants from "expo-constants"
import { createElement } from "react"
import { z } from "zod"

import { App } from "@/app"
import { createRuntime } from "@/createRuntime"
import { createPhoneAdapters } from "@/services/phoneAdapters"

const { serverUrl } = z.object({ serverUrl: z.string() }).parse(Constants.expoConfig?.extra)

// The runtime starts here, not in a component: a push can launch the app with no screen at all.
const runtime = createRuntime({ serverUrl, adapters: createPhoneAdapters() })

registerRootComponent(() => createElement(App, { runtime }))
