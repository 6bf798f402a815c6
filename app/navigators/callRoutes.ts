import type { TimelineSubject } from "@jackfield/protocol/inbox"
import { shallow } from "zustand/shallow"

export interface StackRoute {
  /** A route that keeps its key keeps its screen's state. */
  key?: string
  name: string
  params?: object
}

/** Moves In-call to the top. Screens above it stay in the stack, with whatever was typed in them. */
export function raiseInCall(routes: StackRoute[]): StackRoute[] {
  if (routes.at(-1)?.name === "InCall") return routes
  return [...removeRoutes(routes, "InCall"), { name: "InCall" }]
}

export function removeRoutes(routes: StackRoute[], name: string): StackRoute[] {
  return routes.filter((route) => route.name !== name)
}

/**
 * Replaces In-call with the customer's detail. An agent who was on another screen stays there, as
 * does one whose call the server never accepted, for which `subject` is null.
 */
export function leaveInCall(routes: StackRoute[], subject: TimelineSubject | null): StackRoute[] {
  const remainingRoutes = removeRoutes(routes, "InCall")
  const topRoute = remainingRoutes.at(-1)
  const isDetailOnTop =
    topRoute?.name === "CustomerDetail" && shallow(topRoute.params, subject ?? {})
  if (routes.at(-1)?.name !== "InCall" || !subject || isDetailOnTop) return remainingRoutes
  return [...remainingRoutes, { name: "CustomerDetail", params: subject }]
}
