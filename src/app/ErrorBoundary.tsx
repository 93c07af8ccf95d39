import { Component, type ReactNode } from 'react';

import { FatalErrorPage } from '../pages/FatalErrorPage';

/** Without a boundary, an error thrown while rendering closes a release build. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <FatalErrorPage cause="crashed" onRetry={() => this.setState({ hasError: false })} />;
  }
}
