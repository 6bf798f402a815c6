import { useQueryErrorResetBoundary } from "@tanstack/react-query"
import { RotateCw, SearchX, TriangleAlert } from "lucide-react"
import { Component, type PropsWithChildren, type ReactNode, Suspense } from "react"

import { ApiError, hasErrorCode } from "../api/apiClient"
import { Button } from "./Button"
import styles from "./DataBoundary.module.css"
import { EmptyState } from "./EmptyState"

const SKELETON_ROW_COUNT = 4

/** Shows the loading and error states of the data hooks inside it. */
export function DataBoundary({ children }: PropsWithChildren): ReactNode {
  const { reset } = useQueryErrorResetBoundary()
  return (
    <ErrorBoundary onReset={reset}>
      <Suspense fallback={<Skeleton />}>{children}</Suspense>
    </ErrorBoundary>
  )
}

function Skeleton(): ReactNode {
  return (
    <div role="status" aria-label="Loading" className={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} />
      ))}
    </div>
  )
}

interface ErrorState {
  error: Error | null
}

class ErrorBoundary extends Component<PropsWithChildren<{ onReset: () => void }>, ErrorState> {
  override state: ErrorState = { error: null }

  static getDerivedStateFromError(error: Error): ErrorState {
    return { error }
  }

  /** Lets a failed query run again when the administrator comes back to its page. */
  override componentWillUnmount(): void {
    if (this.state.error) this.props.onReset()
  }

  private retryLoading = (): void => {
    this.props.onReset()
    this.setState({ error: null })
  }

  override render(): ReactNode {
    const { error } = this.state
    if (!error) return this.props.children
    if (hasErrorCode(error, "not_found")) {
      return (
        <EmptyState
          icon={SearchX}
          title="Not found"
          message="Nothing in this workspace has that ID."
        />
      )
    }
    return (
      <div role="alert">
        <EmptyState
          icon={TriangleAlert}
          title="This didn't load"
          message={error instanceof ApiError ? error.message : "Try again, or reload the page."}
          action={
            <Button icon={RotateCw} onClick={this.retryLoading}>
              Try again
            </Button>
          }
        />
      </div>
    )
  }
}
