import { createContext, useContext } from "react"

import type { Runtime } from "@/models/runtime.types"

export const RuntimeProvider = createContext<Runtime | null>(null)

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeProvider)
  if (!runtime) throw new Error("useRuntime was called outside RuntimeProvider")
  return runtime
}
