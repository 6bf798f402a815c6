/// <reference types="vite/client" />
import "../../../console/src/theme/global.css"
import "./workbench.css"

import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { createRoot } from "react-dom/client"

import { applyDesignTokens } from "../../../console/src/theme/applyDesignTokens"
import { Workbench } from "./Workbench"
import { fetchConfig } from "./workbenchApi"

applyDesignTokens(document.documentElement)
createRoot(document.getElementById("root") as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <Workbench config={await fetchConfig()} />
  </QueryClientProvider>,
)
