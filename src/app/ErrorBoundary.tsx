import {Component, type PropsWithChildren, type ReactNode} from 'react';

import {FailureScreen} from './FailureScreen';

interface ErrorBoundaryState {
  failure: {error: unknown} | null;
}

/** Keeps the process, and with it a running trip, alive when a screen throws while rendering. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {failure: null};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return {failure: {error}};
  }

  override render(): ReactNode {
    const {failure} = this.state;
    if (!failure) {
      return this.props.children;
    }
    return (
      <FailureScreen
        cause="renderFailure"
        error={failure.error}
        onRetry={() => this.setState({failure: null})}
      />
    );
  }
}
