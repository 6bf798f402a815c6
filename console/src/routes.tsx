import { lazy } from "react"
import type { RouteObject } from "react-router"

import { AgentsPage } from "./pages/AgentsPage/AgentsPage"
import { AuditLogPage } from "./pages/AuditLogPage/AuditLogPage"
import { BundlePage } from "./pages/BundlePage/BundlePage"
import { CallsPage } from "./pages/CallsPage/CallsPage"
import { CarriersPage } from "./pages/CarriersPage/CarriersPage"
import { CustomersPage } from "./pages/CustomersPage/CustomersPage"
import { DiagnosticsPage } from "./pages/DiagnosticsPage/DiagnosticsPage"
import { CrashPage, NotFoundPage } from "./pages/ErrorPages/ErrorPages"
import { NumberPage } from "./pages/NumberPage/NumberPage"
import { NumbersPage } from "./pages/NumbersPage/NumbersPage"
import { QueuesPage } from "./pages/QueuesPage/QueuesPage"
import { ResetPasswordPage } from "./pages/ResetPasswordPage/ResetPasswordPage"
import { ScriptsPage } from "./pages/ScriptsPage/ScriptsPage"
import { SetPasswordPage } from "./pages/SetPasswordPage/SetPasswordPage"
import { SettingsPage } from "./pages/SettingsPage/SettingsPage"
import { SessionGate } from "./session/SessionGate"

// The two pages with charts load on demand, with the chart library.
const HomePage = lazy(async () => ({
  default: (await import("./pages/HomePage/HomePage")).HomePage,
}))
const CallPage = lazy(async () => ({
  default: (await import("./pages/CallPage/CallPage")).CallPage,
}))

const SIGNED_IN_ROUTES: RouteObject[] = [
  { index: true, Component: HomePage },
  { path: "calls", Component: CallsPage },
  { path: "calls/:taskId", Component: CallPage },
  { path: "diagnostics", Component: DiagnosticsPage },
  { path: "diagnostics/:bundleId", Component: BundlePage },
  { path: "agents", Component: AgentsPage },
  { path: "queues", Component: QueuesPage },
  { path: "numbers", Component: NumbersPage },
  { path: "numbers/:numberId", Component: NumberPage },
  { path: "scripts", Component: ScriptsPage },
  { path: "customers", Component: CustomersPage },
  { path: "carriers", Component: CarriersPage },
  { path: "settings", Component: SettingsPage },
  { path: "change-log", Component: AuditLogPage },
  { path: "*", Component: NotFoundPage },
]

export const ROUTES: RouteObject[] = [
  {
    ErrorBoundary: CrashPage,
    children: [
      { path: "set-password", Component: SetPasswordPage },
      { path: "reset-password", Component: ResetPasswordPage },
      { Component: SessionGate, children: SIGNED_IN_ROUTES },
    ],
  },
]
