import { Component, type ReactNode } from 'react';

import { CrashScreen } from '@/screens/status/CrashScreen';

/** The stores live outside this boundary, so the connection and unsaved tuning survive an error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRecover={() => this.setState({ hasError: false })} />;
  }
}
