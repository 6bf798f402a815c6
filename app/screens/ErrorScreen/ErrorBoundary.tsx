import { Component, type PropsWithChildren, type ReactNode } from "react"

import { ErrorScreen } from "./ErrorScreen"

interface ErrorBoundaryState {
  hasError: boolean
}

/** Replaces only the screens. The runtime lives outside React, so a live call carries on. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return <ErrorScreen onReload={() => this.setState({ hasError: false })} />
  }
}
