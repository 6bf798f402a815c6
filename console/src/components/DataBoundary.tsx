import { RotateCw, SearchX, TriangleAlert } from "lucide-react"
import { type PropsWithChildren, type ReactNode, Suspense } from "react"

import { ApiError, hasErrorCode } from "../api/apiClient"
import { Button } from "./Button"
import styles from "./DataBoundary.module.css"
import { EmptyState } from "./EmptyState"
import { QueryErrorBoundary } from "./QueryErrorBoundary"

const SKELETON_ROW_COUNT = 4

/** Shows the loading and error states of the data hooks inside it. */
export function DataBoundary({ children }: PropsWithChildren): ReactNode {
  return (
    <QueryErrorBoundary renderError={renderError}>
      <Suspense fallback={<Skeleton />}>{children}</Suspense>
    </QueryErrorBoundary>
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

function renderError(error: Error, retryLoading: () => void): ReactNode {
  // A page's input comes from its address, so an invalid request means a mistyped link.
  if (hasErrorCode(error, "not_found") || hasErrorCode(error, "invalid_request")) {
    return (
      <EmptyState
        icon={SearchX}
        title="Not found"
        message="Nothing in this workspace has that ID."
      />
    )
  }
  const isApiError = error instanceof ApiError
  return (
    <div role="alert">
      <EmptyState
        icon={TriangleAlert}
        title="This didn't load"
        message={
          isApiError
            ? error.message
            : "Your connection may be down, or the console may have been updated."
        }
        action={
          <Button icon={RotateCw} onClick={isApiError ? retryLoading : () => location.reload()}>
            {isApiError ? "Try again" : "Reload"}
          </Button>
        }
      />
    </div>
  )
}
