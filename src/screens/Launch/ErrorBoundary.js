import { Component } from 'react';
import { LaunchErrorScreen } from './LaunchErrorScreen';

/** Catches a rendering error. Retry mounts `children` again, which restarts navigation and keeps the store. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <LaunchErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
