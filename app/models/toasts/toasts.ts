import { createStore, type StoreApi } from "zustand"

const DISPLAY_DURATION_MS = 5000
const ACTION_DISPLAY_DURATION_MS = 15_000

export interface Toast {
  id: number
  message: string
  detail?: string
  tone?: "default" | "positive" | "warning" | "danger"
  /** Pressing it also dismisses the toast. */
  action?: { label: string; onPress: () => void }
  /** Stays until the agent dismisses it. */
  isPersistent?: boolean
  /** Called by `dismiss` only, not when the toast is replaced or cleared with others. */
  onDismiss?: () => void
}

export interface Toasts {
  store: StoreApi<{ toasts: Toast[] }>
  /** Replaces a toast with the same text. Returns the new toast's id. */
  show: (toast: Omit<Toast, "id">) => number
  dismiss: (id: number) => void
  dismissTransient: () => void
  dismissAll: () => void
}

export function createToasts(): Toasts {
  const store = createStore<{ toasts: Toast[] }>(() => ({ toasts: [] }))
  let toastCount = 0

  return {
    store,
    show(toast) {
      const id = ++toastCount
      const otherToasts = store
        .getState()
        .toasts.filter(
          ({ message, detail }) => message !== toast.message || detail !== toast.detail,
        )
      store.setState({ toasts: [...otherToasts, { ...toast, id }] })
      return id
    },
    dismiss(id) {
      const { toasts } = store.getState()
      toasts.find((toast) => toast.id === id)?.onDismiss?.()
      store.setState({ toasts: toasts.filter((toast) => toast.id !== id) })
    },
    dismissTransient() {
      store.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.isPersistent) }))
    },
    dismissAll: () => store.setState({ toasts: [] }),
  }
}

/** Null for a toast that stays until dismissed. */
export function getDisplayDurationMs(toast: Toast): number | null {
  if (toast.isPersistent) return null
  return toast.action ? ACTION_DISPLAY_DURATION_MS : DISPLAY_DURATION_MS
}
