import { Component, type PropsWithChildren } from "react";
import { ErrorState } from "./ErrorState";
import { Screen } from "./Screen";

interface ErrorBoundaryState {
  hasError: boolean;
  error?: unknown;
}

/** Replaces children that fail to render with an error screen that can mount them again. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ canGoBack?: boolean }>,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { hasError: true, error };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen title={this.props.canGoBack ? "" : undefined}>
        <ErrorState error={this.state.error} onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
