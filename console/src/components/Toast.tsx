import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from "react"

import type { Tone } from "../theme/tone"
import { useRequiredContext } from "../utils/useRequiredContext"
import { Banner } from "./Banner"
import styles from "./Toast.module.css"

const TOAST_DURATION_MS = 6000

type ShowToast = (message: string, tone?: Tone) => void

const ToastContext = createContext<ShowToast | null>(null)

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastProvider")
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null)
  const showToast = useCallback<ShowToast>(
    (message, tone = "positive") => setToast({ message, tone }),
    [],
  )

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <ToastContext value={showToast}>
      {children}
      <div role="status" className={styles.region}>
        {toast && <Banner tone={toast.tone}>{toast.message}</Banner>}
      </div>
    </ToastContext>
  )
}
