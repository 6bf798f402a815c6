import { useQueryErrorResetBoundary } from "@tanstack/react-query"
import { Component, type ReactNode } from "react"
import { useLocation } from "react-router"

interface QueryErrorBoundaryProps {
  renderError: (error: Error, retryLoading: () => void) => ReactNode
  children: ReactNode
}

/** Catches the errors of the data hooks inside it. It retries whenever the address changes. */
export function QueryErrorBoundary(props: QueryErrorBoundaryProps): ReactNode {
  const { reset } = useQueryErrorResetBoundary()
  return <ErrorBoundary {...props} locationKey={useLocation().key} resetQueries={reset} />
}

interface ErrorBoundaryProps extends QueryErrorBoundaryProps {
  locationKey: string
  resetQueries: () => void
}

interface ErrorState {
  error: Error | null
}

class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorState> {
  override state: ErrorState = { error: null }

  static getDerivedStateFromError(error: Error): ErrorState {
    return { error }
  }

  override componentDidUpdate(previousProps: ErrorBoundaryProps, previousState: ErrorState): void {
    const hasNavigated = previousProps.locationKey !== this.props.locationKey
    if (previousState.error && hasNavigated) this.retryLoading()
  }

  /** Lets a failed query run again when the administrator comes back to its page. */
  override componentWillUnmount(): void {
    if (this.state.error) this.props.resetQueries()
  }

  private retryLoading = (): void => {
    this.props.resetQueries()
    this.setState({ error: null })
  }

  override render(): ReactNode {
    const { error } = this.state
    return error ? this.props.renderError(error, this.retryLoading) : this.props.children
  }
}
