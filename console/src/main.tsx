import "./configureZod"
import "./theme/global.css"

import { QueryClientProvider } from "@tanstack/react-query"
import { StrictMode } from "react"
import { createRoot } from "react-dom/client"
import { createBrowserRouter } from "react-router"
import { RouterProvider } from "react-router/dom"

import { createQueryClient } from "./api/queryClient"
import { ToastProvider } from "./components/Toast"
import { ROUTES } from "./routes"
import { applyDesignTokens } from "./theme/applyDesignTokens"

const container = document.getElementById("root")
if (!container) throw new Error("index.html has no #root element")

applyDesignTokens(document.documentElement)
createRoot(container).render(
  <StrictMode>
    <QueryClientProvider client={createQueryClient()}>
      <ToastProvider>
        <RouterProvider router={createBrowserRouter(ROUTES, { basename: "/console" })} />
      </ToastProvider>
    </QueryClientProvider>
  </StrictMode>,
)
